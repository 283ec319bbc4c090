import type { KeyValueStore } from '@/services/KeyValueStore';

export interface FakeKeyValueStore extends KeyValueStore {
  values: Record<string, string>;
}

export function createFakeKeyValueStore(values: Record<string, string> = {}): FakeKeyValueStore {
  return {
    values,
    getItem: async (key) => values[key] ?? null,
    async setItem(key, value) {
      values[key] = value;
    },
  };
}
