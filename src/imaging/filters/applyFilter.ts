import type { SkImage } from '@shopify/react-native-skia';

import { shrinkToFit, type Size } from '@/model/geometry';
import type { Filter } from '@/model/page';

import { disposing } from '../disposing';
import { resizeImage, sizeOf } from '../images';
import { runShader } from '../runShader';
import type { EvenPage } from '../shadows/removeShadows';
import type { SkiaApi } from '../skia';
import { BLACK_AND_WHITE } from './blackAndWhite';
import { ENHANCED } from './enhanced';
import { makeGuide } from './makeGuide';

/** With no greys to smooth its letters, a small page needs more pixels to stay legible. */
const ONE_BIT_ENLARGEMENT = 2;
/** Strokes are sharpened against a copy of this size, which costs far less than a true blur. */
const BLUR_SCALE = 1 / 3;

/** The finished page, which the caller disposes of. B&W may enlarge it, up to `longSide`. */
export function applyFilter(
  skia: SkiaApi,
  page: EvenPage,
  filter: Filter,
  longSide: number,
): SkImage {
  const size = sizeOf(page.image);
  switch (filter) {
    case 'original':
      return resizeImage(skia, page.image, size);
    case 'enhanced':
      return runFilter(skia, page, ENHANCED, size);
    case 'bw':
      return runFilter(
        skia,
        page,
        BLACK_AND_WHITE,
        shrinkToFit(scale(size, ONE_BIT_ENLARGEMENT), longSide),
      );
  }
}

function scale({ width, height }: Size, factor: number): Size {
  return { width: Math.ceil(width * factor), height: Math.ceil(height * factor) };
}

function runFilter(skia: SkiaApi, page: EvenPage, sksl: string, size: Size): SkImage {
  return disposing((own) => {
    const blurred = own(resizeImage(skia, page.image, scale(sizeOf(page.image), BLUR_SCALE)));
    const images = [page.image, blurred, own(makeGuide(skia, page))];
    return runShader(skia, { sksl, size, images, uniforms: page.paperColour });
  });
}
