import { areaOf, isInFrame } from '@/imaging/perspective';
import { FULL_FRAME, type Corners } from '@/model/geometry';

import { paperColour } from './frameColour';
import { handCoversPage } from './hands';
import type { LiveFrame } from './LiveFrame';
import { sharpness } from './sharpness';

export type Obstacle = 'tooDark' | 'noPage' | 'hand' | 'tooFar' | 'cutOff' | 'blurred';

/** Out of 255. The camera brightens what it can, so paper this dark is beyond its help. */
const DARKEST_PAPER = 45;
/** Shares of the frame's area. A bank card, as close as a lens can focus, takes about a fifth. */
const SMALLEST_PAGE = 0.1;
const FILLS_FRAME = 0.85;
/** A corner this near the frame's border is where the page ran off it. */
const FRAME_BORDER = 0.003;
const LEAST_SHARPNESS = 0.45;

export function fillsFrame(corners: Corners): boolean {
  return areaOf(corners) >= FILLS_FRAME;
}

function isCutOff(corners: Corners): boolean {
  return !fillsFrame(corners) && !corners.every((corner) => isInFrame(corner, FRAME_BORDER));
}

/** What would spoil a photo taken now, judged by this frame alone. */
export function findObstacle(frame: LiveFrame, corners: Corners | null): Obstacle | null {
  const isDark = (area: Corners) => paperColour(frame, area).brightness < DARKEST_PAPER;
  if (isDark(FULL_FRAME) && (!corners || isDark(corners))) return 'tooDark';
  if (!corners) return 'noPage';
  if (handCoversPage(frame, corners)) return 'hand';
  if (isCutOff(corners)) return 'cutOff';
  if (areaOf(corners) < SMALLEST_PAGE) return 'tooFar';
  if (sharpness(frame.grey, corners) < LEAST_SHARPNESS) return 'blurred';
  return null;
}
