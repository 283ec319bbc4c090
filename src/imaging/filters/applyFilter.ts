import type { SkImage } from '@shopify/react-native-skia';

import { shrinkToFit, type Size } from '@/model/geometry';
import type { Filter } from '@/model/page';

import { luma, LUMA_WEIGHTS } from '../colour';
import { disposing, type Own } from '../disposing';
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

/** What every filter's shader starts from. */
const INPUTS = `
uniform shader page;
uniform shader blurred;
uniform shader guide;
uniform float3 paperColour;
uniform float paperLuma;
uniform float3 levelWeights;

// Brightness, from 0 for black to 1 for bare paper.
float level(half4 pixel) { return dot(pixel.rgb, levelWeights); }
`;

/** The finished page, released by `own` or with `page`. B&W may enlarge it, up to `longSide`. */
export function applyFilter(
  skia: SkiaApi,
  page: EvenPage,
  filter: Filter,
  longSide: number,
  own: Own,
): SkImage {
  const size = sizeOf(page.image);
  switch (filter) {
    case 'original':
      return page.image;
    case 'enhanced':
      return own(runFilter(skia, page, ENHANCED, size));
    case 'bw': {
      const enlarged = shrinkToFit(scale(size, ONE_BIT_ENLARGEMENT), longSide);
      return own(runFilter(skia, page, BLACK_AND_WHITE, enlarged));
    }
  }
}

function scale({ width, height }: Size, factor: number): Size {
  return { width: Math.ceil(width * factor), height: Math.ceil(height * factor) };
}

function runFilter(skia: SkiaApi, page: EvenPage, sksl: string, size: Size): SkImage {
  return disposing((own) => {
    const blurred = own(resizeImage(skia, page.image, scale(sizeOf(page.image), BLUR_SCALE)));
    const images = [page.image, blurred, own(makeGuide(skia, page))];
    const paperLuma = luma(page.paperColour);
    const levelWeights = LUMA_WEIGHTS.map((weight) => weight / paperLuma);
    const uniforms = [...page.paperColour, paperLuma, ...levelWeights];
    return runShader(skia, { sksl: INPUTS + sksl, size, images, uniforms });
  });
}
