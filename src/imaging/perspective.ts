import type { Corners, Point, Size } from '@/model/geometry';

/** A 3 by 3 matrix, row after row, as Skia takes it. */
export type Homography = number[];

/** Maps the page's own coordinates, from 0 to 1 across and down, to where `corners` put it. */
export function homographyOnto([topLeft, topRight, bottomRight, bottomLeft]: Corners): Homography {
  const right = subtract(topRight, bottomRight);
  const bottom = subtract(bottomLeft, bottomRight);
  // How far the shape is from a parallelogram, which needs no perspective.
  const taper = subtract(subtract(topLeft, topRight), bottom);
  const depthAcross = cross(taper, bottom) / cross(right, bottom);
  const depthDown = cross(right, taper) / cross(right, bottom);

  const row = (axis: 'x' | 'y') => [
    topRight[axis] * (1 + depthAcross) - topLeft[axis],
    bottomLeft[axis] * (1 + depthDown) - topLeft[axis],
    topLeft[axis],
  ];
  return [...row('x'), ...row('y'), depthAcross, depthDown, 1];
}

export function project(matrix: Homography, { x, y }: Point): Point {
  const depth = matrix[6] * x + matrix[7] * y + matrix[8];
  return {
    x: (matrix[0] * x + matrix[1] * y + matrix[2]) / depth,
    y: (matrix[3] * x + matrix[4] * y + matrix[5]) / depth,
  };
}

export function invert([a, b, c, d, e, f, g, h, i]: Homography): Homography {
  const adjugate = [
    [e * i - f * h, c * h - b * i, b * f - c * e],
    [f * g - d * i, a * i - c * g, c * d - a * f],
    [d * h - e * g, b * g - a * h, a * e - b * d],
  ];
  const determinant = a * adjugate[0][0] + b * adjugate[1][0] + c * adjugate[2][0];
  return adjugate.flat().map((value) => value / determinant);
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

/** Whether a point, given from 0 to 1, is on the picture and at least `margin` from its border. */
export function isInFrame({ x, y }: Point, margin = 0): boolean {
  return Math.min(x, y, 1 - x, 1 - y) >= margin;
}

export function distance(from: Point, to: Point): number {
  return Math.hypot(to.x - from.x, to.y - from.y);
}

export function subtract(point: Point, origin: Point): Point {
  return { x: point.x - origin.x, y: point.y - origin.y };
}

/** Positive when `second` points clockwise of `first` on the screen. */
export function cross(first: Point, second: Point): number {
  return first.x * second.y - first.y * second.x;
}
