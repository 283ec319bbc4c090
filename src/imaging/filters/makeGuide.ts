import type { SkImage } from '@shopify/react-native-skia';

import { disposing } from '../disposing';
import { sizeOf } from '../images';
import { pool, spread } from '../morphology';
import { runShader } from '../runShader';
import type { EvenPage } from '../shadows/removeShadows';
import { shrinkImage } from '../shrinkImage';
import type { SkiaApi } from '../skia';

/** Small enough to average noise away, large enough to keep the strokes of small print. */
const INK_LONG_SIDE = 1024;

const COMBINE = `
uniform shader darkest;
uniform shader artworkMask;
uniform float3 paperColour;

half4 main(float2 at) {
  float inkDepth = 1 - luma(darkest.eval(at).rgb) / luma(paperColour);
  return half4(saturate(inkDepth), artworkMask.eval(at).rg, 1);
}`;

/**
 * What a filter needs to know of each pixel's surroundings, in one small image that the caller
 * disposes of. Red is the depth of the darkest ink nearby, green is 1 inside a picture, and blue
 * is 1 on a pale tint.
 */
export function makeGuide(skia: SkiaApi, { image, artworkMask, paperColour }: EvenPage): SkImage {
  return disposing((own) => {
    const page = own(shrinkImage(skia, image, INK_LONG_SIDE));
    const quarter = own(pool(skia, own(pool(skia, page, 'darkest')), 'darkest'));
    const eighth = own(pool(skia, quarter, 'darkest'));
    const darkest = own(spread(skia, eighth, 'darkest', 1));
    return runShader(skia, {
      sksl: COMBINE,
      size: sizeOf(quarter),
      images: [darkest, artworkMask],
      uniforms: paperColour,
    });
  });
}
