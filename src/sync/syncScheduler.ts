import { coalesce } from '@/async/coalesce';
import type { Clock } from '@/services/Clock';

const QUIET_MS = 2000;
const FIRST_RETRY_MS = 5000;
const LONGEST_RETRY_MS = 15 * 60_000;

/** "waiting" means that the cloud answered, but some file has yet to arrive. */
export type RunOutcome = 'done' | 'waiting' | 'failed';

/** Decides when sync runs: soon after a change, and ever more seldom while it keeps failing. */
export function createSyncScheduler(clock: Clock, run: () => Promise<RunOutcome>) {
  let outcome: RunOutcome = 'done';
  let retries = 0;
  let latestRun = Promise.resolve();
  let cancelTimer = () => {};

  function runIn(delayMs: number): void {
    cancelTimer();
    cancelTimer = clock.schedule(delayMs, runNow);
  }

  const runAndPlanRetry = coalesce(async () => {
    cancelTimer();
    outcome = await run();
    if (outcome === 'done') retries = 0;
    else runIn(Math.min(FIRST_RETRY_MS * 2 ** retries++, LONGEST_RETRY_MS));
  });

  function runNow(): Promise<void> {
    latestRun = runAndPlanRetry();
    return latestRun;
  }

  return {
    runNow,
    whenIdle: () => latestRun,
    /** Waits for a pause in the changes, and does not cut short the wait after a failure. */
    runSoon(): void {
      if (outcome === 'failed') return;
      retries = 0;
      runIn(QUIET_MS);
    },
  };
}
