import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { App } from '@/actions/app';
import { endFocus, pauseFocus, resumeFocus } from '@/actions/focus';
import { canBlock } from '@/actions/store';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { Wrap } from '@/components/ui/Wrap';
import { SPACE } from '@/constants/layout';
import { useAction } from '@/hooks/use-action';
import { useAppState } from '@/hooks/use-app';
import { useTimeFormats } from '@/hooks/use-calendar';
import { useConfirm } from '@/hooks/use-confirm';
import { focusEndsAt } from '@/rules/focus';
import type { FocusSession } from '@/types/focus';
import { FocusClock } from './FocusClock';

export function RunningSession({ session }: { session: FocusSession }): ReactNode {
  const run = useAction();
  const confirm = useConfirm();
  const endTime = useTimeFormats().time(focusEndsAt(session));
  const isPaused = session.state === 'paused';
  const appSet = useAppState((state) => state.appSets.find(({ id }) => id === session.appSetId));
  const isBlocking = useAppState((state) => !isPaused && canBlock(state, session.appSetId));

  async function end(app: App): Promise<void> {
    const message = 'It will be recorded as ended early.';
    if (await confirm({ title: 'End this session?', message, action: 'End session' }))
      endFocus(app);
  }

  return (
    <View style={styles.session}>
      <FocusClock session={session} />
      <Text ink="muted" centred>
        {isPaused ? 'Paused' : `${session.strict ? 'Strict' : 'Focusing'} until ${endTime}`}
      </Text>
      <Wrap centred>
        <Badge
          tint={isBlocking ? 'primary' : 'tertiary'}
          text={isBlocking ? `Blocking ${appSet?.name}` : 'No apps blocked'}
        />
      </Wrap>
      {!session.strict && (
        <View style={styles.buttons}>
          <Button
            variant="wide"
            title={isPaused ? 'Resume' : 'Pause'}
            onPress={() => run(isPaused ? resumeFocus : pauseFocus)}
          />
          <Button title="End" tone="error" onPress={() => run(end)} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  session: { gap: SPACE.l, paddingVertical: SPACE.xl },
  buttons: { gap: SPACE.xs, paddingTop: SPACE.s },
});
