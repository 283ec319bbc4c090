import type { Corners, Point, Size } from '@/model/geometry';

import { cross, subtract } from './points';

export function rectangle(left: number, top: number, right: number, bottom: number): Corners {
  return [
    { x: left, y: top },
    { x: right, y: top },
    { x: right, y: bottom },
    { x: left, y: bottom },
  ];
}

export function mapCorners(
  [first, second, third, fourth]: Corners,
  move: (corner: Point, index: number) => Point,
): Corners {
  return [move(first, 0), move(second, 1), move(third, 2), move(fourth, 3)];
}

export function inPixels(corners: Corners, { width, height }: Size): Corners {
  return mapCorners(corners, ({ x, y }) => ({ x: x * width, y: y * height }));
}

/** The same corners in the same order, beginning with the one at `first`. */
export function startingAt(corners: Corners, first: number): Corners {
  return mapCorners(corners, (_, index) => corners[(first + index) % corners.length]);
}

/** Whether the outline turns clockwise at every corner, so that no sides cross or fold in. */
export function isConvex(corners: Corners): boolean {
  return corners.every((_, index) => {
    const [before, corner, after] = startingAt(corners, index);
    return cross(subtract(corner, before), subtract(after, corner)) > 0;
  });
}

export function areaOf([topLeft, topRight, bottomRight, bottomLeft]: Corners): number {
  return cross(subtract(bottomRight, topLeft), subtract(bottomLeft, topRight)) / 2;
}

export function sameCorners(first: Corners, second: Corners): boolean {
  return first.every(({ x, y }, index) => x === second[index].x && y === second[index].y);
}
