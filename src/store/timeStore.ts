import { startOfMinute } from 'date-fns/startOfMinute';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { onReturnToApp } from '@/services/Lifecycle';
import type { Services } from '@/services/Services';

const TICK_MS = 5000;

export interface TimeState {
  /** The current minute, for what must follow midnight and clock changes without a restart. */
  now: number;
}

export function createTimeStore({ clock, lifecycle }: Services): StoreApi<TimeState> {
  const read = (): TimeState => ({ now: startOfMinute(clock.now()).getTime() });
  const store = createStore(read);

  function tick(): void {
    store.setState(read());
    clock.schedule(TICK_MS, tick);
  }

  tick();
  onReturnToApp(lifecycle, () => store.setState(read()));
  return store;
}
