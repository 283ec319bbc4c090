import type { GreyImage } from '@/imaging/GreyImage';
import type { Corners } from '@/model/geometry';

import { BLOCKS, CELLS, samplePage } from './samplePage';

/**
 * The pattern that a page's words make, cell by cell, in thousandths of the paper's brightness.
 * Whatever runs evenly across or down the page is left out, because look-alike pages share it:
 * the lines of text themselves, ruling and the grids of tables.
 */
export type InkMap = Int16Array;

/** Marks a cell that cannot be read, because the edge of a shadow or a thumb crosses it. */
export const UNKNOWN = 32767;

/** Paper is even where its darkest neighbour has this share of its brightest one's light. */
const EVEN_PAPER = 0.85;
/** A cell's pattern is made from 64 samples, of which half are added and half taken away. */
const THOUSANDTHS_PER_SAMPLE = 1000 / 32;

/** The brightest or darkest of each block and its eight neighbours. */
function spread(blocks: Uint8Array, pick: (...values: number[]) => number): Uint8Array {
  function acrossAndTurned(values: Uint8Array): Uint8Array {
    const turned = new Uint8Array(values.length);
    for (let y = 0, index = 0; y < BLOCKS; y++) {
      for (let x = 0; x < BLOCKS; x++, index++) {
        const left = x > 0 ? index - 1 : index;
        const right = x < BLOCKS - 1 ? index + 1 : index;
        turned[x * BLOCKS + y] = pick(values[left], values[index], values[right]);
      }
    }
    return turned;
  }
  return acrossAndTurned(acrossAndTurned(blocks));
}

/** The paper's brightness in each block with the print wiped off, or 0 where it is uneven. */
function evenPaper(brightest: Uint8Array): Uint8Array {
  const lightest = spread(brightest, Math.max);
  const paper = spread(lightest, Math.min);
  const darkest = spread(paper, Math.min);
  return paper.map((level, block) => (darkest[block] >= EVEN_PAPER * lightest[block] ? level : 0));
}

/** Each pair of cells less the next pair, in the direction that `step` leads. */
function pairDifferences(cells: Int16Array, step: number): Int16Array {
  const differences = new Int16Array(cells.length);
  const end = cells.length - 2 * step;
  for (let at = step; at < end; at++) {
    differences[at] = cells[at - step] + cells[at] - cells[at + step] - cells[at + 2 * step];
  }
  return differences;
}

export function mapInk(frame: GreyImage, corners: Corners): InkMap {
  const { tone, brightest } = samplePage(frame, corners);
  const paper = evenPaper(brightest);
  const ink = pairDifferences(pairDifferences(tone, 1), CELLS);
  for (let y = 0, cell = 0; y < CELLS; y++) {
    const firstBlock = (y >> 1) * BLOCKS;
    for (let x = 0; x < CELLS; x++, cell++) {
      const level = paper[firstBlock + (x >> 1)];
      ink[cell] = level === 0 ? UNKNOWN : (ink[cell] * THOUSANDTHS_PER_SAMPLE) / level;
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
