import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { snoozeOccurrence } from '@/actions/snooze';
import { Button } from '@/components/ui/Button';
import { MinutesPicker } from '@/components/ui/MinutesPicker';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { Wrap } from '@/components/ui/Wrap';
import { SPACE } from '@/constants/layout';
import { SNOOZE_MINUTES, SNOOZE_PRESETS_MIN } from '@/constants/limits';
import { useAction } from '@/hooks/use-action';
import { useAppState } from '@/hooks/use-app';
import { formatCount, formatMinutes } from '@/utils/format';

export function SnoozeChoices({ occurrenceId }: { occurrenceId: string }): ReactNode {
  const run = useAction();
  const defaultMinutes = useAppState((state) => state.settings.defaultSnoozeMin);
  const [customMinutes, setCustomMinutes] = useState<number | null>(null);

  function snooze(minutes: number): void {
    setCustomMinutes(null);
    void run((app) => snoozeOccurrence(app, occurrenceId, minutes));
  }

  return (
    <View style={styles.choices}>
      <Text variant="meta" ink="muted" centred>
        Snooze, in minutes
      </Text>
      <Wrap>
        {SNOOZE_PRESETS_MIN.map((minutes) => (
          <Button
            key={minutes}
            variant="raised"
            title={`${minutes}`}
            label={`Snooze ${formatCount(minutes, 'minute')}`}
            onPress={() => snooze(minutes)}
            style={styles.pill}
          />
        ))}
        <Button
          variant="raised"
          title="Custom"
          label="Custom snooze"
          onPress={() => setCustomMinutes(defaultMinutes)}
          style={styles.pill}
        />
      </Wrap>
      {customMinutes !== null && (
        <Sheet title="Snooze" onClose={() => setCustomMinutes(null)}>
          <ScrollBody>
            <View style={styles.picker}>
              <MinutesPicker
                label="Snooze length"
                range={SNOOZE_MINUTES}
                step={1}
                minutes={customMinutes}
                onChange={setCustomMinutes}
              />
            </View>
            <Button
              variant="wide"
              title={`Snooze for ${formatMinutes(customMinutes)}`}
              onPress={() => snooze(customMinutes)}
            />
          </ScrollBody>
        </Sheet>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  choices: { gap: SPACE.s, paddingBottom: SPACE.s },
  pill: { flexGrow: 1 },
  picker: { flexGrow: 1, justifyContent: 'center' },
});
