import { FULL_FRAME, type Corners } from '@/model/geometry';
import { areaOf } from '@/rules/geometry/corners';
import { isInFrame } from '@/rules/geometry/points';

import { sharpness } from '../sharpness';
import { lightWithin } from './frameColour';
import { handCoversPage } from './hands';
import type { LiveFrame } from './LiveFrame';

export type Obstacle = 'tooDark' | 'noPage' | 'hand' | 'tooFar' | 'blurred';

/** Out of 255. The camera brightens what it can, so a scene this dark is beyond its help. */
const DARKEST = 45;
/** Shares of the frame's area. A bank card, as close as a lens can focus, takes about a fifth. */
const SMALLEST_PAGE = 0.08;
const FILLS_FRAME = 0.85;
/** A corner this near the frame's border is where the page runs off it. */
const FRAME_BORDER = 0.003;
/** A corner may lie this far beyond the frame, since its tip holds no print. */
const BLANK_TIP = 0.02;
const LEAST_SHARPNESS = 0.48;

export function runsOffFrame(corners: Corners): boolean {
  if (areaOf(corners) >= FILLS_FRAME) return false;
  const offFrame = corners.filter((corner) => !isInFrame(corner, FRAME_BORDER));
  return offFrame.length > 1 || offFrame.some((corner) => !isInFrame(corner, -BLANK_TIP));
}

/** What would spoil a photo taken now, judged by this frame alone. */
export function findObstacle(frame: LiveFrame, corners: Corners | null): Obstacle | null {
  // A white page on a black desk is well lit, and so is a black card on a white one.
  const isDark = (area: Corners) => lightWithin(frame, area) < DARKEST;
  if (isDark(FULL_FRAME) && (!corners || isDark(corners))) return 'tooDark';
  if (!corners) return 'noPage';
  if (handCoversPage(frame, corners)) return 'hand';
  if (areaOf(corners) < SMALLEST_PAGE) return 'tooFar';

  const edges = sharpness(frame.grey, corners);
  // With neither a border nor print, it is a bare desk or wall.
  if (edges === 0) return 'noPage';
  return edges < LEAST_SHARPNESS ? 'blurred' : null;
}
