import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { WEEKDAY_NAMES } from '@/constants/labels';
import { RADIUS } from '@/constants/layout';
import { useWeek } from '@/hooks/use-calendar';
import { themedStyles } from '@/hooks/use-theme';

interface WeekdayPickerProps {
  chosen: number[];
  onChange(days: number[]): void;
}

export function WeekdayPicker({ chosen, onChange }: WeekdayPickerProps): ReactNode {
  const styles = useStyles();
  const week = useWeek();
  return (
    <View style={styles.week}>
      {week.map((day) => {
        const isChosen = chosen.includes(day);
        return (
          <Touchable
            key={day}
            role="checkbox"
            label={WEEKDAY_NAMES[day]}
            aria-checked={isChosen}
            onPress={() =>
              onChange(isChosen ? chosen.filter((other) => other !== day) : [...chosen, day])
            }
            style={[styles.disc, isChosen && styles.chosenDisc]}
          >
            <Text variant="strong" centred style={isChosen && styles.chosenLetter}>
              {WEEKDAY_NAMES[day][0]}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  week: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
  disc: {
    backgroundColor: colors.raised,
    borderColor: colors.card,
    borderWidth: 2,
    borderRadius: RADIUS.pill,
  },
  chosenDisc: { backgroundColor: colors.primary },
  chosenLetter: { color: colors.on.primary },
}));
