import type { Instant } from './time';

export interface Entitlement {
  active: boolean;
  productId: string;
  expiresAt: Instant;
  inTrial: boolean;
}

export interface CachedEntitlement extends Entitlement {
  checkedAt: Instant;
}

interface BillingPeriod {
  unit: 'day' | 'week' | 'month' | 'year';
  count: number;
}

export interface Plan {
  productId: string;
  name: string;
  /** As the store writes it, in the user's currency. */
  price: string;
  period: BillingPeriod;
  /** The free trial, if there is one and this user may have it. */
  trial: BillingPeriod | null;
}

/** A purchase is pending while it waits for a parent or a bank to approve it. */
export type PurchaseOutcome = 'purchased' | 'cancelled' | 'pending';
