import type { KeyValues } from '@/services/key-values/key-values';

export interface FakeKeyValues extends KeyValues {
  items: Map<string, string>;
}

export function createFakeKeyValues(): FakeKeyValues {
  const items = new Map<string, string>();
  return {
    items,
    getItem: async (key) => items.get(key) ?? null,
    async setItem(key, value) {
      items.set(key, value);
    },
    async removeItem(key) {
      items.delete(key);
    },
  };
}
