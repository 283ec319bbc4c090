import type { SkImage } from '@shopify/react-native-skia';

import { luma, type Colour } from '../colour';
import { disposing } from '../disposing';
import { sizeOf } from '../images';
import { runShader } from '../runShader';
import type { SkiaApi } from '../skia';
import { drawInkCurves, HIGHEST_LEVEL } from './inkCurves';
import type { Tone } from './measureTone';

/** How much of bare paper's grain is kept. */
const GRAIN_KEPT = 0.8;

const RELIGHT = `
uniform shader page;
uniform shader light;
uniform shader inkCurves;
uniform float2 curvesScale;
uniform float4 paperColour;
uniform float4 grainGain;
uniform float litLuma;

// Bare paper varies by this share of its brightness, over its three channels together.
const float GRAIN = 0.05;
// Tints this weak are noise, which brightening magnifies.
const float SHADED_TINT_NOISE = 0.1;
const float LIT_TINT_NOISE = 0.008;

float4 relightMark(float3 share, float brightness) {
  float level = luma(share);
  float3 tint = share - level;
  float power = dot(tint, tint);
  float noise = mix(SHADED_TINT_NOISE, LIT_TINT_NOISE, min(brightness / litLuma, 1));
  return inkCurves.eval(float2(level, brightness) * curvesScale) +
    float4(tint * paperColour.rgb * (power / (noise * noise + power)), 0);
}

half4 main(float2 at) {
  float4 bare = light.eval(at);
  float4 mark = page.eval(at) - bare;
  // Green stands for brightness here, because this test runs on every pixel of the page.
  return length(mark) > bare.g * GRAIN
    ? relightMark(mark.rgb / bare.rgb + 1, luma(bare.rgb))
    : mark * grainGain + paperColour;
}`;

interface Lighting {
  light: SkImage;
  tone: Tone;
  paperColour: Colour;
}

/** Divides the full-size page by its light. The caller disposes of the image. */
export function relight(
  skia: SkiaApi,
  page: SkImage,
  { light, tone, paperColour }: Lighting,
): SkImage {
  const size = sizeOf(page);
  const litLuma = luma(tone.litPaper);
  const grainGain = paperColour.map((channel) => (GRAIN_KEPT * channel) / litLuma);
  const uniforms = [
    [size.width / HIGHEST_LEVEL, size.height],
    [...paperColour, 1],
    [...grainGain, 0],
    litLuma,
  ].flat();
  return disposing((own) => {
    const images = [page, light, own(drawInkCurves(skia, tone, paperColour))];
    return runShader(skia, { sksl: RELIGHT, size, images, uniforms });
  });
}
