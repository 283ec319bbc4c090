import type { Corners, Point } from '@/model/geometry';
import { cross, isInFrame, subtract } from '@/rules/geometry/points';

import { directionOf, meet, pointAlong, type Side } from './lines';
import { MAP_SIDE } from './pageMaps';

/** A side on the frame's border is cheap to drop: it is often just where a corner was cut off. */
const BORDER_DISCOUNT = 0.1;
/** Unless the corner would then lie further off the frame than this. */
const MAX_CUT_OFF = 0.2;
const ROUNDING_ERROR = 1e-9;

/** Keeps the points at which a path turns clockwise. */
function withoutDents(path: Point[]): Point[] {
  const kept: Point[] = [];
  for (const point of path) {
    while (kept.length >= 2) {
      const last = kept[kept.length - 1];
      const turn = cross(subtract(last, kept[kept.length - 2]), subtract(point, last));
      if (turn > ROUNDING_ERROR) break;
      kept.pop();
    }
    kept.push(point);
  }
  return kept;
}

/** The convex hull, clockwise: down the right ends of the rows, then up their left ends. */
function hullOf(cells: number[]): Point[] {
  const side = MAP_SIDE;
  const marks = new Uint8Array(side * side);
  for (const cell of cells) marks[cell] = 1;

  const leftEnds: Point[] = [];
  const rightEnds: Point[] = [];
  for (let y = 0; y < side; y++) {
    const row = marks.subarray(y * side, (y + 1) * side);
    if (!row.includes(1)) continue;
    const [top, bottom] = [y / side, (y + 1) / side];
    const [left, right] = [row.indexOf(1) / side, (row.lastIndexOf(1) + 1) / side];
    leftEnds.push({ x: left, y: top }, { x: left, y: bottom });
    rightEnds.push({ x: right, y: top }, { x: right, y: bottom });
  }
  return [...withoutDents(rightEnds), ...withoutDents(leftEnds.reverse())];
}

function sideAt(polygon: Point[], index: number): Side {
  const count = polygon.length;
  return { from: polygon[(index + count) % count], to: polygon[(index + 1) % count] };
}

/** Dropping a side extends its neighbours to a new corner. The cost is the area that this adds. */
function planDrop(polygon: Point[], index: number) {
  const before = sideAt(polygon, index - 1);
  const side = sideAt(polygon, index);
  const after = sideAt(polygon, index + 1);
  const corner = meet(before, after);
  const converge = cross(directionOf(before), directionOf(after)) > ROUNDING_ERROR;
  if (!converge) return { index, corner, cost: Infinity };

  const addedArea = Math.abs(cross(directionOf(side), subtract(corner, side.from))) / 2;
  const onBorder = !isInFrame(pointAlong(side, 0.5), ROUNDING_ERROR);
  const isCutOff = onBorder && isInFrame(corner, -MAX_CUT_OFF);
  return { index, corner, cost: addedArea * (isCutOff ? BORDER_DISCOUNT : 1) };
}

/** Four corners around a blob: its hull, less the cheapest sides. */
export function roughCorners(cells: number[]): Corners {
  const polygon = hullOf(cells);
  while (polygon.length > 4) {
    const { index, corner } = polygon
      .map((_, at) => planDrop(polygon, at))
      .reduce((cheapest, drop) => (drop.cost < cheapest.cost ? drop : cheapest));
    polygon[index] = corner;
    polygon.splice((index + 1) % polygon.length, 1);
  }
  return [polygon[0], polygon[1], polygon[2], polygon[3]];
}
