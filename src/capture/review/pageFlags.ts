import type { DraftPage } from '@/model/draft';

/** Why a page deserves a look before it is saved. */
export type PageFlag = NonNullable<DraftPage['fault']> | 'repeat';

function lookAlike(first: DraftPage, second: DraftPage): boolean {
  return first.lookalikeIds.includes(second.id) || second.lookalikeIds.includes(first.id);
}

/** Each page's flag. Of two that look alike only the second is flagged, while they are together. */
export function flagsOf(pages: DraftPage[]): (PageFlag | null)[] {
  return pages.map((page, index) => {
    const isRepeat = index > 0 && lookAlike(pages[index - 1], page);
    return page.fault ?? (isRepeat ? 'repeat' : null);
  });
}

/** The first flagged page after `index`, going round to the start, or -1 if none is flagged. */
export function nextFlagged(flags: (PageFlag | null)[], index: number): number {
  const later = flags.findIndex((flag, other) => flag !== null && other > index);
  return later >= 0 ? later : flags.findIndex((flag) => flag !== null);
}
