import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { App } from '@/actions/app';
import { buyPlan, restorePurchases } from '@/actions/subscription';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Wrap } from '@/components/ui/Wrap';
import { SPACE } from '@/constants/layout';
import { useSlowAction } from '@/hooks/use-action';
import { useAnnouncement } from '@/hooks/use-announcement';
import { usePlans } from '@/hooks/use-plans';
import { useColors } from '@/hooks/use-theme';
import type { PurchaseOutcome } from '@/types/subscription';
import { describeRenewal } from './plan-words';
import { BlankPlanCards, PlanCard } from './PlanCard';

const BENEFITS = [
  'Alerts that keep coming',
  'App blocking and focus timers',
  'Photo proof, templates and widgets',
];

const OUTCOMES: Record<PurchaseOutcome, string> = {
  purchased: 'Your purchase went through. If Dogged stays locked, tap Restore.',
  cancelled: 'The purchase was cancelled. You were not charged.',
  pending: 'The purchase is waiting for approval. Dogged unlocks once it goes through.',
};

/** The plans, with Buy and Restore. */
export function Offer(): ReactNode {
  const { success } = useColors();
  const [run, isBusy] = useSlowAction();
  const { plans, error, reload } = usePlans();
  const [chosenId, setChosenId] = useState<string>();
  const [outcome, setOutcome] = useState<string>();
  const chosen = plans.find(({ productId }) => productId === chosenId) ?? plans.at(0);
  useAnnouncement(outcome);

  async function buy(app: App, productId: string): Promise<void> {
    setOutcome(undefined);
    setOutcome(OUTCOMES[await buyPlan(app, productId)]);
  }

  async function restore(app: App): Promise<void> {
    setOutcome(undefined);
    if (!(await restorePurchases(app))) setOutcome('No subscription was found to restore.');
  }

  return (
    <View style={styles.offer}>
      {BENEFITS.map((benefit) => (
        <View key={benefit} style={styles.benefit}>
          <Icon name="check" color={success} />
          <Text style={styles.benefitText}>{benefit}</Text>
        </View>
      ))}
      {error !== null && (
        <Banner
          tint="error"
          icon="wifi-off"
          text={error}
          action={{ title: 'Retry', onPress: reload }}
        />
      )}
      {error === null && plans.length === 0 && <BlankPlanCards />}
      {plans.map((plan) => (
        <PlanCard
          key={plan.productId}
          plan={plan}
          isChosen={plan === chosen}
          onChoose={() => setChosenId(plan.productId)}
        />
      ))}
      {outcome !== undefined && <Banner tint="warning" icon="info" text={outcome} />}
      {chosen && (
        <>
          <Text variant="meta" ink="muted" centred>
            {describeRenewal(chosen)}
          </Text>
          <Button
            variant="wide"
            title="Buy"
            busy={isBusy}
            onPress={() => run((app) => buy(app, chosen.productId))}
          />
        </>
      )}
      <Wrap centred>
        <Button title="Restore" onPress={() => run(restore)} />
        <Button title="Terms" onPress={() => router.navigate('/terms')} />
        <Button title="Privacy" onPress={() => router.navigate('/privacy')} />
      </Wrap>
    </View>
  );
}

const styles = StyleSheet.create({
  offer: { gap: SPACE.m, paddingTop: SPACE.s },
  benefit: { flexDirection: 'row', alignItems: 'center', gap: SPACE.m },
  benefitText: { flex: 1 },
});
