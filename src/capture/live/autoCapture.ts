import type { Corners } from '@/model/geometry';

import { findObstacle, runsOffFrame, type Obstacle } from './findObstacle';
import type { LiveFrame } from './LiveFrame';
import { rememberPage, type PageMemory } from './pageMemory';
import { inOrderOf, movement } from './steadyOutline';
import { compareInk, type Likeness } from '../ink/compareInk';
import { mapInk, type InkMap } from '../ink/inkMap';

/** What has become of the page that was last photographed, if it is seen again. */
type Fate = 'captured' | 'samePage' | 'dropped';

/** What a frame shows. "ready" is a new page that lies still, sharp and uncovered. */
export type Sight = Obstacle | 'cutOff' | 'moving' | 'ready' | Fate;

/** In shares of the frame: the detector's jitter, and the sway of a hand that is held still. */
const JITTER = 0.008;
const SWAY_PER_SECOND = 0.12;
/** An outline that leaps this far between frames may be that of another sheet. */
const LEAP = 0.1;
/** The frame may have cut off no more than a margin. Whoever ignores the hint this long wants it. */
const CUT_OFF_HOLD_MS = 1500;

interface View {
  corners: Corners;
  ink: InkMap;
  time: number;
}

function isWithinSway(before: View, now: View): boolean {
  const sway = (SWAY_PER_SECOND * (now.time - before.time)) / 1000;
  return movement(before.corners, now.corners) <= JITTER + sway;
}

function compareViews(before: View, now: View): Likeness {
  const hasLeapt = movement(before.corners, now.corners) > LEAP;
  return hasLeapt ? 'different' : compareInk(before.ink, now.ink);
}

/** Watches frame after frame for the moment to photograph each page, once. */
export function createAutoCapture() {
  /** The latest frame that nothing spoiled. */
  let latest: View | null = null;
  /** The frame since which the page has lain still. */
  let settled: View | null = null;
  let shot: { page: PageMemory; fate: Fate } | null = null;

  function pageMayHaveTurned(): void {
    if (shot?.fate === 'captured') shot.fate = 'samePage';
  }

  function judge(before: View | null, now: View, holdMs: number): Sight {
    const likeness = before ? compareViews(before, now) : 'different';
    if (!before || likeness === 'different') {
      pageMayHaveTurned();
      settled = now;
      return 'moving';
    }
    const isSteady = isWithinSway(before, now);
    if (!settled || !isSteady || compareViews(settled, now) === 'different') settled = now;

    const identity = shot?.page.recognise(now.ink, settled.time);
    if (shot && identity === 'same') {
      // Print that changes under a steady camera is no drift, but the next page being uncovered.
      if (likeness === 'same' || !isSteady) shot.page.follow(now.ink);
      return shot.fate;
    }

    const stillMs = now.time - settled.time;
    if (runsOffFrame(now.corners) && stillMs < CUT_OFF_HOLD_MS) return 'cutOff';
    return stillMs < holdMs || identity === 'unsure' ? 'moving' : 'ready';
  }

  function see(frame: LiveFrame, found: Corners | null, time: number, holdMs: number): Sight {
    const obstacle = findObstacle(frame, found);
    if (!found || obstacle === 'hand') pageMayHaveTurned();
    if (!found || obstacle) {
      settled = null;
      return obstacle ?? 'noPage';
    }

    const before = latest;
    const corners = before ? inOrderOf(before.corners, found) : found;
    latest = { corners, ink: mapInk(frame.grey, corners), time };
    return judge(before, latest, holdMs);
  }

  return {
    see,

    /** The page in view is being photographed, whether by auto-capture or by a tap. */
    noteCaptured(): void {
      shot = latest && { page: rememberPage(latest.ink), fate: 'captured' };
    },

    /** That photo failed or was taken back. The page is offered again, but not captured unasked. */
    noteDropped(): void {
      if (shot) shot.fate = 'dropped';
    },
  };
}
