import { outwardOf, sidesOf } from '@/imaging/edges/lines';
import { MAP_SIDE, type PageMaps } from '@/imaging/edges/pageMaps';
import type { Point } from '@/model/geometry';

const RIDGE_WIDTH = 0.012;

/** Negative inside the convex, clockwise polygon. */
function distanceOutside(polygon: Point[], { x, y }: Point): number {
  const distances = sidesOf(polygon).map((side) => {
    const outward = outwardOf(side);
    return (x - side.from.x) * outward.x + (y - side.from.y) * outward.y;
  });
  return Math.max(...distances);
}

/** What a flawless model would answer for these sheets, with no corner peaks. */
export function mapsOf(sheets: Point[][], { page = 1, outline = 0.9 } = {}): PageMaps {
  const cells = Array.from({ length: MAP_SIDE ** 2 }, (_, cell) => {
    const x = ((cell % MAP_SIDE) + 0.5) / MAP_SIDE;
    const y = (Math.floor(cell / MAP_SIDE) + 0.5) / MAP_SIDE;
    const outside = Math.min(...sheets.map((sheet) => distanceOutside(sheet, { x, y })));
    return [outside < 0 ? page : 0, outline * Math.exp(-((outside / RIDGE_WIDTH) ** 2)), 0];
  });
  return Float32Array.from(cells.flat());
}
