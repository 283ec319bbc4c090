import { createStore, type StoreApi } from 'zustand/vanilla';

import { requeuePages } from '@/db/processing/pageStages';
import { endPdfStep } from '@/db/processing/steps';
import { redoLostImages } from '@/library/redoLostImages';
import type { PageStage } from '@/model/page';
import { startPageQueue, type PageQueue } from '@/processing/pageQueue';
import type { QueueContext } from '@/processing/QueueContext';
import { errorMessage, isDiskFull } from '@/rules/errorMessage';

import type { Core } from './Core';

/** The page queue finds its work in the database, and wakes on every change to it. */
export interface ProcessingState extends Pick<PageQueue, 'hold' | 'whenIdle'> {
  /** Whether any hold is out. Other background work keeps still then too. */
  isHeld: boolean;
  /** The page being worked on. Its stage in the database says which step that is. */
  activePageId: string | null;
  /** Documents with work left that the queue has set aside, as on a full disk. */
  stalledDocumentIds: string[];
  /** Repeats only the pages that failed. */
  retry(documentId: string): Promise<void>;
  /** Reads every page again, with today's languages. */
  rerunOcr(documentId: string): Promise<void>;
  redoLostImages(documentId: string): Promise<boolean>;
}

const FAILED_STAGES: PageStage[] = ['renderFailed', 'readFailed'];

export function createProcessingStore(core: Core): StoreApi<ProcessingState> {
  const { db, services, settingsStore, messageStore } = core;
  const { notify } = messageStore.getState();
  const showFailure = (error: unknown) => notify(errorMessage(error));
  const context: QueueContext = {
    db,
    services,
    languages: () => settingsStore.getState().ocrLanguages,
    onFiled: (vault) => notify(`Filed in ${vault.name}`),
  };

  return createStore<ProcessingState>((set, get) => {
    const queue = startPageQueue(context, {
      onHeldChanged: (isHeld) => set({ isHeld }),

      onStepStarted({ pageId, documentId }) {
        const stalledDocumentIds = get().stalledDocumentIds.filter((id) => id !== documentId);
        set({ activePageId: pageId, stalledDocumentIds });
      },

      onStepEnded: () => set({ activePageId: null }),

      onPageFailed(error) {
        // The document shows any failure, with Retry. A full disk is the one that needs the user.
        if (isDiskFull(error)) showFailure(error);
      },

      onStalled(documentId, error) {
        set({ stalledDocumentIds: [...get().stalledDocumentIds, documentId] });
        const message = isDiskFull(error) ? errorMessage(error) : 'A scan could not be finished.';
        const retry = () => requeue(documentId, FAILED_STAGES).catch(showFailure);
        notify(message, { label: 'Retry', onPress: retry });
      },
    });

    async function requeue(documentId: string, stages: PageStage[]): Promise<void> {
      const now = services.clock.now();
      await db.write(async (transaction) => {
        await endPdfStep(transaction, documentId);
        await requeuePages(transaction, documentId, stages, now);
      });
      queue.resume();
    }

    return {
      isHeld: false,
      activePageId: null,
      stalledDocumentIds: [],
      hold: queue.hold,
      whenIdle: queue.whenIdle,
      retry: (documentId) => requeue(documentId, FAILED_STAGES),
      rerunOcr: (documentId) => requeue(documentId, [...FAILED_STAGES, 'done']),
      redoLostImages: (documentId) => redoLostImages(context, documentId),
    };
  });
}
