import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Badge } from '@/components/ui/Badge';
import { Text } from '@/components/ui/Text';
import { WEEKDAY_NAMES } from '@/constants/labels';
import { RADIUS } from '@/constants/layout';
import { useWeek } from '@/hooks/use-clock';
import { themedStyles } from '@/hooks/use-theme';
import { weekdaysOf } from '@/rules/repeats';
import type { RepeatRule } from '@/types/reminder';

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

export function describeRepeat(rule: RepeatRule): string {
  switch (rule.kind) {
    case 'daily':
      return 'Every day';
    case 'weekdays':
      return 'Every weekday';
    case 'weekly':
      return `Every ${rule.daysOfWeek.map((day) => WEEKDAY_NAMES[day]).join(', ')}`;
    case 'everyN':
      return rule.everyN === 1 ? 'Every day' : `Every ${rule.everyN} days`;
  }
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
