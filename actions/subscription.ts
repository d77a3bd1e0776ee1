import { StoreUnreachable } from '@/services/billing/billing';
import { loadEntitlement, saveEntitlement } from '@/storage/entitlement';
import type { Entitlement, PurchaseOutcome } from '@/types/subscription';
import type { App } from './app';
import { runJob } from './jobs';

export async function buyPlan(app: App, productId: string): Promise<PurchaseOutcome> {
  const outcome = await app.services.billing.buy(productId);
  if (outcome === 'purchased') await runJob(app, 'subscription', refreshEntitlement);
  return outcome;
}

/** False when there is no subscription to restore. */
export async function restorePurchases(app: App): Promise<boolean> {
  const entitlement = await app.services.billing.restore();
  if (entitlement) await adopt(app, entitlement);
  return entitlement !== null;
}

export async function manageSubscription(app: App): Promise<void> {
  await app.services.billing.manage();
  await refreshEntitlement(app);
}

export async function readCachedEntitlement({ services, store }: App): Promise<void> {
  store.setState({ entitlement: await loadEntitlement(services.keyValues) });
}

/** While the store cannot be reached, the cached entitlement stands. */
export async function refreshEntitlement(app: App): Promise<void> {
  try {
    await adopt(app, await app.services.billing.getEntitlement());
  } catch (error) {
    if (!(error instanceof StoreUnreachable)) throw error;
  }
}

export function watchEntitlement(app: App): void {
  const refresh = (): Promise<void> => runJob(app, 'subscription', refreshEntitlement);
  app.services.billing.onChange(refresh);
  app.services.device.onForeground(refresh);
}

async function adopt({ services, store }: App, fresh: Entitlement): Promise<void> {
  const cached = store.getState().entitlement;
  // The store no longer names a lapsed plan, and the name is what tells "expired" from "never had".
  const known = !fresh.active && cached ? { ...cached, active: false } : fresh;
  const entitlement = { ...known, checkedAt: services.clock.now().toISOString() };
  // Unlock first: someone who has paid gets in even if the cache cannot be written.
  store.setState({ entitlement });
  await saveEntitlement(services.keyValues, entitlement);
}
