import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { manageSubscription } from '@/actions/subscription';
import { Button } from '@/components/ui/Button';
import { Group } from '@/components/ui/Group';
import { Row } from '@/components/ui/Row';
import { useAction } from '@/hooks/use-action';
import { useAppState } from '@/hooks/use-app';
import { isUnlocked } from '@/rules/entitlement';
import type { Entitlement } from '@/types/subscription';
import { formatDay } from '@/utils/format';

export function SubscriptionGroup(): ReactNode {
  const run = useAction();
  const entitlement = useAppState((state) => state.entitlement);
  const now = useAppState((state) => state.now);
  const unlocked = isUnlocked(entitlement, now);
  return (
    <Group>
      <Row
        icon="credit-card"
        title="Status"
        caption={describeStatus(entitlement, now)}
        captionInk={unlocked ? 'muted' : 'error'}
        accessory={
          <Button variant="raised" title="Manage" onPress={() => run(manageSubscription)} />
        }
      />
      {!unlocked && <Row icon="tag" title="See plans" onPress={() => router.navigate('/')} />}
    </Group>
  );
}

function describeStatus(entitlement: Entitlement | null, now: Date): string {
  if (!entitlement?.productId) return 'Not subscribed';
  if (!isUnlocked(entitlement, now)) return 'Expired';
  const expiresAt = new Date(entitlement.expiresAt);
  if (expiresAt <= now) return 'Waiting for the store';
  return `${entitlement.inTrial ? 'Free trial' : 'Active'} until ${formatDay(expiresAt, now)}`;
}
