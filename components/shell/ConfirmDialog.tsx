import { useCallback, useEffect, useState, type ReactNode } from 'react';
import { Keyboard, ScrollView, View } from 'react-native';
import Modal from 'react-native-modal';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { Wrap } from '@/components/ui/Wrap';
import { RADIUS, SPACE } from '@/constants/layout';
import { useAnnouncement } from '@/hooks/use-announcement';
import { ConfirmContext, type Confirm, type Question } from '@/hooks/use-confirm';
import { useDoubleTapGuard } from '@/hooks/use-double-tap-guard';
import { themedStyles } from '@/hooks/use-theme';

interface OpenQuestion extends Question {
  resolve(confirmed: boolean): void;
}

/**
 * Lets the screen inside it ask yes-or-no questions. The dialog is drawn in place, not presented by
 * iOS, so it never clashes with a sheet or a camera that is opening or closing.
 */
export function ConfirmDialog({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  const [question, setQuestion] = useState<OpenQuestion | null>(null);
  const guard = useDoubleTapGuard(question);
  useAnnouncement(question?.title);
  // A question that another replaces counts as declined, so that nothing waits on it for ever.
  useEffect(() => () => question?.resolve(false), [question]);

  const confirm = useCallback<Confirm>((asked) => {
    Keyboard.dismiss();
    return new Promise((resolve) => setQuestion({ ...asked, resolve }));
  }, []);

  function answer(confirmed: boolean): void {
    setQuestion(null);
    question?.resolve(confirmed);
  }

  return (
    <ConfirmContext value={confirm}>
      <View style={styles.screen} aria-hidden={question !== null}>
        {children}
      </View>
      {question && (
        <Modal
          isVisible
          coverScreen={false}
          animationIn="fadeIn"
          backdropOpacity={0.5}
          customBackdrop={<View style={styles.backdrop} />}
        >
          <View
            role="alertdialog"
            onAccessibilityEscape={() => answer(false)}
            style={styles.dialog}
          >
            <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.words}>
              <Text variant="heading">{question.title}</Text>
              <Text ink="muted">{question.message}</Text>
            </ScrollView>
            <Wrap style={[styles.buttons, guard]}>
              <Button title={question.decline ?? 'Cancel'} onPress={() => answer(false)} />
              <Button
                title={question.action}
                tone={question.tone ?? 'error'}
                onPress={() => answer(true)}
              />
            </Wrap>
          </View>
        </Modal>
      )}
    </ConfirmContext>
  );
}

const useStyles = themedStyles((colors) => ({
  screen: { flex: 1 },
  backdrop: { flex: 1, backgroundColor: 'black' },
  dialog: {
    maxHeight: '85%',
    backgroundColor: colors.page,
    borderColor: colors.line,
    borderWidth: 1,
    borderRadius: RADIUS.group,
  },
  words: { gap: SPACE.m, padding: SPACE.xl, paddingBottom: SPACE.s },
  buttons: { justifyContent: 'flex-end', padding: SPACE.m },
}));
