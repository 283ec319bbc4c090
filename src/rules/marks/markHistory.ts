import type { Annotation } from '@/model/annotation';

/** All of one page's marks after a change. */
export interface MarkStep {
  pageId: string;
  marks: Annotation[];
}

/** The latest step of each list is its last. */
export interface MarkHistory {
  done: MarkStep[];
  undone: MarkStep[];
}

export const NO_STEPS: MarkHistory = { done: [], undone: [] };

export function withStep({ done }: MarkHistory, step: MarkStep): MarkHistory {
  return { done: [...done, step], undone: [] };
}

export function withUndo({ done, undone }: MarkHistory): MarkHistory {
  return { done: done.slice(0, -1), undone: [...undone, ...done.slice(-1)] };
}

export function withRedo({ done, undone }: MarkHistory): MarkHistory {
  return { done: [...done, ...undone.slice(-1)], undone: undone.slice(0, -1) };
}

/** The marks of each page that has changed, by its id. */
export function changedPages({ done }: MarkHistory): Map<string, Annotation[]> {
  return new Map(done.map(({ pageId, marks }) => [pageId, marks]));
}
