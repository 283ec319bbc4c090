import type { Clock } from '@/services/Clock';

export const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

/** Stands still until it is moved. */
export interface FakeClock extends Clock {
  /** Lets time pass, and runs the timers that fall due. */
  advance(ms: number): void;
  /** Changes the phone's date, as its owner can. No time passes for the timers. */
  set(time: number): void;
  zone: string;
}

export function createFakeClock(start = Date.parse('2027-03-10T12:00:00Z')): FakeClock {
  const timers = new Set<{ dueInMs: number; task(): void }>();
  let now = start;

  const clock: FakeClock = {
    zone: 'UTC',
    now: () => now,
    timeZone: () => clock.zone,

    schedule(dueInMs, task) {
      const timer = { dueInMs, task };
      timers.add(timer);
      return () => void timers.delete(timer);
    },

    advance(ms) {
      now += ms;
      for (const timer of [...timers]) {
        timer.dueInMs -= ms;
        if (timer.dueInMs <= 0 && timers.delete(timer)) timer.task();
      }
    },

    set(time) {
      now = time;
    },
  };
  return clock;
}
