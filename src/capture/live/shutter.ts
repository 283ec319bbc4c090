import { Mutex } from 'async-mutex';

import type { Clock } from '@/services/Clock';

export type Trigger = 'tap' | 'auto';

/**
 * For how long after a shot a further one is taken to be meant for the same page: the second half
 * of a double tap, or a thumb that was already on its way when auto-capture fired.
 */
const SAME_INTENT_MS: Record<Trigger, number> = { tap: 300, auto: 700 };

export interface Shutter {
  /** Runs `shoot`, unless this press is to be ignored. */
  press(trigger: Trigger, shoot: () => Promise<void>): Promise<void>;
  whenIdle(): Promise<void>;
}

/** Lets one shot through at a time, so that pages are neither doubled nor put out of order. */
export function createShutter(clock: Pick<Clock, 'now'>): Shutter {
  const shots = new Mutex();
  let last: { trigger: Trigger; time: number } | null = null;

  return {
    whenIdle: () => shots.waitForUnlock(),

    async press(trigger, shoot) {
      const time = clock.now();
      // The phone's clock can be set back, which must not jam the shutter.
      const isRepeat = last !== null && Math.abs(time - last.time) < SAME_INTENT_MS[last.trigger];
      if (shots.isLocked() || isRepeat) return;
      last = { trigger, time };
      await shots.runExclusive(shoot);
    },
  };
}
