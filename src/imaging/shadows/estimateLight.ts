import type { SkImage } from '@shopify/react-native-skia';

import type { Colour } from '../colour';
import { disposing } from '../disposing';
import { sizeOf } from '../images';
import { runShader } from '../runShader';
import type { SkiaApi } from '../skia';
import { dropFaintDetail } from './dropFaintDetail';
import { fillGaps } from './fillGaps';
import { pullOntoBarePaper } from './pullOntoBarePaper';

const DETAIL_LEVELS = 5;

/**
 * How bare paper would look in each cell. `paper` is the page's ground, transparent where there is
 * artwork. The caller disposes of the image.
 */
export function estimateLight(skia: SkiaApi, paper: SkImage, detailed: SkImage): SkImage {
  return disposing((own) => {
    const rough = own(fillGaps(skia, paper));
    const close = own(pullOntoBarePaper(skia, rough, paper, detailed));
    return dropFaintDetail(skia, close, DETAIL_LEVELS);
  });
}

const IN_ONE_HUE = `
uniform shader light;
uniform float3 hue;

half4 main(float2 at) {
  return half4(saturate(hue * luma(light.eval(at).rgb) / luma(hue)), 1);
}`;

/**
 * A card's changes of hue are print, so only its brightness is to be evened out. The caller
 * disposes of the image.
 */
export function inOneHue(skia: SkiaApi, light: SkImage, hue: Colour): SkImage {
  return runShader(skia, { sksl: IN_ONE_HUE, size: sizeOf(light), images: [light], uniforms: hue });
}
