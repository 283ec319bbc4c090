import type { Point, Size } from '@/model/geometry';

/** A page's scale, and how far its centre is from the centre of its frame. */
export type Zoom = { scale: number; x: number; y: number };

export const FITTED: Zoom = { scale: 1, x: 0, y: 0 };
const MAX_SCALE = 6;

/** The largest size in a page's proportions that a frame holds. */
export function fitInside(page: Size, frame: Size): Size {
  const scale = Math.min(frame.width / page.width, frame.height / page.height);
  return { width: page.width * scale, height: page.height * scale };
}

function limit(value: number, least: number, most: number): number {
  'worklet';
  return Math.min(Math.max(value, least), most);
}

/** Magnifies so that what lies under `focus`, a point in the frame, stays under it. */
export function zoomAround(zoom: Zoom, factor: number, focus: Point, frame: Size): Zoom {
  'worklet';
  const scale = limit(zoom.scale * factor, FITTED.scale, MAX_SCALE);
  const growth = scale / zoom.scale;
  const x = focus.x - frame.width / 2;
  const y = focus.y - frame.height / 2;
  return { scale, x: x + (zoom.x - x) * growth, y: y + (zoom.y - y) * growth };
}

/** Lets a page move only as far as it overhangs its frame. */
export function keptInFrame({ scale, x, y }: Zoom, page: Size, frame: Size): Zoom {
  'worklet';
  const sideways = Math.max(0, page.width * scale - frame.width) / 2;
  const upwards = Math.max(0, page.height * scale - frame.height) / 2;
  return { scale, x: limit(x, -sideways, sideways), y: limit(y, -upwards, upwards) };
}
