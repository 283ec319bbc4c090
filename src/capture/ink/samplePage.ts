import type { GreyImage } from '@/imaging/GreyImage';
import type { Corners } from '@/model/geometry';
import { homographyOnto, project } from '@/rules/geometry/perspective';
import { clamp } from '@/rules/numbers';

/** A page of any shape is laid out on a square of this many cells a side. */
export const CELLS = 70;
export const PIXELS_PER_CELL = 9;
/** The perspective is worked out afresh after this many cells, and stepped evenly between. */
const STRETCH = CELLS / 5;
/** Positions are whole numbers of 256ths of a pixel, because an interpreter is slow with fractions. */
const BITS = 8;
const PIXEL = 2 ** BITS;
const FRACTION = PIXEL - 1;

/** Where the three pixels around a point begin, kept inside the frame. */
function position(share: number, length: number): number {
  const start = clamp(share * length - 1.5, 0, length - 4);
  return Math.round(start * PIXEL);
}

/** Sums a square of three pixels a side. It begins within a pixel, so touches four rows: a to d. */
function squareSum(columns: Uint8Array[], width: number, x: number, y: number): number {
  // Array destructuring would start an iterator for every cell.
  const { 0: left, 1: second, 2: third, 3: right } = columns;
  const a = (y >> BITS) * width + (x >> BITS);
  const b = a + width;
  const c = b + width;
  const d = c + width;
  const entering = x & FRACTION;
  const leaving = PIXEL - entering;

  const top = left[a] * leaving + ((second[a] + third[a]) << BITS) + right[a] * entering;
  const bottom = left[d] * leaving + ((second[d] + third[d]) << BITS) + right[d] * entering;
  const centre = (second[b] + third[b] + second[c] + third[c]) << BITS;
  const sides = (left[b] + left[c]) * leaving + (right[b] + right[c]) * entering;
  return (top + centre + sides + (((bottom - top) * (y & FRACTION)) >> BITS)) >> BITS;
}

/** The page as seen square on: for each cell, the sum of the pixels around its centre. */
export function samplePage({ pixels, width, height }: GreyImage, corners: Corners): Int16Array {
  const toFrame = homographyOnto(corners);
  const columns = [0, 1, 2, 3].map((nth) => pixels.subarray(nth));
  const tones = new Int16Array(CELLS * CELLS);

  function locate(column: number, row: number) {
    const point = project(toFrame, { x: (column + 0.5) / CELLS, y: (row + 0.5) / CELLS });
    return { x: position(point.x, width), y: position(point.y, height) };
  }

  for (let row = 0, cell = 0; row < CELLS; row++) {
    let { x, y } = locate(0, row);
    for (let column = STRETCH; column <= CELLS; column += STRETCH) {
      const next = locate(column, row);
      const stepX = Math.trunc((next.x - x) / STRETCH);
      const stepY = Math.trunc((next.y - y) / STRETCH);
      for (const end = cell + STRETCH; cell < end; cell++, x += stepX, y += stepY) {
        tones[cell] = squareSum(columns, width, x, y);
      }
    }
  }
  return tones;
}
