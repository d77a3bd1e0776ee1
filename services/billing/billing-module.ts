import type { Entitlement, Plan, PurchaseOutcome } from '@/types/subscription';

/** Declared in `modules/BillingModule.swift`. */
export interface BillingModule {
  /** Ids that the store does not know are left out. */
  loadPlans(productIds: string[]): Promise<Plan[]>;
  /** Rejects when the store refuses, or the transaction cannot be verified. */
  buy(productId: string): Promise<PurchaseOutcome>;
  /** Asks the user to sign in. Resolves even if they cancel. */
  syncPurchases(): Promise<void>;
  /** From StoreKit's cache, so null may only mean offline. A grace period extends `expiresAt`. */
  currentSubscription(): Promise<Omit<Entitlement, 'active'> | null>;
  manageSubscription(): Promise<void>;
  addListener(event: 'onTransaction', listener: () => void): unknown;
}
