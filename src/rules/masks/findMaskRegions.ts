import type { Size } from '@/model/geometry';
import type { MaskKind, MaskRegion } from '@/model/mask';
import type { OcrBlock, Page } from '@/model/page';

import { classifyWords, type SpacedWord } from './classifyWords';
import { gapBetween, grow, shortSide, unionOf } from '../geometry/boxes';

/** Both in letter heights. */
const MARGIN = 0.25;
const WIDE_GAP = 3;

function gapBefore(word: OcrBlock, previous: OcrBlock | undefined, page: Size): SpacedWord['gap'] {
  if (previous?.line !== word.line) return '\n';
  const letterHeight = shortSide(unionOf([previous.box, word.box]), page);
  return gapBetween(previous.box, word.box, page) > WIDE_GAP * letterHeight ? '\t' : ' ';
}

/** Gathers neighbours on one line that are of one kind. */
function groupWords(words: OcrBlock[], kinds: (MaskKind | null)[]) {
  const groups: { kind: MaskKind; words: OcrBlock[] }[] = [];
  words.forEach((word, index) => {
    const kind = kinds[index];
    if (kind === null) return;
    const joinsPrevious = kinds[index - 1] === kind && words[index - 1].line === word.line;
    if (joinsPrevious) groups[groups.length - 1].words.push(word);
    else groups.push({ kind, words: [word] });
  });
  return groups;
}

/**
 * Where a page's sensitive numbers lie. A region takes in whole words and the gaps between them,
 * so it also covers digits that recognition skipped.
 */
export function findMaskRegions(
  page: Pick<Page, 'id' | 'width' | 'height' | 'ocrBlocks'>,
): MaskRegion[] {
  const spaced = page.ocrBlocks.map((word, index) => ({
    text: word.text,
    gap: gapBefore(word, page.ocrBlocks[index - 1], page),
  }));

  return groupWords(page.ocrBlocks, classifyWords(spaced)).map(({ kind, words }) => {
    const box = unionOf(words.map((word) => word.box));
    return {
      pageId: page.id,
      box: grow(box, MARGIN * shortSide(box, page), page),
      matchedText: words.map((word) => word.text).join(' '),
      kind,
      enabled: true,
    };
  });
}
