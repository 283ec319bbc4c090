import type { SkColor, SkImage } from '@shopify/react-native-skia';

import { FULL_FRAME, shrinkToFit, type Corners, type Size } from '@/model/geometry';
import type { PageRecipe } from '@/model/page';
import { areaOf, inPixels, isConvex, startingAt } from '@/rules/geometry/corners';
import { isInFrame } from '@/rules/geometry/points';

import { disposing } from './disposing';
import { BYTES_PER_PIXEL, readRgba, sizeOf } from './images';
import { MipmapMode, type SkiaApi } from './skia';
import { truePageSize } from './truePageSize';
import { warpImage } from './warpImage';

/** Which corner comes to the top left when the page is turned clockwise. */
const FIRST_CORNER = { 0: 0, 90: 3, 180: 2, 270: 1 };

const PAPER_SAMPLE = { width: 32, height: 32 };

/** The page's median colour. */
function paperColour(skia: SkiaApi, photo: SkImage, corners: Corners): SkColor {
  const sample = { corners, size: PAPER_SAMPLE };
  const rgba = disposing((own) => readRgba(own(warpImage(skia, photo, sample))));
  const [red, green, blue] = [0, 1, 2].map((channel) => {
    const values = rgba.filter((_, index) => index % BYTES_PER_PIXEL === channel).sort();
    return values[values.length / 2];
  });
  return skia.Color(`rgb(${red}, ${green}, ${blue})`);
}

/**
 * A warp skips pixels, and so breaks up fine print, once it shrinks by more than half. For so small
 * a page, this is the size that the photo is first averaged down to.
 */
function reducedSize(photo: Size, corners: Corners, page: Size): Size | null {
  const shrinkage = Math.sqrt(areaOf(inPixels(corners, photo)) / (page.width * page.height));
  const divisor = 2 ** Math.floor(Math.log2(shrinkage));
  return divisor > 1 ? shrinkToFit(photo, Math.max(photo.width, photo.height) / divisor) : null;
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

  return disposing((own) => {
    const reduced = reducedSize(sizeOf(photo), corners, size);
    const whole = { corners: FULL_FRAME, mipmaps: MipmapMode.Nearest };
    const source = reduced ? own(warpImage(skia, photo, { ...whole, size: reduced })) : photo;
    return warpImage(skia, source, { corners: turned, size, beyond });
  });
}
