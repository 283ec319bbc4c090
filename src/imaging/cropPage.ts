import type { SkColor, SkImage } from '@shopify/react-native-skia';

import { shrinkToFit, type Corners } from '@/model/geometry';
import type { PageRecipe } from '@/model/page';

import { disposing } from './disposing';
import { readRgba, sizeOf } from './images';
import { isConvex, isInFrame, startingAt } from './perspective';
import type { SkiaApi } from './skia';
import { truePageSize } from './truePageSize';
import { warpImage } from './warpImage';

/** Which corner comes to the top left when the page is turned clockwise. */
const FIRST_CORNER = { 0: 0, 90: 3, 180: 2, 270: 1 };

const PAPER_SAMPLE = { width: 32, height: 32 };
const CHANNELS = 4;

/** The page's median colour. */
function paperColour(skia: SkiaApi, photo: SkImage, corners: Corners): SkColor {
  const rgba = disposing((own) => readRgba(own(warpImage(skia, photo, corners, PAPER_SAMPLE))));
  const [red, green, blue] = [0, 1, 2].map((channel) => {
    const values = rgba.filter((_, index) => index % CHANNELS === channel).sort();
    return values[values.length / 2];
  });
  return skia.Color(`rgb(${red}, ${green}, ${blue})`);
}

/**
 * The page seen square on, in its true proportions, and no longer than `longSide`. A corner that
 * the photo missed is filled in as blank paper. The caller disposes of the image.
 */
export function cropPage(
  skia: SkiaApi,
  photo: SkImage,
  { corners, rotation }: Pick<PageRecipe, 'corners' | 'rotation'>,
  longSide: number,
): SkImage {
  if (!isConvex(corners)) throw new Error('The corners do not enclose a page.');
  const turned = startingAt(corners, FIRST_CORNER[rotation]);
  const size = shrinkToFit(truePageSize(turned, sizeOf(photo)), longSide);
  const isWhole = corners.every((corner) => isInFrame(corner));
  const beyond = isWhole ? undefined : paperColour(skia, photo, corners);
  return warpImage(skia, photo, turned, size, beyond);
}
