import type { ZodType } from 'zod';

import type { KeyValueStore } from '@/services/KeyValueStore';

/** One JSON record. Its schema gives each field a default, so damage never stops the app. */
export function storedRecord<Value>(store: KeyValueStore, key: string, schema: ZodType<Value>) {
  return {
    async read(): Promise<Value> {
      try {
        const json = await store.getItem(key);
        return schema.parse(JSON.parse(json ?? '{}'));
      } catch {
        return schema.parse({});
      }
    },
    write: (value: Value) => store.setItem(key, JSON.stringify(value)),
  };
}
