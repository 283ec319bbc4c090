import type { GreyImage } from '@/imaging/GreyImage';
import type { Corners, Point } from '@/model/geometry';
import { homographyOnto, project } from '@/rules/geometry/perspective';

import { NEUTRAL, type LiveFrame } from './LiveFrame';

/** The two ratios stay the same when a surface is darker, or in shadow. */
export interface Colour {
  brightness: number;
  redOverGreen: number;
  greenOverBlue: number;
}

const SPOT_LINES = [0.1, 0.26, 0.42, 0.58, 0.74, 0.9];
const SPOTS = SPOT_LINES.flatMap((y) => SPOT_LINES.map((x) => ({ x, y })));
/** What has less than this share of the page's light is print or deep shadow. */
const SHADED_PAPER = 0.6;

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

/** The colours of spots all over an area, brightest first. */
function coloursWithin(frame: LiveFrame, corners: Corners): Colour[] {
  const toFrame = homographyOnto(corners);
  const colours = SPOTS.map((spot) => colourAt(frame, project(toFrame, spot)));
  return colours.sort((one, other) => other.brightness - one.brightness);
}

function firstQuartile(colours: Colour[]): Colour {
  return colours[Math.floor(colours.length / 4)];
}

/** How bright the light parts of an area are, short of any glare. */
export function lightWithin(frame: LiveFrame, corners: Corners): number {
  return firstQuartile(coloursWithin(frame, corners)).brightness;
}

/** Paper is lighter than its print, and less warm than a pale hand that lies on it. */
export function paperColour(frame: LiveFrame, corners: Corners): Colour {
  const colours = coloursWithin(frame, corners);
  const least = SHADED_PAPER * firstQuartile(colours).brightness;
  const light = colours.filter(({ brightness }) => brightness >= least);
  const warmth = (colour: Colour) => colour.redOverGreen * colour.greenOverBlue;
  return firstQuartile(light.sort((one, other) => warmth(one) - warmth(other)));
}
