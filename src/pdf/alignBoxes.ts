import type { Box } from '@/model/geometry';
import { centreOf } from '@/rules/geometry/boxes';
import { clamp, median } from '@/rules/numbers';

/** Most words lack either tall letters or tails, so a line is taller than its usual word. */
const LINE_TO_WORD_HEIGHT = 1.2;
/** How far, in line heights, a word may be moved to bring it level with the rest of its line. */
const LARGEST_SHIFT = 0.4;

const middleOf = (box: Box) => centreOf(box).y;

/** False for a single word, and for a line that runs up or down the page. */
function runsAcross(boxes: Box[]): boolean {
  const lastStart = Math.max(...boxes.map((box) => box.x));
  return boxes.some((box) => centreOf(box).x < lastStart);
}

/**
 * Gives a line's words one height and, as far as its slant allows, one baseline. A box hugs its
 * letters, and a PDF reader would take "on" and "Play" for different lines.
 */
export function alignBoxes(boxes: Box[]): Box[] {
  if (!runsAcross(boxes)) return boxes;
  const height = LINE_TO_WORD_HEIGHT * median(boxes.map((box) => box.h));
  const lineMiddle = median(boxes.map(middleOf));
  const limit = LARGEST_SHIFT * height;

  return boxes.map((box) => {
    const shift = clamp(lineMiddle - middleOf(box), -limit, limit);
    return { x: box.x, y: middleOf(box) + shift - height / 2, w: box.w, h: height };
  });
}
