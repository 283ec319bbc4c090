import { router } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect } from 'react';
import { useStore } from 'zustand';

import { listPageStates, type PageState } from '@/db/pages';
import { useApp } from '@/hooks/useApp';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import { isEdit, type Draft, type DraftPage } from '@/model/draft';

import { useDraft } from './useDraft';
import type { Saving } from './useSave';

export type PageProgress = 'findingEdges' | 'waiting' | 'cleaning' | 'ready' | 'failed';

function progressInDraft(page: DraftPage): PageProgress {
  return page.corners ? 'waiting' : 'findingEdges';
}

function progressInQueue({ id, stage }: PageState, activePageId: string | null): PageProgress {
  if (stage === 'renderFailed') return 'failed';
  if (stage !== 'toRender') return 'ready';
  return id === activePageId ? 'cleaning' : 'waiting';
}

/** Edit pages returns to its document. A new scan opens with only the Library behind it. */
export function showDocument(saved: Draft): void {
  const document = { pathname: '/document/[id]', params: { id: saved.documentId } } as const;
  if (isEdit(saved)) return router.dismissTo(document);
  router.dismissTo('/');
  router.push(document);
}

/** Follows each page, and opens the document once all of them have been rendered. */
export function useSaveProgress({ draft, isStored }: Saving): PageProgress[] {
  const { activePageId, stalledDocumentIds } = useStore(useApp().processingStore);
  const latest = useDraft();
  const { documentId } = draft;

  const { data: queued } = useLiveQuery(
    ['pageStates', documentId],
    (reader) => listPageStates(reader, documentId),
    { enabled: isStored },
  );

  // Leaving now would let the draft be opened and changed under the Save.
  usePreventRemove(!isStored, () => {});

  const isRendered = queued?.every((page) => page.stage !== 'toRender') ?? false;
  const isOver = isStored && (isRendered || stalledDocumentIds.includes(documentId));
  useEffect(() => {
    if (isOver) showDocument(draft);
  }, [isOver, draft]);

  if (queued) return queued.map((page) => progressInQueue(page, activePageId));
  return latest ? latest.pages.map(progressInDraft) : draft.pages.map(() => 'waiting');
}
