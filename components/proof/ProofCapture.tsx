import { router } from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';
import { Image, StyleSheet, useWindowDimensions, View } from 'react-native';
import { submitProof } from '@/actions/proofs';
import { QuickSnooze } from '@/components/reminders/QuickSnooze';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { BarHeader } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { Text } from '@/components/ui/Text';
import { Wrap } from '@/components/ui/Wrap';
import { RADIUS } from '@/constants/layout';
import { useSlowAction } from '@/hooks/use-action';
import { useClock } from '@/hooks/use-clock';
import { useDraftGuard } from '@/hooks/use-draft-guard';
import { useDraftPhoto } from '@/hooks/use-draft-photo';
import { themedStyles } from '@/hooks/use-theme';
import { hasComeDue } from '@/rules/occurrences';
import type { DraftPhoto } from '@/types/proof';
import type { OpenReminder } from '@/types/reminder';

export function ProofCapture({ open: { reminder, current } }: { open: OpenReminder }): ReactNode {
  const styles = useStyles();
  const [run, isBusy] = useSlowAction();
  const { draft, isCameraDenied, take } = useDraftPhoto(current.id);
  const [isSubmitted, setSubmitted] = useState(false);
  const canSnooze = useClock((now) => hasComeDue(current, now));
  const windowHeight = useWindowDimensions().height;
  useDraftGuard(draft !== null && !isSubmitted, {
    title: 'Discard this photo?',
    message: "It hasn't been submitted, so the reminder isn't done.",
    action: 'Discard',
    decline: 'Keep it',
  });
  useEffect(() => {
    if (isSubmitted) router.back();
  }, [isSubmitted]);

  const submit = (photo: DraftPhoto): Promise<void> =>
    run(async (app) => {
      await submitProof(app, current.id, photo);
      setSubmitted(true);
    });

  const camera = isCameraDenied
    ? { title: 'Open Settings', onPress: () => run((app) => app.services.device.openSettings()) }
    : { title: draft ? 'Retake' : 'Take photo', onPress: () => take('camera') };

  const footer = (
    <>
      <Wrap centred>
        {draft && <Button {...camera} disabled={isBusy} />}
        {reminder.allowLibraryProof && (
          <Button title="Choose from library" disabled={isBusy} onPress={() => take('library')} />
        )}
      </Wrap>
      {draft ? (
        <Button
          variant="wide"
          title="Submit"
          busy={isBusy}
          disabled={isSubmitted}
          onPress={() => submit(draft)}
        />
      ) : (
        <Button variant="wide" {...camera} />
      )}
      {canSnooze && (
        <QuickSnooze occurrenceId={current.id} disabled={isBusy} onSnoozed={() => router.back()} />
      )}
    </>
  );

  return (
    <Screen
      header={
        <BarHeader
          title="Photo proof"
          left={<Button title="Cancel" disabled={isBusy} onPress={() => router.back()} />}
        />
      }
      footer={footer}
    >
      <ScrollBody>
        <Text variant="strong" centred>
          {reminder.title}
        </Text>
        {draft ? (
          <View style={[styles.preview, { maxWidth: windowHeight * 0.42 }]}>
            <Image
              accessible
              aria-label="Your photo"
              source={{ uri: draft.uri }}
              resizeMode="contain"
              accessibilityIgnoresInvertColors
              style={StyleSheet.absoluteFill}
            />
          </View>
        ) : (
          <NoPhoto isDenied={isCameraDenied} />
        )}
      </ScrollBody>
    </Screen>
  );
}

function NoPhoto({ isDenied }: { isDenied: boolean }): ReactNode {
  return isDenied ? (
    <EmptyState
      icon="camera-off"
      heading="Dogged can't use the camera"
      text="This reminder needs a photo. Allow the camera in Settings, then come back."
    />
  ) : (
    <EmptyState
      icon="camera"
      heading="No photo taken yet"
      text="This reminder counts as done once you submit one."
    />
  );
}

const useStyles = themedStyles((colors) => ({
  preview: {
    width: '100%',
    aspectRatio: 3 / 4,
    alignSelf: 'center',
    overflow: 'hidden',
    backgroundColor: colors.raised,
    borderRadius: RADIUS.group,
  },
}));
