import type { SkImage } from '@shopify/react-native-skia';

import type { Colour } from '../colour';
import { disposing } from '../disposing';
import { sizeOf } from '../images';
import { halfSizeOf } from '../morphology';
import { runShader } from '../runShader';
import { FilterMode, type SkiaApi } from '../skia';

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

const AVERAGE_KNOWN = `
uniform shader image;

half4 main(float2 at) {
  float2 corner = float2(0.25, -0.25);
  float4 sum = image.eval(at - 0.25) + image.eval(at + 0.25);
  sum += image.eval(at - corner) + image.eval(at + corner);
  return half4(sum / max(sum.a, 1));
}`;

const FILL_FROM_COARSE = `
uniform shader image;
uniform shader coarse;

half4 main(float2 at) {
  half4 known = image.eval(at);
  return known + (1 - known.a) * coarse.eval(at);
}`;

/** Fills what is transparent from ever smaller copies, in which the gaps have closed. */
function fillGaps(skia: SkiaApi, image: SkImage): SkImage {
  return disposing((own) => {
    const size = halfSizeOf(image);
    const half = own(
      runShader(skia, { sksl: AVERAGE_KNOWN, size, images: [image], sampling: FilterMode.Nearest }),
    );
    const coarse = size.width * size.height > 1 ? own(fillGaps(skia, half)) : half;
    return runShader(skia, {
      sksl: FILL_FROM_COARSE,
      size: sizeOf(image),
      images: [image, coarse],
    });
  });
}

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
function pullOntoBarePaper(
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

const DETAIL_LEVELS = 5;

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
function dropFaintDetail(skia: SkiaApi, light: SkImage, levels: number): SkImage {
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
