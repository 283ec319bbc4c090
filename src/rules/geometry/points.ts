import type { Point } from '@/model/geometry';

import { clamp } from '../numbers';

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

/** Whether a point, given from 0 to 1, is on the picture and at least `margin` from its border. */
export function isInFrame({ x, y }: Point, margin = 0): boolean {
  return Math.min(x, y, 1 - x, 1 - y) >= margin;
}

export function clampToPhoto({ x, y }: Point): Point {
  'worklet';
  return { x: clamp(x, 0, 1), y: clamp(y, 0, 1) };
}
