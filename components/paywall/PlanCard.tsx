import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { RADIUS, SPACE } from '@/constants/layout';
import { themedStyles, useColors } from '@/hooks/use-theme';
import type { Plan } from '@/types/subscription';
import { describePrice, describeTrial } from './plan-words';

interface PlanCardProps {
  plan: Plan;
  isChosen: boolean;
  onChoose(): void;
}

export function PlanCard({ plan, isChosen, onChoose }: PlanCardProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const color = isChosen ? colors.tints.primary.ink : colors.text;
  const nameAndTrial = [plan.name, describeTrial(plan)].filter(Boolean).join(', ');
  return (
    <Touchable
      role="radio"
      label={`${nameAndTrial}, ${describePrice(plan)}`}
      aria-checked={isChosen}
      onPress={onChoose}
      style={[styles.card, isChosen && styles.chosen]}
    >
      <View style={styles.words}>
        <Text variant="heading" role="none" style={{ color }}>
          {describePrice(plan)}
        </Text>
        <Text variant="meta" style={{ color }}>
          {nameAndTrial}
        </Text>
      </View>
      <Icon name={isChosen ? 'check-circle' : 'circle'} color={color} />
    </Touchable>
  );
}

export function BlankPlanCards(): ReactNode {
  const styles = useStyles();
  return (
    <>
      <View accessible aria-label="Loading plans" aria-busy style={styles.card} />
      <View style={styles.card} />
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 72,
    paddingHorizontal: SPACE.l,
    paddingVertical: SPACE.s,
    backgroundColor: colors.card,
    borderColor: colors.line,
    borderWidth: 1,
    borderRadius: RADIUS.card,
  },
  chosen: { backgroundColor: colors.tints.primary.ground, borderColor: colors.primary },
  words: { flex: 1, gap: 2 },
}));
