import { withTypedWords, type Drawing } from '@/imaging/annotations/typedText';
import type { Box } from '@/model/geometry';
import type { MaskRegion } from '@/model/mask';
import { UNTITLED } from '@/rules/fileName';
import { findMaskRegions } from '@/rules/masks/findMaskRegions';
import { isUnderMask } from '@/rules/masks/hiddenWords';
import { maskTitle } from '@/rules/masks/maskTitle';

import type { Shareable, SharedPage } from './shareable';

/** Printed and typed. Those under pen count, so a number that is partly crossed out is still found. */
function allWords(drawing: Drawing, page: SharedPage) {
  return page.annotations.reduce(
    (words, mark) => withTypedWords(drawing, words, mark, page),
    page.ocrBlocks,
  );
}

export function findRegions(drawing: Drawing, pages: SharedPage[]): MaskRegion[] {
  return pages.flatMap((page) => findMaskRegions({ ...page, ocrBlocks: allWords(drawing, page) }));
}

export function masksOn(page: SharedPage, regions: MaskRegion[]): Box[] {
  return regions
    .filter(({ pageId, enabled }) => enabled && pageId === page.id)
    .map(({ box }) => box);
}

/** What a masked export is called, in its file name and its metadata. */
export function maskedTitle(
  drawing: Drawing,
  { title, pages }: Shareable,
  regions: MaskRegion[],
): string {
  const maskedWords = pages.flatMap((page) => {
    const masks = masksOn(page, regions);
    if (masks.length === 0) return [];
    return allWords(drawing, page).filter((word) => isUnderMask(word, masks, page));
  });
  const texts = maskedWords.map((word) => word.text);
  return maskTitle(title, texts) || UNTITLED;
}
