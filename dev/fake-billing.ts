import { addDays } from 'date-fns/addDays';
import { NO_ENTITLEMENT, StoreUnreachable, type Billing } from '@/services/billing/billing';
import type { Clock } from '@/services/clock/clock';
import type { Entitlement, Plan, PurchaseOutcome } from '@/types/subscription';

export const STORE_MODES = ['active', 'trial', 'expired', 'offline'] as const;
type StoreMode = (typeof STORE_MODES)[number];

const PLANS: Plan[] = [
  {
    productId: 'dogged.yearly',
    name: 'Yearly',
    price: '$29.99',
    period: { unit: 'year', count: 1 },
    trial: { unit: 'week', count: 1 },
  },
  {
    productId: 'dogged.monthly',
    name: 'Monthly',
    price: '$3.99',
    period: { unit: 'month', count: 1 },
    trial: null,
  },
];

export interface FakeBilling extends Billing {
  /** How the next purchase ends. */
  till: { outcome: PurchaseOutcome | 'refused' };
  mode(): StoreMode;
  /** Without `expiresAt`, a subscription keeps renewing. */
  switchTo(mode: StoreMode, expiresAt?: Date): void;
}

export function createFakeBilling(clock: Clock): FakeBilling {
  const till: FakeBilling['till'] = { outcome: 'purchased' };
  let mode: StoreMode = 'expired';
  let fixedExpiry: Date | undefined;
  let plan = PLANS[0];
  let onChange = (): void => {};

  function requireOnline(): void {
    if (mode === 'offline') throw new StoreUnreachable();
  }

  async function getEntitlement(): Promise<Entitlement> {
    requireOnline();
    if (mode === 'expired') return NO_ENTITLEMENT;
    const inTrial = mode === 'trial';
    const expiresAt = fixedExpiry ?? addDays(clock.now(), inTrial ? 7 : 30);
    return { active: true, productId: plan.productId, expiresAt: expiresAt.toISOString(), inTrial };
  }

  return {
    till,
    mode: () => mode,
    switchTo(newMode, expiresAt) {
      mode = newMode;
      fixedExpiry = expiresAt;
      onChange();
    },

    async loadPlans() {
      requireOnline();
      return PLANS;
    },
    async buy(productId) {
      requireOnline();
      if (till.outcome === 'refused') throw new Error('The payment was declined');
      if (till.outcome === 'purchased') {
        plan = PLANS.find((candidate) => candidate.productId === productId)!;
        mode = plan.trial ? 'trial' : 'active';
      }
      return till.outcome;
    },
    async restore() {
      const entitlement = await getEntitlement();
      return entitlement.active ? entitlement : null;
    },
    getEntitlement,
    manage: async () => requireOnline(),
    onChange(listener) {
      onChange = listener;
    },
  };
}
