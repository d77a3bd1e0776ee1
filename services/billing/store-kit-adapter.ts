import { PRODUCT_IDS } from '@/constants/products';
import type { Entitlement, Plan } from '@/types/subscription';
import { NO_ENTITLEMENT, StoreUnreachable, type Billing } from './billing';
import type { BillingModule } from './billing-module';

export function createStoreKitBilling(
  native: BillingModule,
  networkState: () => Promise<{ isConnected: boolean | null }>,
): Billing {
  async function loadPlans(): Promise<Plan[]> {
    // StoreKit can answer from its cache, which would pass for having reached the store.
    if ((await networkState()).isConnected === false) throw new StoreUnreachable();
    const plans = await native.loadPlans(PRODUCT_IDS).catch((error: unknown) => {
      throw new StoreUnreachable(error);
    });
    if (plans.length === 0) throw new StoreUnreachable();
    return PRODUCT_IDS.flatMap((id) => plans.filter(({ productId }) => productId === id));
  }

  async function activeEntitlement(): Promise<Entitlement | null> {
    const subscription = await native.currentSubscription();
    return subscription && { ...subscription, active: true };
  }

  return {
    loadPlans,
    buy: (productId) => native.buy(productId),
    async restore() {
      await native.syncPurchases();
      return activeEntitlement();
    },
    async getEntitlement() {
      const entitlement = await activeEntitlement();
      if (entitlement) return entitlement;
      // Being offline looks the same as having no subscription, so first see that the store answers.
      await loadPlans();
      // A purchase may have gone through while it did.
      return (await activeEntitlement()) ?? NO_ENTITLEMENT;
    },
    manage: () => native.manageSubscription(),
    onChange: (listener) => native.addListener('onTransaction', listener),
  };
}
