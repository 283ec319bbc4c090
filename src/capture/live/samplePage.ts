import type { GreyImage } from '@/imaging/GreyImage';
import { homographyOnto, project } from '@/imaging/perspective';
import type { Corners } from '@/model/geometry';

/** A page of any shape is laid out on a square of this many cells a side. */
export const CELLS = 80;
/** A block is two cells a side. */
export const BLOCKS = CELLS / 2;
/** A cell is two samples a side, which makes about one sample for each pixel of the frame. */
const SAMPLES = 2 * CELLS;
/** The perspective is worked out afresh after this many samples, and stepped evenly between. */
const STRETCH = SAMPLES / 4;
/** Positions are whole numbers, in 65536ths of a pixel: an interpreter is slow with fractions. */
const PIXEL = 1 << 16;

export interface PageSamples {
  /** For each cell, the sum of its four samples. */
  tone: Int16Array;
  /** For each block, its brightest sample. */
  brightest: Uint8Array;
}

function position(share: number, length: number): number {
  return Math.round(Math.max(0, Math.min(length - 2, share * length - 0.5)) * PIXEL);
}

/** The page as seen square on. */
export function samplePage({ pixels, width, height }: GreyImage, corners: Corners): PageSamples {
  const toFrame = homographyOnto(corners);
  const tone = new Int16Array(CELLS * CELLS);
  const brightest = new Uint8Array(BLOCKS * BLOCKS);

  function locate(column: number, row: number) {
    const point = project(toFrame, { x: (column + 0.5) / SAMPLES, y: (row + 0.5) / SAMPLES });
    return { x: position(point.x, width), y: position(point.y, height) };
  }

  for (let row = 0; row < SAMPLES; row++) {
    const firstCell = (row >> 1) * CELLS;
    const firstBlock = (row >> 2) * BLOCKS;
    let { x, y } = locate(0, row);
    for (let column = 0, end = STRETCH; end <= SAMPLES; end += STRETCH) {
      const next = locate(end, row);
      const stepX = ((next.x - x) / STRETCH) | 0;
      const stepY = ((next.y - y) / STRETCH) | 0;
      for (; column < end; column++, x += stepX, y += stepY) {
        // Blends the four nearest pixels, with weights in 256ths.
        const above = (y >> 16) * width + (x >> 16);
        const below = above + width;
        const right = (x >> 8) & 255;
        const left = 256 - right;
        const upper = pixels[above] * left + pixels[above + 1] * right;
        const lower = pixels[below] * left + pixels[below + 1] * right;
        const value = ((upper << 8) + (lower - upper) * ((y >> 8) & 255)) >> 16;

        tone[firstCell + (column >> 1)] += value;
        const block = firstBlock + (column >> 2);
        if (value > brightest[block]) brightest[block] = value;
      }
    }
  }
  return { tone, brightest };
}
