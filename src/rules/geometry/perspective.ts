import type { Corners, Point } from '@/model/geometry';

import { cross, subtract } from './points';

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
