import { isUnlocked } from '@/rules/entitlement';
import { Refusal } from '@/utils/errors';
import type { App } from './app';

/** Creating and editing need a subscription. Completing, snoozing and deleting never do. */
export function requireSubscription({ store, services }: App): void {
  if (!isUnlocked(store.getState().entitlement, services.clock.now())) {
    throw new Refusal('This needs a subscription.');
  }
}
