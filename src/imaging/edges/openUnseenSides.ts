import { FULL_FRAME, type Corners, type Point, type Size } from '@/model/geometry';
import { inPixels, mapCorners } from '@/rules/geometry/corners';
import { cross, subtract } from '@/rules/geometry/points';
import { clamp } from '@/rules/numbers';

import { directionOf, meet, moveSides, sidesOf, step, type Side } from './lines';

const QUARTER_TURN = Math.PI / 2;

/** The part of a convex polygon that lies on the page's side of `edge`. */
function clip(polygon: Point[], edge: Side): Point[] {
  const isInside = (point: Point) => cross(directionOf(edge), subtract(point, edge.from)) >= 0;
  return sidesOf(polygon).flatMap((side) => {
    const kept = isInside(side.from) ? [side.from] : [];
    return isInside(side.from) === isInside(side.to) ? kept : [...kept, meet(side, edge)];
  });
}

function angleOf(side: Side): number {
  const { x, y } = directionOf(side);
  return Math.atan2(y, x);
}

/** The same angle, within half a turn of zero. */
function wrapped(angle: number): number {
  return Math.atan2(Math.sin(angle), Math.cos(angle));
}

/**
 * Which way an unseen side runs. Each seen edge suggests the direction that is square to itself.
 * Perspective and curl make them differ, and people line print up with the screen, so the answer
 * is the direction in their range that is nearest to the photo's own axes.
 */
function headingOf(edges: (Side | null)[], index: number): Point {
  const suggested = edges.flatMap((edge, at) =>
    edge ? [angleOf(edge) + (index - at) * QUARTER_TURN] : [],
  );
  const axis = Math.round(suggested[0] / QUARTER_TURN) * QUARTER_TURN;
  const tilts = suggested.map((angle) => wrapped(angle - axis));
  const tilt = clamp(0, Math.min(...tilts), Math.max(...tilts));
  return { x: Math.cos(axis + tilt), y: Math.sin(axis + tilt) };
}

/**
 * Where no edge is seen, the paper runs off the photo. Such a side moves out until it takes in all
 * that the photo shows. It stays square to the page: along the photo's border it would slant the
 * print. At least one side must be seen.
 */
export function openUnseenSides(corners: Corners, isSeen: boolean[], photo: Size): Corners {
  const page = inPixels(corners, photo);
  const edges = sidesOf(page).map((side, index) => (isSeen[index] ? side : null));
  const paper = edges
    .filter((edge) => edge !== null)
    .reduce<Point[]>(clip, inPixels(FULL_FRAME, photo));
  if (paper.length === 0) return corners;

  const opened = moveSides(page, (side, index) => {
    if (isSeen[index]) return side;
    const heading = headingOf(edges, index);
    const outermost = paper.reduce((best, point) =>
      cross(heading, point) < cross(heading, best) ? point : best,
    );
    return { from: outermost, to: step(outermost, heading, 1) };
  });
  return mapCorners(opened, ({ x, y }) => ({ x: x / photo.width, y: y / photo.height }));
}
