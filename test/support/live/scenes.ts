import type { LiveFrame } from '@/capture/live/LiveFrame';
import type { GreyImage } from '@/imaging/GreyImage';
import { FULL_FRAME, type Box, type Corners, type Point } from '@/model/geometry';
import { mapCorners } from '@/rules/geometry/corners';
import { homographyOnto, invert, project } from '@/rules/geometry/perspective';
import { clamp } from '@/rules/numbers';

import { liveFrameFromRgba } from '../../../dev/shared/liveFrame';
import { seededRandom } from '../seededRandom';
import { SHEET, type Rgb, type Sheet } from './sheets';

const { abs, floor, hypot, max } = Math;

const FRAME = { width: 240, height: 320 };
const NOISE = 5;

/** A page over this part of the frame, seen from a little in front of it. */
export function lyingOn({ x, y, w, h }: Box): Corners {
  return mapCorners(FULL_FRAME, (corner) => ({
    x: x + w * (0.5 + (corner.x - 0.5) * (0.94 + 0.06 * corner.y)),
    y: y + h * corner.y + 0.01 * corner.x,
  }));
}

export const ON_DESK = lyingOn({ x: 0.13, y: 0.1, w: 0.74, h: 0.78 });

export interface Scene {
  sheet: Sheet;
  corners?: Corners;
  desk?: Rgb;
  /** Comes in from the right. Its reach and width are shares of the page. */
  hand?: { skin: Rgb; reach: number; width: number };
  /** Where the slanting edge of a shadow crosses the frame, from 0 to 1. */
  shadow?: number;
  /** Multiplies red, green and blue. */
  light?: Rgb;
  /** In pixels of the shrunken frame. */
  blur?: { across: number; down: number };
}

function isWithin({ x, y }: Point, box: Box): boolean {
  return x >= box.x && x < box.x + box.w && y >= box.y && y < box.y + box.h;
}

/** The mean over two spots a side, wherever between spots they begin. */
function inkAt({ ink }: Sheet, point: Point): number {
  const { width, height } = SHEET;
  const x = point.x * (width - 2);
  const y = point.y * (height - 2);
  const row = (at: number) => ink[at] * (1 - (x % 1)) + ink[at + 1] + ink[at + 2] * (x % 1);
  const top = floor(y) * width + floor(x);
  return (row(top) * (1 - (y % 1)) + row(top + width) + row(top + 2 * width) * (y % 1)) / 4;
}

/** What lies at a point that is given from 0 to 1 on the page. */
function surfaceAt({ sheet, hand, desk = [70, 75, 80] }: Scene, point: Point) {
  if (hand && point.x > 1 - hand.reach) {
    const radius = hand.width / 2;
    const beyondKnuckle = max(0, 1 - hand.reach + radius - point.x);
    if (hypot(beyondKnuckle, abs(point.y - 0.6)) < radius) return { colour: hand.skin, ink: 0 };
  }
  if (!isWithin(point, { x: 0, y: 0, w: 1, h: 1 })) return { colour: desk, ink: 0 };
  const { picture, paper } = sheet;
  const colour = picture && isWithin(point, picture.box) ? picture.colour : paper;
  return { colour, ink: inkAt(sheet, point) };
}

function smeared(image: GreyImage, length: number, stride: number): GreyImage {
  const pixels = image.pixels.map((value, at) => {
    let sum = 0;
    for (let step = 0; step < length; step++) {
      sum += image.pixels[at + (step - (length >> 1)) * stride] ?? value;
    }
    return sum / length;
  });
  return { ...image, pixels };
}

/** The frame that a camera would hand over. The seed is that of its noise. */
export function frameOf(scene: Scene, seed = 0): LiveFrame {
  const { corners = ON_DESK, light = [1, 1, 1], shadow = Infinity, blur } = scene;
  const toPage = invert(homographyOnto(corners));
  const random = seededRandom(seed);
  const rgba = new Uint8ClampedArray(FRAME.width * FRAME.height * 4);

  for (let at = 0; at < FRAME.width * FRAME.height; at++) {
    const x = ((at % FRAME.width) + 0.5) / FRAME.width;
    const y = (floor(at / FRAME.width) + 0.5) / FRAME.height;
    const { colour, ink } = surfaceAt(scene, project(toPage, { x, y }));
    const shade = 1 - 0.45 * clamp(((x + y) / 2 - shadow) * 60, 0, 1);
    const noise = (random() - 0.5) * NOISE;
    for (let channel = 0; channel < 3; channel++) {
      rgba[4 * at + channel] = colour[channel] * light[channel] * shade * (1 - ink) + noise;
    }
  }

  const frame = liveFrameFromRgba(rgba, FRAME);
  if (!blur) return frame;
  return { ...frame, grey: smeared(smeared(frame.grey, blur.across, 1), blur.down, FRAME.width) };
}
