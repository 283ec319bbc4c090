import { clamp } from '@/rules/numbers';
import { PAGE_TILE, space } from '@/theme/sizes';

export const TILE = { width: PAGE_TILE.width, height: PAGE_TILE.height };
/** From one tile's left edge to the next one's. */
export const SLOT_WIDTH = TILE.width + space.sm;
export const STRIP_MARGIN = space.lg;

/** A dragged page scrolls the strip within this distance of either end, faster the nearer it is. */
const SCROLL_ZONE = 64;
const TOP_POINTS_PER_MS = 0.9;

// These run on the UI thread during a drag.

/** The slot under `x`, which is measured from the start of the strip's content. */
export function slotAt(x: number): number {
  'worklet';
  return Math.floor((x - STRIP_MARGIN) / SLOT_WIDTH);
}

/** The same, but never before the first page or after the last. */
export function nearestSlot(x: number, pageCount: number): number {
  'worklet';
  return clamp(slotAt(x), 0, pageCount - 1);
}

/** Where the page at `index` is shown while the one at `from` hovers over `to`. */
export function slotDuringDrag(index: number, from: number, to: number): number {
  'worklet';
  if (index === from) return to;
  if (from < index && index <= to) return index - 1;
  if (to <= index && index < from) return index + 1;
  return index;
}

/** In points a millisecond, and negative towards the start. */
export function edgeScrollSpeed(fingerX: number, stripWidth: number): number {
  'worklet';
  const depth = (distance: number) => clamp(1 - distance / SCROLL_ZONE, 0, 1);
  return TOP_POINTS_PER_MS * (depth(stripWidth - fingerX) - depth(fingerX));
}
