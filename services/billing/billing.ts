import type { Entitlement, Plan, PurchaseOutcome } from '@/types/subscription';

/** An expected failure: the cached entitlement stands in until the store answers again. */
export class StoreUnreachable extends Error {
  constructor(cause?: unknown) {
    super("Can't reach the store, try again", { cause });
  }
}

export const NO_ENTITLEMENT: Entitlement = {
  active: false,
  productId: '',
  expiresAt: new Date(0).toISOString(),
  inTrial: false,
};

export interface Billing {
  /** Rejects with `StoreUnreachable`. */
  loadPlans(): Promise<Plan[]>;
  /** Rejects when the store refuses the purchase. */
  buy(productId: string): Promise<PurchaseOutcome>;
  /** Null when there is nothing to restore. */
  restore(): Promise<Entitlement | null>;
  /** Inactive only on the store's word. Without that it rejects with `StoreUnreachable`. */
  getEntitlement(): Promise<Entitlement>;

  manage(): Promise<void>;
  /** For renewals, refunds, approvals and purchases made outside the app. */
  onChange(listener: () => void): void;
}
