import type { Box, Point, Size } from '@/model/geometry';

export const WHOLE_PAGE: Box = { x: 0, y: 0, w: 1, h: 1 };

export function boxAround(points: Point[]): Box {
  'worklet';
  const xs = points.map(({ x }) => x);
  const ys = points.map(({ y }) => y);
  const x = Math.min(...xs);
  const y = Math.min(...ys);
  return { x, y, w: Math.max(...xs) - x, h: Math.max(...ys) - y };
}

export function unionOf(boxes: Box[]): Box {
  return boxAround(boxes.flatMap((box) => [box, { x: box.x + box.w, y: box.y + box.h }]));
}

export function centreOf({ x, y, w, h }: Box): Point {
  'worklet';
  return { x: x + w / 2, y: y + h / 2 };
}

/** Adds the same number of pixels on every side. A negative number takes them away. */
export function grow(box: Box, pixels: number, page: Size): Box {
  'worklet';
  const dx = pixels / page.width;
  const dy = pixels / page.height;
  return { x: box.x - dx, y: box.y - dy, w: box.w + 2 * dx, h: box.h + 2 * dy };
}

/** In pixels. For a word it is about the height of its letters, whichever way the text runs. */
export function shortSide(box: Box, page: Size): number {
  return Math.min(box.w * page.width, box.h * page.height);
}

export function contains(box: Box, { x, y }: Point): boolean {
  'worklet';
  return x >= box.x && x <= box.x + box.w && y >= box.y && y <= box.y + box.h;
}

export function overlap(a: Box, b: Box): boolean {
  return a.x < b.x + b.w && b.x < a.x + a.w && a.y < b.y + b.h && b.y < a.y + a.h;
}

/** In pixels, across or down, whichever is larger. */
export function gapBetween(a: Box, b: Box, page: Size): number {
  const both = unionOf([a, b]);
  return Math.max((both.w - a.w - b.w) * page.width, (both.h - a.h - b.h) * page.height);
}
