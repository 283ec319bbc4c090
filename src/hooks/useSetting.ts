import { useStore } from 'zustand';

import type { Settings } from '@/model/settings';

import { useApp } from './useApp';
import { useAttempt } from './useAttempt';

/** One setting and its setter, like `useState`. */
export function useSetting<Name extends keyof Settings>(name: Name) {
  const { settingsStore } = useApp();
  const attempt = useAttempt();
  const value: Settings[Name] = useStore(settingsStore, (settings) => settings[name]);

  function setValue(next: Settings[Name]): void {
    void attempt(() => settingsStore.getState().update({ [name]: next }));
  }

  return [value, setValue] as const;
}
