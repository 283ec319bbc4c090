import type { SkImage } from '@shopify/react-native-skia';

import { luma, type Colour } from '../colour';
import { disposing } from '../disposing';
import { sizeOf } from '../images';
import { runShader } from '../runShader';
import type { SkiaApi } from '../skia';
import { drawInkCurves, HIGHEST_LEVEL } from './inkCurves';
import type { Tone } from './measureTone';

/** How much of bare paper's grain is kept. */
const GRAIN_KEPT = 0.85;

const RELIGHT = `
uniform shader page;
uniform shader light;
uniform shader inkCurves;
uniform float2 curvesScale;
uniform float4 paperColour;
uniform float4 grainGain;
uniform float3 paperHue;
uniform float3 deepening;
uniform float litLuma;

// Bare paper varies by this share of its brightness, over its three channels together.
const float GRAIN = 0.05;
// Tints this weak are noise, which brightening magnifies.
const float SHADED_TINT_NOISE = 0.11;
const float LIT_TINT_NOISE = 0.008;

float4 relightMark(float3 share, float brightness) {
  float level = luma(share);
  float shade = max(1 - brightness / litLuma, 0);
  float3 relit = inkCurves.eval(float2(level, brightness) * curvesScale).rgb +
    (share - level) * paperColour.rgb / max(shade * deepening + 1, 1);

  float3 tint = relit - luma(relit) * paperHue;
  float noise = mix(LIT_TINT_NOISE, SHADED_TINT_NOISE, shade);
  return float4(relit - tint / (dot(tint, tint) / (noise * noise) + 1), 1);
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
  const grainGain = (GRAIN_KEPT * luma(paperColour)) / luma(tone.litPaper);
  const uniforms = [
    [size.width / HIGHEST_LEVEL, size.height],
    [...paperColour, 1],
    [grainGain, grainGain, grainGain, 0],
    paperColour.map((channel) => channel / luma(paperColour)),
    tone.deepening,
    luma(tone.litPaper),
  ].flat();
  return disposing((own) => {
    const images = [page, light, own(drawInkCurves(skia, tone, paperColour))];
    return runShader(skia, { sksl: RELIGHT, size, images, uniforms });
  });
}
