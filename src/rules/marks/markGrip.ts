import type { Box, Point } from '@/model/geometry';

import { keepOnPage, resizeBox } from './marks';
import { contains, grow } from '../geometry/boxes';
import { toPage, toStage, type Frame } from '../geometry/pageView';

/** By what a finger holds the selected mark. */
export type Grip = 'body' | 'handle';

// All in points on the screen.
export const REACH = 16;
const HANDLE_REACH = 24;
const OUTLINE_GAP = 8;

/** The dashed outline around a selected mark, on the stage. */
export function outlineOf(bounds: Box, frame: Frame): Frame {
  'worklet';
  return toStage(frame, grow(bounds, OUTLINE_GAP, frame));
}

export function handleOf({ x, y, width, height }: Frame): Point {
  'worklet';
  return { x: x + width, y: y + height };
}

/** The mark itself comes before its handle, so that a small one can still be moved. */
export function gripAt(touch: Point, bounds: Box, frame: Frame): Grip | null {
  'worklet';
  const point = toPage(frame, touch);
  if (contains(bounds, point)) return 'body';
  const handle = handleOf(outlineOf(bounds, frame));
  if (Math.hypot(touch.x - handle.x, touch.y - handle.y) <= HANDLE_REACH) return 'handle';
  return contains(grow(bounds, REACH, frame), point) ? 'body' : null;
}

/** Where a mark goes when the finger that holds it moves by so many points. */
export function dragBox(box: Box, grip: Grip, by: Point, frame: Frame): Box {
  'worklet';
  if (grip === 'body') {
    return keepOnPage({ ...box, x: box.x + by.x / frame.width, y: box.y + by.y / frame.height });
  }
  const { width, height } = toStage(frame, box);
  const alongDiagonal = (by.x * width + by.y * height) / (width ** 2 + height ** 2);
  return resizeBox(box, 1 + alongDiagonal, 'corner');
}
