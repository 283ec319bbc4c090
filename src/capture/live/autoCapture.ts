import type { Corners } from '@/model/geometry';

import { findObstacle, type Obstacle } from './findObstacle';
import { inkChange } from './inkChange';
import { mapInk, upsideDown, type InkMap } from './inkMap';
import type { LiveFrame } from './LiveFrame';
import { inOrderOf, movement } from './steadyOutline';

export type Sight = Obstacle | 'moving' | 'ready' | 'captured' | 'samePage' | 'dropped';

export function createAutoCapture() {
  let last: { corners: Corners; ink: InkMap; since: number } | null = null;
  let kept: InkMap | null = null;
  return {
    see(frame: LiveFrame, found: Corners | null, time: number, holdMs: number): Sight {
      const obstacle = findObstacle(frame, found);
      const before = last;
      last = null;
      if (obstacle || !found) return obstacle ?? 'noPage';
      const corners = before ? inOrderOf(before.corners, found) : found;
      const ink = mapInk(frame.grey, corners);
      const still =
        before && movement(before.corners, corners) < 0.02 && inkChange(before.ink, ink) < 0.25;
      last = { corners, ink, since: still ? before.since : time };
      if (time - last.since < holdMs) return 'moving';
      return kept && Math.min(inkChange(kept, ink), inkChange(upsideDown(kept), ink)) < 0.25
        ? 'captured'
        : 'ready';
    },
    noteCaptured() {
      kept = last?.ink ?? null;
    },
    noteDropped() {},
  };
}
