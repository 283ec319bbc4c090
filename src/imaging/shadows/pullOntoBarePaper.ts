import type { SkImage } from '@shopify/react-native-skia';

import { disposing } from '../disposing';
import { sizeOf } from '../images';
import { runShader } from '../runShader';
import type { SkiaApi } from '../skia';

/** Misses are small and have a sign, so an image holds them magnified, around mid-grey. */
const MAGNIFIED = 4;

/** Alpha is how much of the cell is bare paper, so that averaging the image weighs by it. */
const MEASURE_MISS = `
uniform shader light;
uniform shader paper;
uniform shader detailed;

// Shares of the light.
const float SURELY_INK = 0.92;
const float SURELY_BARE = 0.99;
// In deep shade, noise is a large share of the light, and must not be taken for ink.
const float NOISE = 8.0 / 255;

float4 miss(float2 at) {
  float3 expected = light.eval(at).rgb;
  float3 seen = detailed.eval(at).rgb;
  float bare = smoothstep(SURELY_INK, SURELY_BARE, (luma(seen) + NOISE) / max(luma(expected), NOISE));
  return bare * float4(saturate(0.5 + ${MAGNIFIED} * (seen - expected)), 1);
}

half4 main(float2 at) {
  return half4((miss(at - 0.25) + miss(at + 0.25)) / 2) * paper.eval(at).a;
}`;

/** Each pixel of the result covers four cells each way, and averages eight. */
const AVERAGE_MISS = `
uniform shader misses;

// With fewer bare cells nearby than this, the correction fades out.
const float FEW_CELLS = 2.5;

half4 main(float2 at) {
  float4 sum = FEW_CELLS * float4(0.5, 0.5, 0.5, 1);
  for (int y = -4; y < 4; y++) {
    for (int x = -4; x < 4; x++) sum += misses.eval(at + (float2(x, y) + 0.5) / 4);
  }
  return half4(sum / sum.a);
}`;

const CORRECT_MISS = `
uniform shader light;
uniform shader misses;

// A distance in cells, then falls in the light over that distance, as shares of it.
const float LEAN = 0.42;
const float SOFT_EDGE = 0.01;
const float HARD_EDGE = 0.08;

float3 dimmerSide(float2 at, float2 way) {
  return min(light.eval(at - way).rgb, light.eval(at + way).rgb);
}

half4 main(float2 at) {
  // A hard edge is finer than a cell. Too much light there draws a dark line, whereas too little
  // only whitens paper, so the estimate leans to the dim side.
  float3 here = light.eval(at).rgb;
  float3 dim = min(dimmerSide(at, float2(LEAN, 0)), dimmerSide(at, float2(0, LEAN)));
  float hardness = smoothstep(SOFT_EDGE, HARD_EDGE, luma(here - dim) / max(luma(here), 0.01));

  float3 miss = (misses.eval(at).rgb - 0.5) / ${MAGNIFIED};
  return half4(saturate(mix(here, dim, hardness) + miss), 1);
}`;

/** Wiping the text picked the brightest pixels, which noise and sharpening put above the paper. */
export function pullOntoBarePaper(
  skia: SkiaApi,
  light: SkImage,
  paper: SkImage,
  detailed: SkImage,
): SkImage {
  return disposing((own) => {
    const size = sizeOf(light);
    const misses = own(
      runShader(skia, { sksl: MEASURE_MISS, size, images: [light, paper, detailed] }),
    );
    const quarter = { width: size.width / 4, height: size.height / 4 };
    const averaged = own(runShader(skia, { sksl: AVERAGE_MISS, size: quarter, images: [misses] }));
    return runShader(skia, { sksl: CORRECT_MISS, size, images: [light, averaged] });
  });
}
