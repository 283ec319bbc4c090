import type { GreyImage } from '@/imaging/GreyImage';
import type { Corners } from '@/model/geometry';

import { CELLS, PIXELS_PER_CELL, samplePage } from './samplePage';

/**
 * The pattern that a page's words make, cell by cell, in thousandths of the paper's brightness.
 * Whatever runs evenly across or down the page is left out, because look-alike pages share it:
 * the lines of text themselves, ruling and the grids of tables.
 */
export type InkMap = Int16Array;

/** Marks a cell that cannot be read, because the edge of a shadow or a thumb crosses it. */
export const UNKNOWN = 32767;

/** The paper's brightness is worked out for blocks of two cells a side. */
const BLOCKS = CELLS / 2;
/** Paper is even where its darkest neighbour has this share of its brightest one's light. */
const EVEN_PAPER = 0.8;
/** The edge of a shadow shows in the pattern up to this many blocks away. */
const EDGE_REACH = 3;
/** Darker paper is brightened no further, or the camera's noise would pass for print. */
const DIM_PAPER = 140 * PIXELS_PER_CELL;
/** A cell's pattern is the sum of eight cells, less that of eight others. */
const THOUSANDTHS_PER_CELL = 1000 / 8;
/** Gains are whole numbers, because an interpreter is slow with fractions. */
const GAIN_BITS = 12;
const FULL_GAIN = THOUSANDTHS_PER_CELL << GAIN_BITS;
/** Uncapped, the two ends of a heading would outweigh all the letters between them. */
const BOLDEST = 40;

function brightestOfEachBlock(tones: Int16Array): Int16Array {
  const blocks = new Int16Array(BLOCKS * BLOCKS);
  const below = tones.subarray(CELLS);
  for (let block = 0, cell = 0; block < blocks.length; cell += CELLS) {
    for (const end = block + BLOCKS; block < end; block++, cell += 2) {
      blocks[block] = Math.max(tones[cell], tones[cell + 1], below[cell], below[cell + 1]);
    }
  }
  return blocks;
}

/** The brightest or darkest of each block and the four that lie `reach` blocks away from it. */
function spread(blocks: Int16Array, pick: typeof Math.max, reach: number): Int16Array {
  const picked = new Int16Array(blocks.length);
  const side = BLOCKS;
  const last = side - 1;
  for (let y = 0, at = 0; y < side; y++) {
    const up = Math.min(reach, y) * side;
    const down = Math.min(reach, last - y) * side;
    for (let x = 0; x < side; x++, at++) {
      const left = blocks[at - (x < reach ? x : reach)];
      const right = blocks[at + (x + reach > last ? last - x : reach)];
      picked[at] = pick(blocks[at - up], left, blocks[at], right, blocks[at + down]);
    }
  }
  return picked;
}

/** For each block, what to multiply its pattern by to allow for the light, or 0 if it is uneven. */
function gainsFor(tones: Int16Array): Int16Array {
  const lightest = spread(brightestOfEachBlock(tones), Math.max, 1);
  // Spreading the light wipes off the print, and taking it back leaves shadows where they were.
  const paper = spread(lightest, Math.min, 1);
  const darkest = spread(paper, Math.min, EDGE_REACH);
  return paper.map((level, block) =>
    darkest[block] < EVEN_PAPER * lightest[block] ? 0 : FULL_GAIN / Math.max(level, DIM_PAPER),
  );
}

/** Each pair of cells less the next pair, in the direction that `step` leads. */
function pairDifferences(cells: Int16Array, step: number): Int16Array {
  const [first, second, third, fourth] = [0, 1, 2, 3].map((nth) => cells.subarray(nth * step));
  const differences = new Int16Array(cells.length);
  for (let at = 0, end = fourth.length; at < end; at++) {
    differences[at + step] = first[at] + second[at] - third[at] - fourth[at];
  }
  return differences;
}

export function mapInk(frame: GreyImage, corners: Corners): InkMap {
  const tones = samplePage(frame, corners);
  const gains = gainsFor(tones);
  const pattern = pairDifferences(pairDifferences(tones, 1), CELLS);

  const ink = new Int16Array(pattern.length).fill(UNKNOWN);
  for (let y = 0, cell = 0; y < CELLS; y++) {
    const rowGains = gains.subarray((y >> 1) * BLOCKS);
    for (let x = 0; x < CELLS; x++, cell++) {
      const gain = rowGains[x >> 1];
      if (gain === 0) continue;
      const value = (pattern[cell] * gain) >> GAIN_BITS;
      ink[cell] = value > BOLDEST ? BOLDEST : value < -BOLDEST ? -BOLDEST : value;
    }
  }
  return ink;
}

/** The map of the same page turned upside down. */
export function upsideDown(ink: InkMap): InkMap {
  // A cell's pattern is centred on its bottom right corner, so turning moves it by one cell.
  const turned = ink.slice().reverse();
  return turned.copyWithin(0, CELLS + 1);
}
