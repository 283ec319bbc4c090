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
/** Darker paper is brightened no further, or the camera's noise would pass for print. */
const DIM_PAPER = 140 * PIXELS_PER_CELL;
/** A cell's pattern is the sum of eight cells, less that of eight others. */
const THOUSANDTHS_PER_CELL = 1000 / 8;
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

/** The brightest or darkest of each block and its four neighbours. */
function spread(blocks: Int16Array, pick: (...values: number[]) => number): Int16Array {
  const picked = blocks.slice();
  const side = BLOCKS;
  for (let row = 1; row < side - 1; row++) {
    for (let at = row * side + 1, end = at + side - 2; at < end; at++) {
      const above = at - side;
      const below = at + side;
      picked[at] = pick(blocks[above], blocks[at - 1], blocks[at], blocks[at + 1], blocks[below]);
    }
  }
  return picked;
}

/** The paper's brightness in each block with the print wiped off, or 0 where it is uneven. */
function evenPaper(tones: Int16Array): Int16Array {
  const lightest = spread(brightestOfEachBlock(tones), Math.max);
  const paper = spread(lightest, Math.min);
  // Twice, because taking the brightest has moved each shadow's edge inwards.
  const darkest = spread(spread(paper, Math.min), Math.min);
  return paper.map((level, block) =>
    darkest[block] < EVEN_PAPER * lightest[block] ? 0 : Math.max(level, DIM_PAPER),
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
  const paper = evenPaper(tones);
  const ink = pairDifferences(pairDifferences(tones, 1), CELLS);
  for (let y = 0, cell = 0, side = CELLS; y < side; y++) {
    const firstBlock = (y >> 1) * BLOCKS;
    for (let x = 0; x < side; x++, cell++) {
      const level = paper[firstBlock + (x >> 1)];
      const value = ((ink[cell] * THOUSANDTHS_PER_CELL) / level) | 0;
      const capped = value > BOLDEST ? BOLDEST : value < -BOLDEST ? -BOLDEST : value;
      ink[cell] = level === 0 ? UNKNOWN : capped;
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
