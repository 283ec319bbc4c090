import { FULL_FRAME, type Corners, type Point, type Size } from '@/model/geometry';

import { cross, inPixels, mapCorners, subtract } from '../perspective';
import { directionOf, meet, moveSides, outwardOf, sidesOf, step, type Side } from './lines';

/** The part of a convex polygon that lies on the page's side of `edge`. */
function clip(polygon: Point[], edge: Side): Point[] {
  const isInside = (point: Point) => cross(directionOf(edge), subtract(point, edge.from)) >= 0;
  return sidesOf(polygon).flatMap((side) => {
    const kept = isInside(side.from) ? [side.from] : [];
    return isInside(side.from) === isInside(side.to) ? kept : [...kept, meet(side, edge)];
  });
}

/** Which way an unseen side runs: parallel to the opposite one, or else square to those beside it. */
function headingOf(edges: (Side | null)[], index: number): Point {
  const [next, opposite, previous] = [1, 2, 3].map((ahead) => edges[(index + ahead) % 4]);
  if (opposite) return subtract(opposite.from, opposite.to);
  const outward = (edge: Side | null) => (edge ? outwardOf(edge) : { x: 0, y: 0 });
  return subtract(outward(next), outward(previous));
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
