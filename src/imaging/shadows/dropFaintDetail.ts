import type { SkImage } from '@shopify/react-native-skia';

import { disposing } from '../disposing';
import { sizeOf } from '../images';
import { halfSizeOf } from '../morphology';
import { runShader } from '../runShader';
import type { SkiaApi } from '../skia';

const HALVE_SOFTLY = `
uniform shader image;

half4 main(float2 at) {
  const float2 FALLING = float2(0.375, 0.375);
  const float2 RISING = float2(0.375, -0.375);
  float4 sum = image.eval(at - FALLING) + image.eval(at + FALLING);
  return half4((sum + image.eval(at - RISING) + image.eval(at + RISING)) / 4);
}`;

function halveSoftly(skia: SkiaApi, image: SkImage): SkImage {
  return runShader(skia, { sksl: HALVE_SOFTLY, size: halfSizeOf(image), images: [image] });
}

const KEEP_STRONG_DETAIL = `
uniform shader light;
uniform shader coarse;

// Shares of the brightness.
const float FAINT = 0.015;
const float STRONG = 0.045;
// How much a slope in the broad light counts as detail. Without it, a shadow leaves a faint ghost.
const float SLOPE_WEIGHT = 0.2;
// The page is divided by the result.
const float DIMMEST = 0.01;

float slope(float2 at, float2 way) {
  return luma(coarse.eval(at + way).rgb - coarse.eval(at - way).rgb);
}

half4 main(float2 at) {
  float3 fine = light.eval(at).rgb;
  float3 broad = coarse.eval(at).rgb;
  float steepness = length(float2(slope(at, float2(2, 0)), slope(at, float2(0, 2))));
  float detail = (abs(luma(fine - broad)) + SLOPE_WEIGHT * steepness) / max(luma(broad), DIMMEST);
  return half4(max(mix(broad, fine, smoothstep(FAINT, STRONG, detail)), DIMMEST), 1);
}`;

/** Light is smooth except at a shadow's edge. Fainter detail is the page's own, such as a watermark. */
export function dropFaintDetail(skia: SkiaApi, light: SkImage, levels: number): SkImage {
  return disposing((own) => {
    const half = own(halveSoftly(skia, light));
    const coarse = levels > 1 ? own(dropFaintDetail(skia, half, levels - 1)) : half;
    return runShader(skia, {
      sksl: KEEP_STRONG_DETAIL,
      size: sizeOf(light),
      images: [light, coarse],
    });
  });
}
