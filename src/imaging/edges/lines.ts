import type { Corners, Point } from '@/model/geometry';
import { cross, distance, subtract } from '@/rules/geometry/points';

/** One side of an outline that runs clockwise. */
export interface Side {
  from: Point;
  to: Point;
}

export function sidesOf(polygon: Point[]): Side[] {
  return polygon.map((from, index) => ({ from, to: polygon[(index + 1) % polygon.length] }));
}

export function directionOf({ from, to }: Side): Point {
  return subtract(to, from);
}

export function pointAlong({ from, to }: Side, share: number): Point {
  return { x: from.x + (to.x - from.x) * share, y: from.y + (to.y - from.y) * share };
}

/** The unit vector that points away from the page. */
export function outwardOf({ from, to }: Side): Point {
  const length = distance(from, to);
  return { x: (to.y - from.y) / length, y: (from.x - to.x) / length };
}

export function step(point: Point, direction: Point, length: number): Point {
  return { x: point.x + direction.x * length, y: point.y + direction.y * length };
}

/** Where two sides would cross if they went on for ever. */
export function meet(first: Side, second: Side): Point {
  const heading = directionOf(second);
  const gap = subtract(second.from, first.from);
  return pointAlong(first, cross(gap, heading) / cross(directionOf(first), heading));
}

export function cornersOf([first, second, third, fourth]: Side[]): Corners {
  return [meet(fourth, first), meet(first, second), meet(second, third), meet(third, fourth)];
}

/** Moves each side on its own, and returns the corners where they then meet. */
export function moveSides(corners: Corners, move: (side: Side, index: number) => Side): Corners {
  return cornersOf(sidesOf(corners).map(move));
}
