import { compareTile, type Tile } from './compareTile';
import type { InkMap } from './inkMap';
import { CELLS } from './samplePage';

/** Pages are compared in tiles, clear of the page's border. */
const TILE = 12;
const BORDER = 5;
const TILE_STARTS = [0, 1, 2, 3, 4].map((tile) => BORDER + tile * TILE);
const TILES = TILE_STARTS.flatMap((top) => TILE_STARTS.map((left) => cellsOfTile(left, top)));

/** The shares of a full page's tiles that may change. */
const MOST_CHANGED = { same: 0.1, alike: 0.3 };

/** Two maps are "alike" when a little of the print differs: by glare, a bend or a filled-in box. */
export type Likeness = 'same' | 'alike' | 'different';

/** Only the black squares of a chessboard, because neighbouring cells say much the same. */
function cellsOfTile(left: number, top: number): Tile {
  const cells: Tile = [];
  for (let y = top; y < top + TILE; y++) {
    for (let x = left + (y % 2); x < left + TILE; x += 2) cells.push(y * CELLS + x);
  }
  return cells;
}

export function compareInk(before: InkMap, after: InkMap): Likeness {
  let printed = TILES.length;
  let changed = 0;
  // The allowance falls with the amount of print, so on a sparse page a new heading exceeds it.
  const exceeds = (share: number) => changed > share * printed * (printed / TILES.length);

  for (const tile of TILES) {
    const verdict = compareTile(before, after, tile);
    if (verdict === 'blank') printed--;
    if (verdict === 'changed') changed++;
    if (exceeds(MOST_CHANGED.alike)) return 'different';
  }
  return exceeds(MOST_CHANGED.same) ? 'alike' : 'same';
}
