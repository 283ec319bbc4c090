/** The model sees a square of this many pixels a side, whatever the picture's shape. */
export const INPUT_SIDE = 192;
/** It answers with maps of this many cells a side. */
export const MAP_SIDE = 96;

/** For each cell, row after row: how likely it is to be page, the page's outline and a corner. */
export type PageMaps = Float32Array;
export const LAYER = { page: 0, outline: 1, corner: 2 };
export const LAYER_COUNT = 3;

/** One layer's value at a point from 0 to 1, blended from the four nearest cells. 0 off the map. */
export function sampleMap(maps: PageMaps, layer: number, x: number, y: number): number {
  if (!(x >= 0 && x <= 1 && y >= 0 && y <= 1)) return 0;
  const column = Math.max(0, x * MAP_SIDE - 0.5);
  const row = Math.max(0, y * MAP_SIDE - 0.5);
  const left = Math.floor(column);
  const top = Math.floor(row);
  const toRight = left < MAP_SIDE - 1 ? LAYER_COUNT : 0;
  const above = (top * MAP_SIDE + left) * LAYER_COUNT + layer;
  const below = top < MAP_SIDE - 1 ? above + MAP_SIDE * LAYER_COUNT : above;

  const upper = maps[above] + (maps[above + toRight] - maps[above]) * (column - left);
  const lower = maps[below] + (maps[below + toRight] - maps[below]) * (column - left);
  return upper + (lower - upper) * (row - top);
}
