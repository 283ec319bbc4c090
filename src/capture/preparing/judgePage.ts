import type { SkImage } from '@shopify/react-native-skia';

import { readGrey } from '@/imaging/readGrey';
import { rectangle } from '@/rules/geometry/corners';

import { compareInk } from '../ink/compareInk';
import { mapInk, UNKNOWN, upsideDown, type InkMap } from '../ink/inkMap';
import { sharpness } from '../sharpness';

/** The long side at which blur is judged. Body text is about to run together at a blur of 1 pixel. */
export const BLUR_LONG_SIDE = 640;
const LEAST_SHARPNESS = 0.42;

/** A sliver of desk along the border is not print. */
const BORDER = 0.05;
const INSIDE = rectangle(BORDER, BORDER, 1 - BORDER, 1 - BORDER);

/** In thousandths of the paper's brightness: anything fainter is grain. */
const FAINTEST_INK = 20;
/** In cells: more than the corner of a shadow leaves, and fewer than a line of print. */
const MOST_SPECKS = 20;

/** Auto-capture's map of the print, made from a cropped page at thumbnail size. */
export function inkOf(thumbnail: SkImage): InkMap {
  return mapInk(readGrey(thumbnail), INSIDE);
}

export function isBlank(ink: InkMap): boolean {
  const paper = ink.filter((cell) => cell !== UNKNOWN);
  const isMostlyPaper = paper.length > ink.length / 2;
  const specks = paper.filter((cell) => Math.abs(cell) > FAINTEST_INK);
  return isMostlyPaper && specks.length <= MOST_SPECKS;
}

export function isBlurred(page: SkImage): boolean {
  const measured = sharpness(readGrey(page), INSIDE);
  // Faint pencil has no edge strong enough to measure, and gives 0.
  return measured > 0 && measured < LEAST_SHARPNESS;
}

/** Stricter than auto-capture, since the flag invites the user to delete a page. */
export function showSamePage(one: InkMap, other: InkMap): boolean {
  return [one, upsideDown(one)].some((ink) => compareInk(ink, other) === 'same');
}
