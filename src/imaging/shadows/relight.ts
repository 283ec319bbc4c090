import type { SkImage } from '@shopify/react-native-skia';

import { luma, type Colour } from '../colour';
import { sizeOf } from '../images';
import { runShader } from '../runShader';
import type { SkiaApi } from '../skia';
import type { Tone } from './measureTone';
import { clamp } from './statistics';

/** Haze lifts a photo's blacks. They are brought back towards this depth, gently beside pictures. */
const BLACK_DEPTH = { ofText: 0.95, withPictures: 0.8 };
const ARTWORK_OF_PICTURES = 0.04;
const MAX_CONTRAST = 1.25;

const RELIGHT = `
uniform shader page;
uniform shader light;
uniform float3 litPaper;
uniform float litLuma;
uniform float3 deepening;
uniform float thinning;
uniform float3 paperColour;
uniform float contrast;
// 1 if the ground's changes of hue are print, and only its brightness is to be evened out.
uniform float keepsHues;

const float DIMMEST = 0.01;
// Bare paper varies by this much, over its three channels together.
const float GRAIN = 0.05;
// The depth of noise in the deepest shade, where brightening magnifies it most.
const float GREY_NOISE = 0.08;
const float COLOUR_NOISE = 0.12;
const float LIT_COLOUR_NOISE = 0.008;
// From this brightness up, a camera's tone curve flattens.
const float HIGHLIGHTS = 0.6;

// Near 0 for what is weaker than the noise, and near 1 for what stands clear of it.
float aboveNoise(float power, float noise) {
  return power / (power + noise * noise + 0.000001);
}

float3 markDepth(float3 pixel, float3 ground, float brightness) {
  float3 bare = max(mix(ground, brightness * litPaper, keepsHues), DIMMEST);
  float shade = saturate(1 - brightness);
  float3 depth = 1 - pixel / bare;
  depth *= contrast / clamp(1 + shade * deepening, 0.5, 1.8);

  float grey = luma(depth);
  float3 tint = depth - grey;
  // In shade, what is brighter than the paper is noise.
  grey = max(grey, grey * (1 - shade));
  grey += thinning * smoothstep(HIGHLIGHTS, 1, luma(bare)) * max(grey * (1 - grey), 0);
  grey *= aboveNoise(grey * grey, shade * GREY_NOISE);
  tint *= aboveNoise(dot(tint, tint), mix(LIT_COLOUR_NOISE, COLOUR_NOISE, shade));
  return grey + tint;
}

half4 main(float2 at) {
  float3 pixel = page.eval(at).rgb;
  float3 ground = max(light.eval(at).rgb, DIMMEST);
  float brightness = luma(ground) / litLuma;
  float3 depth = 1 - pixel / ground;
  bool isBare = dot(depth, depth) < GRAIN * GRAIN && keepsHues == 0;
  depth = isBare ? depth * brightness : markDepth(pixel, ground, brightness);
  return half4(saturate((1 - depth) * paperColour), 1);
}`;

interface Lighting {
  light: SkImage;
  tone: Tone;
  paperColour: Colour;
  isCard: boolean;
}

/** Divides the full-size page by its light. The caller disposes of the image. */
export function relight(
  skia: SkiaApi,
  page: SkImage,
  { light, tone, paperColour, isCard }: Lighting,
): SkImage {
  const blackDepth =
    tone.artworkShare < ARTWORK_OF_PICTURES ? BLACK_DEPTH.ofText : BLACK_DEPTH.withPictures;
  const contrast = clamp(blackDepth / tone.inkDepth, 1, MAX_CONTRAST);
  const uniforms = [
    ...tone.litPaper,
    Math.max(luma(tone.litPaper), 1 / 255),
    ...tone.deepening,
    tone.thinning,
    ...paperColour,
    contrast,
    Number(isCard),
  ];
  return runShader(skia, { sksl: RELIGHT, size: sizeOf(page), images: [page, light], uniforms });
}
