import type { Corners, Point } from '@/model/geometry';
import { clampToPhoto } from '@/rules/geometry/points';

/** How near a corner may come to a side that it is not on, as a share of the photo. */
const LEAST_CLEARANCE = 0.02;

// These run on the UI thread while a handle is dragged.

/** How far `point` lies on the inner side of the line from `start` to `end`. */
function clearance(start: Point, end: Point, point: Point): number {
  'worklet';
  const across = end.x - start.x;
  const down = end.y - start.y;
  return (across * (point.y - start.y) - down * (point.x - start.x)) / Math.hypot(across, down);
}

function enclosesPage(corners: Corners): boolean {
  'worklet';
  return corners.every((start, index) => {
    const [end, ...others] = [1, 2, 3].map((step) => corners[(index + step) % corners.length]);
    return others.every((other) => clearance(start, end, other) >= LEAST_CLEARANCE);
  });
}

/** Moves one corner, unless that would make the sides cross, fold inwards or close up. */
export function moveCorner(corners: Corners, index: number, to: Point): Corners {
  'worklet';
  const moved: Corners = [corners[0], corners[1], corners[2], corners[3]];
  moved[index] = clampToPhoto(to);
  return enclosesPage(moved) ? moved : corners;
}
