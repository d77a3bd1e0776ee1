import { addHours } from 'date-fns/addHours';
import type { Entitlement } from '@/types/subscription';

const OFFLINE_TRUST_HOURS = 3 * 24;

/**
 * Only the store can say that a subscription ended. Until it does, one that may have renewed unseen
 * is believed for three days past its expiry.
 */
export function isUnlocked(entitlement: Entitlement | null, now: Date): boolean {
  if (!entitlement?.active) return false;
  return now < addHours(new Date(entitlement.expiresAt), OFFLINE_TRUST_HOURS);
}
