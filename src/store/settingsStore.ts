import { createStore, type StoreApi } from 'zustand/vanilla';

import { settingsSchema, type Settings } from '@/model/settings';
import type { Services } from '@/services/Services';

import { storedRecord } from './storedRecord';

export interface SettingsState extends Settings {
  update(changes: Partial<Settings>): Promise<void>;
  reset(): Promise<void>;
}

export async function createSettingsStore({
  preferences,
  locale,
}: Services): Promise<StoreApi<SettingsState>> {
  const schema = settingsSchema(locale);
  const stored = storedRecord(preferences, 'settings', schema);
  const settings = await stored.read();

  return createStore<SettingsState>((set, get) => ({
    ...settings,
    update(changes) {
      set(changes);
      return stored.write(schema.parse(get()));
    },
    reset: () => get().update(schema.parse({})),
  }));
}
