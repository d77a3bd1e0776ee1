import Slider from '@react-native-community/slider';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { TARGET } from '@/constants/layout';
import type { Range } from '@/constants/limits';
import { useColors } from '@/hooks/use-theme';
import { formatCount } from '@/utils/format';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface MinutesPickerProps {
  label: string;
  range: Range;
  step: number;
  minutes: number;
  onChange(minutes: number): void;
}

/** A slider to get close, and a button at each end to get it exact. */
export function MinutesPicker({
  label,
  range,
  step,
  minutes,
  onChange,
}: MinutesPickerProps): ReactNode {
  const { primary, line } = useColors();
  const nudge = (by: number): void =>
    onChange(Math.min(range.max, Math.max(range.min, minutes + by)));

  return (
    <View>
      <Text variant="clock" ink="primary" centred>
        {minutes}
      </Text>
      <Text variant="meta" ink="muted" centred>
        {minutes === 1 ? 'minute' : 'minutes'}
      </Text>
      <View style={styles.row}>
        <IconButton
          icon="minus"
          label="Shorter"
          disabled={minutes <= range.min}
          onPress={() => nudge(-step)}
        />
        {/* The slider's own wrapper keeps VoiceOver's swipes from reaching it. */}
        <View
          accessible
          accessibilityRole="adjustable"
          accessibilityLabel={label}
          accessibilityValue={{ text: formatCount(minutes, 'minute') }}
          accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
          onAccessibilityAction={({ nativeEvent }) =>
            nudge(nativeEvent.actionName === 'increment' ? 5 : -5)
          }
          style={styles.track}
        >
          <Slider
            minimumValue={range.min}
            maximumValue={range.max}
            step={step}
            value={minutes}
            onValueChange={(value) => onChange(Math.round(value))}
            minimumTrackTintColor={primary}
            maximumTrackTintColor={line}
            thumbTintColor={primary}
            style={styles.slider}
          />
        </View>
        <IconButton
          icon="plus"
          label="Longer"
          disabled={minutes >= range.max}
          onPress={() => nudge(step)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  track: { flex: 1 },
  slider: { height: TARGET },
});
