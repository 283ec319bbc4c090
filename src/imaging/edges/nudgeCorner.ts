import type { Point } from '@/model/geometry';
import { distance, isInFrame } from '@/rules/geometry/points';

import { pointAlong } from './lines';
import { LAYER, LAYER_COUNT, MAP_SIDE, type PageMaps } from './pageMaps';

// Lengths here are shares of the map's side.
const SEARCH_RADIUS = 0.05;
const PEAK_RADIUS = 0.03;
/** A peak nearer than this to the border is cut off, so its middle cannot be told. */
const BORDER_MARGIN = 0.012;

const CLEAR_PEAK = 0.5;
const SHARE_OF_THE_WAY = 0.5;

interface Cell extends Point {
  value: number;
}

function cellsAround(maps: PageMaps, centre: Point, radius: number): Cell[] {
  const first = (middle: number) => Math.max(0, Math.floor((middle - radius) * MAP_SIDE));
  const end = (middle: number) => Math.min(MAP_SIDE, (middle + radius) * MAP_SIDE);
  const cells: Cell[] = [];
  for (let row = first(centre.y); row < end(centre.y); row++) {
    for (let column = first(centre.x); column < end(centre.x); column++) {
      const value = maps[(row * MAP_SIDE + column) * LAYER_COUNT + LAYER.corner];
      cells.push({ x: (column + 0.5) / MAP_SIDE, y: (row + 0.5) / MAP_SIDE, value });
    }
  }
  return cells.filter((cell) => distance(cell, centre) < radius);
}

function middleOf(cells: Cell[]): Point {
  let [mass, x, y] = [0, 0, 0];
  for (const cell of cells) {
    const weight = cell.value ** 2;
    mass += weight;
    x += weight * cell.x;
    y += weight * cell.y;
  }
  return { x: x / mass, y: y / mass };
}

/** Straight lines miss the corners of a bent page, so each moves towards the corner map's peak. */
export function nudgeCorner(maps: PageMaps, corner: Point): Point {
  const [peak] = cellsAround(maps, corner, SEARCH_RADIUS)
    .filter((cell) => cell.value >= CLEAR_PEAK)
    .sort((first, second) => second.value - first.value);
  if (!peak || !isInFrame(peak, BORDER_MARGIN)) return corner;

  const middle = middleOf(cellsAround(maps, peak, PEAK_RADIUS));
  return pointAlong({ from: corner, to: middle }, SHARE_OF_THE_WAY);
}
