import { coalesce } from '@/async/coalesce';
import { GpuLostError } from '@/async/onGpu';
import { yieldToScreen } from '@/async/yieldToScreen';
import { getDocument } from '@/db/documents';
import { listSteps, type Step } from '@/db/processing/steps';
import { discardFiles } from '@/services/Files';
import { onReturnToApp } from '@/services/Lifecycle';

import type { QueueContext } from './QueueContext';
import { runStep } from './runStep';
import { SCRATCH_FOLDER } from './scratch';

export interface PageQueue {
  /** Starts no further step until the returned function is called. */
  hold(): () => void;
  /** Resolves once no step is running: the work is done, held, or paused in the background. */
  whenIdle(): Promise<void>;
  /** Gives stalled documents another try. */
  resume(): void;
}

export interface QueueEvents {
  onHeldChanged(isHeld: boolean): void;
  onStepStarted(step: Step): void;
  onStepEnded(): void;
  /** A page is now marked as failed. */
  onPageFailed(error: unknown): void;
  /** A document was set aside, as its PDF or a page's failure could not be stored. */
  onStalled(documentId: string, error: unknown): void;
}

/**
 * Works through whatever the database says is unfinished, one step at a time, and wakes on every
 * change to it. A step ends in one transaction, so after a kill it is simply done again.
 */
export function startPageQueue(context: QueueContext, events: QueueEvents): PageQueue {
  const { db } = context;
  const { cache, lifecycle } = context.services;
  const holds = new Set<symbol>();
  /** Each stalled document's `updatedAt`. It is passed over until it changes, so nothing spins. */
  const stalledAt = new Map<string, number>();
  let latestRun = Promise.resolve();

  const mayWork = () => holds.size === 0 && lifecycle.phase() !== 'background';

  async function setAside({ documentId, updatedAt }: Step, error: unknown): Promise<void> {
    stalledAt.set(documentId, updatedAt);
    // A step also fails when an edit removes the files under it, and then nothing is wrong.
    const document = await getDocument(db, documentId);
    if (document?.updatedAt === updatedAt) events.onStalled(documentId, error);
  }

  async function runWaitingSteps(): Promise<void> {
    while (mayWork()) {
      const steps = await listSteps(db);
      const step = steps.find((each) => stalledAt.get(each.documentId) !== each.updatedAt);
      if (!step) return discardFiles(cache, [SCRATCH_FOLDER]);
      if (!mayWork()) return;

      events.onStepStarted(step);
      try {
        await runStep(context, step, events.onPageFailed);
      } catch (error) {
        if (!(error instanceof GpuLostError)) await setAside(step, error);
      } finally {
        events.onStepEnded();
      }
      await yieldToScreen();
    }
  }

  const run = coalesce(runWaitingSteps);

  function wake(): void {
    // If the database cannot even be read, the screens say so, and its next change wakes us again.
    latestRun = run().catch(() => {});
  }

  function resume(): void {
    stalledAt.clear();
    wake();
  }

  db.onChange(wake);
  onReturnToApp(lifecycle, resume);
  wake();

  return {
    resume,
    whenIdle: () => latestRun,
    hold() {
      const hold = Symbol();
      holds.add(hold);
      events.onHeldChanged(true);
      return () => {
        holds.delete(hold);
        events.onHeldChanged(holds.size > 0);
        wake();
      };
    },
  };
}
