import type { GreyImage } from '@/imaging/GreyImage';
import { homographyOnto, project } from '@/imaging/perspective';
import type { Corners } from '@/model/geometry';

/** A page of any shape is laid out on a square of this many cells a side. */
export const CELLS = 70;
export const PIXELS_PER_CELL = 9;
/** The perspective is worked out afresh after this many cells, and stepped evenly between. */
const STRETCH = CELLS / 5;
/** Positions are whole numbers of 256ths of a pixel, because an interpreter is slow with fractions. */
const BITS = 8;
const FRACTION = 2 ** BITS - 1;

/** Where the three pixels around a point begin, kept inside the frame. */
function position(share: number, length: number): number {
  const start = Math.max(0, Math.min(length - 4, share * length - 1.5));
  return Math.round(start * 2 ** BITS);
}

/** Sums a square of three pixels a side, which may begin part of the way into a pixel. */
function squareSums({ pixels, width }: GreyImage): (x: number, y: number) => number {
  const [first, second, third, fourth] = [0, 1, 2, 3].map((nth) => pixels.subarray(nth));

  function rowSum(at: number, fraction: number): number {
    const leftmost = first[at];
    return leftmost + second[at] + third[at] + (((fourth[at] - leftmost) * fraction) >> BITS);
  }

  return (x, y) => {
    const at = (y >> BITS) * width + (x >> BITS);
    const across = x & FRACTION;
    const top = rowSum(at, across);
    const between = rowSum(at + width, across) + rowSum(at + 2 * width, across);
    const bottom = rowSum(at + 3 * width, across);
    return top + between + (((bottom - top) * (y & FRACTION)) >> BITS);
  };
}

/** The page as seen square on: for each cell, the sum of the pixels around its centre. */
export function samplePage(frame: GreyImage, corners: Corners): Int16Array {
  const toFrame = homographyOnto(corners);
  const sumAt = squareSums(frame);
  const tones = new Int16Array(CELLS * CELLS);

  function locate(column: number, row: number) {
    const point = project(toFrame, { x: (column + 0.5) / CELLS, y: (row + 0.5) / CELLS });
    return { x: position(point.x, frame.width), y: position(point.y, frame.height) };
  }

  for (let row = 0, cell = 0; row < CELLS; row++) {
    let { x, y } = locate(0, row);
    for (let column = STRETCH; column <= CELLS; column += STRETCH) {
      const next = locate(column, row);
      const stepX = Math.trunc((next.x - x) / STRETCH);
      const stepY = Math.trunc((next.y - y) / STRETCH);
      for (const end = cell + STRETCH; cell < end; cell++, x += stepX, y += stepY) {
        tones[cell] = sumAt(x, y);
      }
    }
  }
  return tones;
}
