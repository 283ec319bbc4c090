import { isEdit, type Draft, type DraftPage, type Placement } from '@/model/draft';
import { UserError } from '@/model/UserError';

function insertAt(pages: DraftPage[], index: number, page: DraftPage): DraftPage[] {
  return [...pages.slice(0, index), page, ...pages.slice(index)];
}

export function findPage(draft: Draft | null, pageId: string | undefined): DraftPage | undefined {
  return draft?.pages.find((page) => page.id === pageId);
}

/** A retake keeps its page's rotation. A placement that names no page means the end. */
export function placePage(draft: Draft, page: DraftPage, placement: Placement): Draft {
  const old = findPage(draft, placement.retake);
  if (old) {
    const retaken = { ...page, rotation: old.rotation };
    return { ...draft, pages: draft.pages.map((other) => (other === old ? retaken : other)) };
  }

  const next = findPage(draft, placement.insertBefore);
  const index = next ? draft.pages.indexOf(next) : draft.pages.length;
  // Undo ends here, or it could take the scan past its page limit.
  return { ...draft, pages: insertAt(draft.pages, index, page), lastRemoved: null };
}

export function removePage(draft: Draft, pageId: string): Draft {
  const page = findPage(draft, pageId);
  if (!page) return draft;
  if (isEdit(draft) && draft.pages.length === 1) {
    throw new UserError('A document needs at least one page.');
  }
  const pages = draft.pages.filter((other) => other !== page);
  return { ...draft, pages, lastRemoved: { page, index: draft.pages.indexOf(page) } };
}

export function undoRemove(draft: Draft): Draft {
  if (!draft.lastRemoved) throw new UserError('That page can no longer be brought back.');
  const { page, index } = draft.lastRemoved;
  return { ...draft, pages: insertAt(draft.pages, index, page), lastRemoved: null };
}

export function movePage(draft: Draft, pageId: string, toIndex: number): Draft {
  const page = findPage(draft, pageId);
  if (!page) return draft;
  const others = draft.pages.filter((other) => other !== page);
  return { ...draft, pages: insertAt(others, Math.max(0, toIndex), page) };
}

export function changePages(
  draft: Draft,
  pageIds: string[],
  changesFor: (page: DraftPage) => Partial<DraftPage>,
): Draft {
  const pages = draft.pages.map((page) =>
    pageIds.includes(page.id) ? { ...page, ...changesFor(page) } : page,
  );
  return { ...draft, pages };
}
