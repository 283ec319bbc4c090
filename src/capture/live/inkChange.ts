import { UNKNOWN, type InkMap } from './inkMap';
import { CELLS } from './samplePage';

/** Pages are compared in tiles, clear of the page's border. */
const TILE = 14;
const BORDER = 5;
const TILE_STARTS = [0, 1, 2, 3, 4].map((tile) => BORDER + tile * TILE);
const TILES = TILE_STARTS.flatMap((top) => TILE_STARTS.map((left) => top * CELLS + left));

/** A tile may lie two cells off, since outlines waver and paper bends. The nearest come first. */
const STEPS = [0, -1, 1, -2, 2];
const SHIFTS = STEPS.flatMap((down) => STEPS.map((across) => ({ down, across })))
  .sort((one, other) => Math.hypot(one.down, one.across) - Math.hypot(other.down, other.across))
  .map(({ down, across }) => down * CELLS + across);

/** A pattern fainter than this, as a root mean square over a tile, is grain or noise. */
const FAINTEST_PRINT = 8;
const LEAST_ENERGY = FAINTEST_PRINT ** 2 * TILE ** 2;
/** The difference between two tiles as a share of their energy is 0 if equal, and 1 if unrelated. */
const SAME_PRINT = 0.4;

type Verdict = 'blank' | 'same' | 'changed';

function compareAt(before: InkMap, after: InkMap, tile: number, shift: number): Verdict {
  const unknown = UNKNOWN;
  let energy = 0;
  let agreement = 0;
  for (let row = 0; row < TILE; row++) {
    for (let cell = tile + row * CELLS, end = cell + TILE; cell < end; cell++) {
      const one = before[cell];
      const other = after[cell + shift];
      if (one === unknown || other === unknown) continue;
      energy += one * one + other * other;
      agreement += one * other;
    }
  }
  if (energy < LEAST_ENERGY) return 'blank';
  const difference = energy - 2 * agreement;
  return difference < Math.max(LEAST_ENERGY, SAME_PRINT * energy) ? 'same' : 'changed';
}

function compareTile(before: InkMap, after: InkMap, tile: number): Verdict {
  for (const shift of SHIFTS) {
    const verdict = compareAt(before, after, tile, shift);
    if (verdict !== 'changed') return verdict;
  }
  return 'changed';
}

/** The share of the printed part of a page that differs between two maps, from 0 to 1. */
export function inkChange(before: InkMap, after: InkMap): number {
  const count = { blank: 0, same: 0, changed: 0 };
  for (const tile of TILES) count[compareTile(before, after, tile)]++;
  return count.changed === 0 ? 0 : count.changed / (count.changed + count.same);
}
