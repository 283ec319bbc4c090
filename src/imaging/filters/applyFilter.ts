import type { SkImage } from '@shopify/react-native-skia';

import type { Filter } from '@/model/page';

import { sizeOf } from '../images';
import { runShader } from '../runShader';
import type { EvenPage } from '../shadows/removeShadows';
import type { SkiaApi } from '../skia';

const TONES: Record<Filter, string> = {
  original: 'colour / 0.97',
  enhanced: 'smoothstep(0.15, 0.97, colour)',
  bw: 'half3(step(0.75, dot(colour, half3(0.3, 0.59, 0.11))))',
};

/** The finished page, which the caller disposes of. */
export function applyFilter(skia: SkiaApi, page: EvenPage, filter: Filter): SkImage {
  const sksl = `
    uniform shader page;
    half4 main(float2 at) {
      half3 colour = page.eval(at).rgb;
      return half4(saturate(${TONES[filter]}), 1);
    }`;
  return runShader(skia, { sksl, size: sizeOf(page.image), images: [page.image] });
}
