import type { SkImage } from '@shopify/react-native-skia';

import { FULL_FRAME, type Corners, type Size } from '@/model/geometry';
import { inPixels } from '@/rules/geometry/corners';
import { homographyOnto, invert, project } from '@/rules/geometry/perspective';
import { isInFrame } from '@/rules/geometry/points';

import { disposing } from '../disposing';
import { sizeOf } from '../images';
import { readGrey } from '../readGrey';
import type { SkiaApi } from '../skia';
import { warpImage } from '../warpImage';
import { outwardOf, sidesOf } from './lines';

const SAMPLES_A_SIDE = 64;
/** Samples keep this share of the outline's size away from it, clear of its blurred border. */
const CLEARANCE = 0.05;
/** Light and grain spread a real desk over many tones. Even a plain one has under half in three. */
const FLAT = { tones: 3, share: 0.65 };
/** Something is printed on the ground if this share of it differs by this many tones. */
const PRINT = { share: 0.005, contrast: 12 };
const PAPER_WHITE = 245;
/** A side is level or plumb within this many radians, a quarter of a degree. */
const LEVEL = 0.0044;
const SIGNS_NEEDED = 2;

/** The brightness at points outside the outline. */
function tonesAround(skia: SkiaApi, picture: SkImage, outline: Corners): number[] {
  const side = SAMPLES_A_SIDE;
  // Not averaged, which would smooth a desk's grain and blur print into the ground.
  const grid = { corners: FULL_FRAME, size: { width: side, height: side } };
  const { pixels } = disposing((own) => readGrey(own(warpImage(skia, picture, grid))));
  const toOutline = invert(homographyOnto(outline));
  const tones: number[] = [];
  for (let row = 0; row < side; row++) {
    for (let column = 0; column < side; column++) {
      const point = project(toOutline, { x: (column + 0.5) / side, y: (row + 0.5) / side });
      if (!isInFrame(point, -CLEARANCE)) tones.push(pixels[row * side + column]);
    }
  }
  return tones;
}

function commonestFirst(tones: number[]) {
  const histogram = Array.from({ length: 256 }, (_, tone) => ({ tone, share: 0 }));
  for (const tone of tones) histogram[tone].share += 1 / tones.length;
  return histogram.sort((first, second) => second.share - first.share);
}

function totalShare(tones: { share: number }[]): number {
  return tones.reduce((sum, { share }) => sum + share, 0);
}

function isDeadLevel(outline: Corners, picture: Size): boolean {
  const facings = sidesOf(inPixels(outline, picture)).map(outwardOf);
  return facings.filter(({ x, y }) => Math.min(Math.abs(x), Math.abs(y)) < LEVEL).length >= 2;
}

/**
 * Whether `outline` is only a card, table or picture within a screenshot or scan. What surrounds it
 * must be flatter than any desk. So is a desk that came out pure black or white, hence the signs.
 */
export function isScreenshotOrScan(skia: SkiaApi, picture: SkImage, outline: Corners): boolean {
  const tones = commonestFirst(tonesAround(skia, picture, outline));
  if (totalShare(tones.slice(0, FLAT.tones)) < FLAT.share) return false;

  const ground = tones[0].tone;
  const print = tones.filter(({ tone }) => Math.abs(tone - ground) >= PRINT.contrast);
  const signs = [
    totalShare(print) >= PRINT.share,
    ground >= PAPER_WHITE,
    isDeadLevel(outline, sizeOf(picture)),
  ];
  return signs.filter(Boolean).length >= SIGNS_NEEDED;
}
