import { coalesce } from '@/async/coalesce';
import { GpuLostError, onGpu } from '@/async/onGpu';
import type { Draft, DraftPage } from '@/model/draft';
import { isDiskFull } from '@/rules/errorMessage';
import { onReturnToApp } from '@/services/Lifecycle';
import type { Services } from '@/services/Services';

import { isPrepared, needsCopies, takeNextStep, type PreparationServices } from './preparePage';
import { changePages } from '../draft/draftEdits';
import type { DraftKeeper } from '../draft/draftKeeper';

/**
 * Prepares the draft's pages, one step at a time. Native copies are made as soon as a page comes.
 * Inspection would stall the camera's outline, so it waits until Review shows a page, or for Save.
 */
export interface DraftWorker {
  /** Review names the page in view, which then goes first, and null when it leaves the screen. */
  setPageInView(pageId: string | null): void;
  /** Resolves once every new page is prepared. Rejects if the disk is full. */
  finish(): Promise<void>;
  whenIdle(): Promise<void>;
}

export function startDraftWorker(
  keeper: DraftKeeper,
  services: PreparationServices & Pick<Services, 'lifecycle'>,
  onFailure: (error: unknown) => void,
): DraftWorker {
  const { lifecycle } = services;
  let pageInView: string | null = null;
  let isFinishing = false;
  let idle = Promise.resolve();

  const isInBackground = () => lifecycle.phase() === 'background';

  function nextPage(): DraftPage | undefined {
    const waiting = keeper.current()?.pages.filter((page) => !isPrepared(page)) ?? [];
    const mayInspect = pageInView !== null || isFinishing;
    return (
      waiting.find((page) => page.id === pageInView) ??
      waiting.find((page) => !page.isInspected && (mayInspect || needsCopies(page)))
    );
  }

  function advance(draft: Draft, page: DraftPage): Promise<void> {
    return keeper.withNewFile(draft, async (path) => {
      const step = () => takeNextStep(services, draft, page, path).catch(flagUnreadable);
      const changes = await onGpu(lifecycle, step).catch(leaveForReturn);
      // If the user has moved the corners meanwhile, the step is taken again.
      const unlessOutdated = (now: DraftPage) => (now.corners === page.corners ? changes : {});
      await keeper.change((latest) => changePages(latest, [page.id], unlessOutdated));
    });
  }

  const work = coalesce(async () => {
    while (!isInBackground()) {
      const draft = keeper.current();
      const page = nextPage();
      if (!draft || !page) return;
      await advance(draft, page);
    }
  });

  function wake(): void {
    idle = work().catch(onFailure);
  }

  function nextReturnToApp(): Promise<void> {
    return new Promise((resolve) => {
      const stop = onReturnToApp(lifecycle, () => {
        stop();
        resolve();
      });
    });
  }

  keeper.onChange(wake);
  onReturnToApp(lifecycle, wake);

  return {
    whenIdle: () => idle,

    setPageInView(pageId) {
      pageInView = pageId;
      wake();
    },

    async finish() {
      isFinishing = true;
      try {
        await keeper.change(retryUnreadable);
        do {
          if (nextPage() && isInBackground()) await nextReturnToApp();
          await work();
        } while (nextPage());
      } finally {
        isFinishing = false;
      }
    },
  };
}

/** A photo may have failed only for want of memory, so Save gives it another try. */
function retryUnreadable(draft: Draft): Draft {
  const ids = draft.pages.filter((page) => page.fault === 'unreadable').map((page) => page.id);
  return changePages(draft, ids, () => ({ fault: null }));
}

/** A step that the background interrupted changes nothing, and so is taken again. */
function leaveForReturn(error: unknown): Partial<DraftPage> {
  if (error instanceof GpuLostError) return {};
  throw error;
}

/** One bad photo must not hold up the others. A full disk is no fault of the photo's. */
function flagUnreadable(error: unknown): Partial<DraftPage> {
  if (isDiskFull(error)) throw error;
  return { fault: 'unreadable' };
}
