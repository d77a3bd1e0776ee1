import { StoreUnreachable } from '@/services/billing/billing';
import type { BillingModule } from '@/services/billing/billing-module';
import { createStoreKitBilling } from '@/services/billing/store-kit-adapter';

const subscription = {
  productId: 'dogged.monthly',
  expiresAt: '2027-03-01T00:00:00.000Z',
  inTrial: false,
};

function billingOver(answers: object, { isConnected = true } = {}) {
  const native = {
    loadPlans: async () => [{ productId: 'dogged.monthly' }, { productId: 'dogged.yearly' }],
    currentSubscription: async () => null,
    syncPurchases: async () => {},
    ...answers,
  };
  return createStoreKitBilling(native as unknown as BillingModule, async () => ({ isConnected }));
}

test("plans come in the Paywall's order", async () => {
  expect(await billingOver({}).loadPlans()).toEqual([
    { productId: 'dogged.yearly' },
    { productId: 'dogged.monthly' },
  ]);
});

test('an empty list of plans counts as an unreachable store', async () => {
  await expect(billingOver({ loadPlans: async () => [] }).loadPlans()).rejects.toThrow(
    StoreUnreachable,
  );
});

test('a subscription that StoreKit knows of is active, even offline', async () => {
  const billing = billingOver(
    { currentSubscription: async () => subscription },
    { isConnected: false },
  );

  expect(await billing.getEntitlement()).toEqual({ ...subscription, active: true });
});

test('no subscription means inactive once the store has answered', async () => {
  expect(await billingOver({}).getEntitlement()).toMatchObject({ active: false });
});

test('no subscription proves nothing while the phone is offline', async () => {
  await expect(billingOver({}, { isConnected: false }).getEntitlement()).rejects.toThrow(
    StoreUnreachable,
  );
});

test('no subscription proves nothing while the store fails', async () => {
  const billing = billingOver({ loadPlans: () => Promise.reject(new Error('networkError')) });

  await expect(billing.getEntitlement()).rejects.toThrow(StoreUnreachable);
});

test('a restore that finds nothing is empty', async () => {
  expect(await billingOver({}).restore()).toBeNull();
});

test('a purchase made while the store was being checked counts', async () => {
  const answers = [null, subscription];
  const billing = billingOver({ currentSubscription: async () => answers.shift() });

  expect(await billing.getEntitlement()).toMatchObject({ active: true });
});
