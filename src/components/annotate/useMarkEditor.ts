import { useEffect, useState } from 'react';

import { saveAnnotations } from '@/db/annotations';
import { useApp } from '@/hooks/useApp';
import type { AnnotatedPage, Annotation } from '@/model/annotation';
import { changedPages, NO_STEPS, withRedo, withStep, withUndo } from '@/rules/marks/markHistory';
import { NO_CONTENT, type NewMark } from '@/rules/marks/marks';

export type MarkEditor = ReturnType<typeof useMarkEditor>;

/** The unsaved marks of a document's pages, the page in view and the selected mark. */
export function useMarkEditor(pages: AnnotatedPage[], firstPageId: string | undefined) {
  const { db, services, processingStore } = useApp();
  const [history, setHistory] = useState(NO_STEPS);
  const [pageId, showPage] = useState(firstPageId);
  const [selectedId, select] = useState<string>();

  const page = pages.find(({ id }) => id === pageId) ?? pages[0];
  const marks = changedPages(history).get(page.id) ?? page.annotations;
  const hasChanges = history.done.length > 0;

  // The page queue may turn an unread page upright, which would leave unsaved marks astray.
  useEffect(() => {
    if (hasChanges) return processingStore.getState().hold();
  }, [hasChanges, processingStore]);

  function changeMarks(change: (before: Annotation[]) => Annotation[]): void {
    setHistory((now) => {
      const before = changedPages(now).get(page.id) ?? page.annotations;
      return withStep(now, { pageId: page.id, marks: change(before) });
    });
  }

  return {
    page,
    marks,
    selected: marks.find(({ id }) => id === selectedId),
    hasChanges,
    canRedo: history.undone.length > 0,
    showPage,
    select,

    /** Returns the new mark's id. */
    add(mark: NewMark): string {
      const stamp = { id: services.newId(), pageId: page.id, createdAt: services.clock.now() };
      changeMarks((before) => [...before, { ...NO_CONTENT, ...mark, ...stamp }]);
      return stamp.id;
    },
    replace(changed: Annotation): void {
      changeMarks((before) => before.map((mark) => (mark.id === changed.id ? changed : mark)));
    },
    remove(removed: Annotation): void {
      changeMarks((before) => before.filter(({ id }) => id !== removed.id));
    },

    // Both turn to the page that they change.
    undo(): void {
      showPage(history.done.at(-1)?.pageId);
      setHistory(withUndo);
    },
    redo(): void {
      showPage(history.undone.at(-1)?.pageId);
      setHistory(withRedo);
    },

    save: () =>
      db.write((transaction) =>
        saveAnnotations(transaction, page.documentId, changedPages(history), services.clock.now()),
      ),
  };
}
