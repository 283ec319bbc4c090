import type { Annotation } from '@/model/annotation';
import type { Box, Size } from '@/model/geometry';
import type { OcrBlock } from '@/model/page';

import { grow, overlap, shortSide } from '../geometry/boxes';
import { crossingTest } from '../marks/strokes';

/** In letter heights, and less than the narrowest digit is wide. */
const RIM = 0.25;

/** Covering any of this may hide a letter. An underline or a neighbour's margin stays outside it. */
function coreOf(word: OcrBlock, page: Size): Box {
  return grow(word.box, -RIM * shortSide(word.box, page), page);
}

export function isUnderMask(word: OcrBlock, masks: Box[], page: Size): boolean {
  const core = coreOf(word, page);
  return masks.some((mask) => overlap(mask, core));
}

export function withoutWordsUnderPen(words: OcrBlock[], ink: Annotation, page: Size): OcrBlock[] {
  const crosses = crossingTest(ink.points ?? []);
  const reach = (ink.strokeWidth * page.width) / 2;
  return words.filter((word) => !crosses(grow(coreOf(word, page), reach, page)));
}
