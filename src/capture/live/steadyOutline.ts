import type { Corners } from '@/model/geometry';
import { mapCorners, startingAt } from '@/rules/geometry/corners';
import { distance } from '@/rules/geometry/points';
import { clamp } from '@/rules/numbers';

/** The outline outlasts a frame or two in which the page is not found. */
const LINGER_MS = 300;
/** A move of this share of the frame is followed at once. Smaller ones are mostly jitter. */
const REAL_MOVE = 0.015;
const LEAST_PULL = 0.25;

/** How far the corner that moved most has gone, as a share of the frame. */
export function movement(before: Corners, after: Corners): number {
  return Math.max(...after.map((corner, index) => distance(corner, before[index])));
}

/** The detector starts at the top left corner, which on a slanted page can change between frames. */
export function inOrderOf(before: Corners, corners: Corners): Corners {
  const orders = corners.map((_, first) => startingAt(corners, first));
  const moves = orders.map((order) => movement(before, order));
  return orders[moves.indexOf(Math.min(...moves))];
}

/** Turns what the detector finds in each frame into an outline that neither trembles nor lags. */
export function createOutlineSteadier(): (found: Corners | null, time: number) => Corners | null {
  let last: { outline: Corners; time: number } | null = null;

  return (found, time) => {
    const shown = last && time - last.time <= LINGER_MS ? last.outline : null;
    if (!found) return shown;

    const from = shown ?? found;
    const to = inOrderOf(from, found);
    const pull = clamp(movement(from, to) / REAL_MOVE, LEAST_PULL, 1);
    const outline = mapCorners(from, ({ x, y }, index) => ({
      x: x + (to[index].x - x) * pull,
      y: y + (to[index].y - y) * pull,
    }));
    last = { outline, time };
    return outline;
  };
}
