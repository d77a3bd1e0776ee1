import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Badge } from '@/components/ui/Badge';
import { Text } from '@/components/ui/Text';
import { WEEKDAY_NAMES } from '@/constants/labels';
import { RADIUS } from '@/constants/layout';
import { useWeek } from '@/hooks/use-calendar';
import { themedStyles } from '@/hooks/use-theme';
import { weekdaysOf } from '@/rules/repeats';
import type { RepeatRule } from '@/types/reminder';
import { describeRepeat } from './words';

/** Seven lettered dots, or words for a repeat that does not follow the week. */
export function WeekdayDots({ rule }: { rule: RepeatRule | null }): ReactNode {
  const styles = useStyles();
  const week = useWeek();
  if (!rule) return null;
  if (rule.kind === 'everyN') return <Badge tint="success" text={describeRepeat(rule)} />;

  const chosen = weekdaysOf(rule);
  return (
    <View aria-hidden style={styles.week}>
      {week.map((day) => (
        <View key={day} style={[styles.dot, chosen.includes(day) && styles.chosenDot]}>
          <Text
            variant="badge"
            ink="muted"
            allowFontScaling={false}
            style={chosen.includes(day) && styles.chosenLetter}
          >
            {WEEKDAY_NAMES[day][0]}
          </Text>
        </View>
      ))}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  week: { flexDirection: 'row', gap: 2 },
  dot: {
    width: 18,
    height: 18,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
  chosenDot: { backgroundColor: colors.tints.success.ground },
  chosenLetter: { color: colors.tints.success.ink },
}));
