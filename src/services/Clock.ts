import type { Unsubscribe } from '@/async/listeners';

export interface Clock {
  /** Milliseconds since 1970, by the phone's own clock, which may be wrong. */
  now(): number;
  /** Where the phone is now, such as "Europe/Zurich". */
  timeZone(): string;
  schedule(delayMs: number, task: () => void): Unsubscribe;
}

export const systemClock: Clock = {
  now: Date.now,
  timeZone: () => new Intl.DateTimeFormat().resolvedOptions().timeZone,
  schedule(delayMs, task) {
    const timer = setTimeout(task, delayMs);
    return () => clearTimeout(timer);
  },
};
