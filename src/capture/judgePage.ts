import type { SkImage } from '@shopify/react-native-skia';

import type { GreyImage } from '@/imaging/GreyImage';
import { readRgba, sizeOf } from '@/imaging/images';
import { mapCorners } from '@/imaging/perspective';
import { FULL_FRAME } from '@/model/geometry';

import { compareInk } from './live/compareInk';
import { mapInk, UNKNOWN, upsideDown, type InkMap } from './live/inkMap';
import { sharpness } from './live/sharpness';

/** The long side at which blur is judged. Body text is about to run together at a blur of 1 pixel. */
export const BLUR_LONG_SIDE = 640;
const LEAST_SHARPNESS = 0.42;

/** A sliver of desk along the border is not print. */
const BORDER = 0.05;
const INSIDE = mapCorners(FULL_FRAME, ({ x, y }) => ({
  x: BORDER + x * (1 - 2 * BORDER),
  y: BORDER + y * (1 - 2 * BORDER),
}));

/** In thousandths of the paper's brightness: anything fainter is grain. */
const FAINTEST_INK = 20;
/** In cells: more than the corner of a shadow leaves, and fewer than a line of print. */
const MOST_SPECKS = 20;

const RGBA = { length: 4, green: 1 };

function greyOf(image: SkImage): GreyImage {
  const rgba = readRgba(image);
  const pixels = new Uint8Array(rgba.length / RGBA.length);
  for (let pixel = 0, byte = RGBA.green; pixel < pixels.length; pixel++, byte += RGBA.length) {
    pixels[pixel] = rgba[byte];
  }
  return { ...sizeOf(image), pixels };
}

/** Auto-capture's map of the print, made from a cropped page at thumbnail size. */
export function inkOf(thumbnail: SkImage): InkMap {
  return mapInk(greyOf(thumbnail), INSIDE);
}

export function isBlank(ink: InkMap): boolean {
  const paper = ink.filter((cell) => cell !== UNKNOWN);
  const isMostlyPaper = paper.length > ink.length / 2;
  const specks = paper.filter((cell) => Math.abs(cell) > FAINTEST_INK);
  return isMostlyPaper && specks.length <= MOST_SPECKS;
}

export function isBlurred(page: SkImage): boolean {
  const measured = sharpness(greyOf(page), INSIDE);
  // Faint pencil has no edge strong enough to measure, and gives 0.
  return measured > 0 && measured < LEAST_SHARPNESS;
}

/** Stricter than auto-capture, since the flag invites the user to delete a page. */
export function showSamePage(one: InkMap, other: InkMap): boolean {
  return [one, upsideDown(one)].some((ink) => compareInk(ink, other) === 'same');
}
