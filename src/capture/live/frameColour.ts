import type { GreyImage } from '@/imaging/GreyImage';
import { homographyOnto, project } from '@/imaging/perspective';
import type { Corners, Point } from '@/model/geometry';

import type { LiveFrame } from './LiveFrame';

/** The two ratios stay the same when a surface is darker, or in shadow. */
export interface Colour {
  brightness: number;
  redOverGreen: number;
  greenOverBlue: number;
}

const NEUTRAL = 128;
const PAPER_SAMPLES = [0.1, 0.26, 0.42, 0.58, 0.74, 0.9];

function valueAt({ pixels, width, height }: GreyImage, { x, y }: Point): number {
  const column = x <= 0 ? 0 : x >= 1 ? width - 1 : Math.floor(x * width);
  const row = y <= 0 ? 0 : y >= 1 ? height - 1 : Math.floor(y * height);
  return pixels[row * width + column];
}

/** A point beyond the frame takes the colour of the frame's border. The factors are Rec. 601's. */
export function colourAt(frame: LiveFrame, point: Point): Colour {
  const brightness = valueAt(frame.grey, point);
  const blueness = valueAt(frame.blueness, point) - NEUTRAL;
  const redness = valueAt(frame.redness, point) - NEUTRAL;
  const red = brightness + 1.402 * redness;
  const green = Math.max(1, brightness - 0.344 * blueness - 0.714 * redness);
  const blue = Math.max(1, brightness + 1.772 * blueness);
  return { brightness, redOverGreen: red / green, greenOverBlue: green / blue };
}

/** The colour of a spot that is brighter than most of the page, but short of any glare. */
export function paperColour(frame: LiveFrame, corners: Corners): Colour {
  const toFrame = homographyOnto(corners);
  const colours = PAPER_SAMPLES.flatMap((y) =>
    PAPER_SAMPLES.map((x) => colourAt(frame, project(toFrame, { x, y }))),
  );
  colours.sort((one, other) => other.brightness - one.brightness);
  return colours[colours.length / 4];
}
