import type { Box, Point } from '@/model/geometry';

import { boxAround, overlap } from '../geometry/boxes';

/** A stroke is stored as a flat list: x, y, x, y... */
export function pointsOf(stroke: number[]): Point[] {
  'worklet';
  const points: Point[] = [];
  for (let index = 0; index + 1 < stroke.length; index += 2) {
    points.push({ x: stroke[index], y: stroke[index + 1] });
  }
  return points;
}

/** The box that a drag spans, from where it began to where it ended. */
export function boxBetweenEnds(stroke: number[]): Box {
  'worklet';
  if (stroke.length === 0) return { x: 0, y: 0, w: 0, h: 0 };
  return boxAround(pointsOf([...stroke.slice(0, 2), ...stroke.slice(-2)]));
}

/** Moves and stretches a stroke in the way that takes one box to the other. */
export function refitStroke(stroke: number[], from: Box, to: Box): number[] {
  return pointsOf(stroke).flatMap(({ x, y }) => [
    to.x + ((x - from.x) * to.w) / from.w,
    to.y + ((y - from.y) * to.h) / from.h,
  ]);
}

function segmentCrosses(start: Point, end: Point, box: Box): boolean {
  if (!overlap(boxAround([start, end]), box)) return false;
  // It still misses if all four corners lie on one side of it.
  const sides = [box.x, box.x + box.w].flatMap((x) =>
    [box.y, box.y + box.h].map(
      (y) => (end.x - start.x) * (y - start.y) - (end.y - start.y) * (x - start.x),
    ),
  );
  return Math.min(...sides) <= 0 && Math.max(...sides) >= 0;
}

/** Makes a test of whether the middle of a stroke passes through a box. */
export function crossingTest(stroke: number[]): (box: Box) => boolean {
  const points = pointsOf(stroke);
  const bounds = boxAround(points);
  return (box) =>
    overlap(bounds, box) &&
    points.some((point, index) => segmentCrosses(point, points[index + 1] ?? point, box));
}

/** In points on the pad. It also gives a signature that is one straight line some height. */
const SIGNATURE_PADDING = 8;

export function signatureBounds(strokes: number[][]): Box {
  const { x, y, w, h } = boxAround(strokes.flatMap(pointsOf));
  const padding = SIGNATURE_PADDING;
  return { x: x - padding, y: y - padding, w: w + 2 * padding, h: h + 2 * padding };
}
