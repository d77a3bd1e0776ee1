import * as v from 'valibot';
import type { KeyValues } from '@/services/key-values/key-values';
import type { CachedEntitlement } from '@/types/subscription';

const KEY = 'entitlement';

const storedEntitlement = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({
    active: v.boolean(),
    productId: v.string(),
    expiresAt: v.string(),
    inTrial: v.boolean(),
    checkedAt: v.string(),
  }),
);

/** Null when the cache is missing or damaged. The store's next answer replaces it. */
export async function loadEntitlement(keyValues: KeyValues): Promise<CachedEntitlement | null> {
  const stored = v.safeParse(storedEntitlement, await keyValues.getItem(KEY));
  return stored.success ? stored.output : null;
}

export async function saveEntitlement(
  keyValues: KeyValues,
  entitlement: CachedEntitlement,
): Promise<void> {
  await keyValues.setItem(KEY, JSON.stringify(entitlement));
}
