import { UNKNOWN, type InkMap } from './inkMap';
import { CELLS } from './samplePage';

/** Pages are compared in tiles, clear of the page's border. */
const TILE = 12;
const BORDER = 5;
const TILE_STARTS = [0, 1, 2, 3, 4].map((tile) => BORDER + tile * TILE);
const TILES = TILE_STARTS.flatMap((top) => TILE_STARTS.map((left) => cellsOfTile(left, top)));

/** A tile may lie two cells off, since outlines waver and paper bends. The nearest come first. */
const STEPS = [0, -1, 1, -2, 2];
const FARTHEST = 2.5;
const SHIFTS = STEPS.flatMap((down) =>
  STEPS.map((across) => ({ shift: down * CELLS + across, distance: Math.hypot(down, across) })),
)
  .filter(({ distance }) => distance <= FARTHEST)
  .sort((one, other) => one.distance - other.distance)
  .map(({ shift }) => shift);

/** A pattern fainter than this, as a root mean square over a tile, is grain or noise. */
const FAINTEST_PRINT = 10;
const LEAST_ENERGY = FAINTEST_PRINT ** 2 * TILES[0].length;
/** The difference between two tiles as a share of their energy is 0 if equal, and 1 if unrelated. */
const SAME_PRINT = 0.35;
/**
 * The share of tiles that may change on a full page. It falls with the amount of print, so that on
 * a sparse page a new heading is enough.
 */
const MOST_CHANGED = 0.3;

/** Two maps are "alike" when a little of the print differs: by glare, a bend or a filled-in box. */
export type Likeness = 'same' | 'alike' | 'different';

type Verdict = 'blank' | 'same' | 'changed';

/** Only the black squares of a chessboard, because neighbouring cells say much the same. */
function cellsOfTile(left: number, top: number): number[] {
  const cells: number[] = [];
  for (let y = top; y < top + TILE; y++) {
    for (let x = left + (y % 2); x < left + TILE; x += 2) cells.push(y * CELLS + x);
  }
  return cells;
}

function compareAt(before: InkMap, after: InkMap, tile: number[], shift: number): Verdict {
  const unknown = UNKNOWN;
  let energy = 0;
  let agreement = 0;
  for (let at = 0, end = tile.length; at < end; at++) {
    const cell = tile[at];
    const one = before[cell];
    const other = after[cell + shift];
    if (one === unknown || other === unknown) continue;
    energy += one * one + other * other;
    agreement += one * other;
  }
  if (energy < LEAST_ENERGY) return 'blank';
  const difference = energy - 2 * agreement;
  return difference < Math.max(LEAST_ENERGY, SAME_PRINT * energy) ? 'same' : 'changed';
}

function compareTile(before: InkMap, after: InkMap, tile: number[]): Verdict {
  for (const shift of SHIFTS) {
    const verdict = compareAt(before, after, tile, shift);
    if (verdict !== 'changed') return verdict;
  }
  return 'changed';
}

export function compareInk(before: InkMap, after: InkMap): Likeness {
  let printed = TILES.length;
  let changed = 0;
  for (const tile of TILES) {
    const verdict = compareTile(before, after, tile);
    if (verdict === 'blank') printed--;
    if (verdict === 'changed') changed++;
    if (changed / printed > MOST_CHANGED * (printed / TILES.length)) return 'different';
  }
  return changed === 0 ? 'same' : 'alike';
}
