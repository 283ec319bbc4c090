import type { SkImage } from '@shopify/react-native-skia';

import { clamp } from '@/rules/numbers';

import { luma, type Colour } from '../colour';
import { runShader } from '../runShader';
import type { SkiaApi } from '../skia';
import type { Tone } from './measureTone';

/** A mark's level is its brightness over its paper's. White print on coloured paper is above 1. */
export const HIGHEST_LEVEL = 4;
const SIZE = { width: 256, height: 16 };

/** Haze lifts a photo's blacks. They are brought back towards this depth, gently beside pictures. */
const BLACK_DEPTH = { ofText: 1, withPictures: 0.75 };
const ARTWORK_OF_PICTURES = 0.04;
const MAX_CONTRAST = 1.1;

const INK_CURVES = `
uniform float litLuma;
uniform float3 deepening;
uniform float thinning;
uniform float contrast;
uniform float3 paperColour;

// The depth of noise in the deepest shade, where brightening magnifies it most.
const float NOISE = 0.12;
// From this brightness up, a camera's tone curve flattens.
const float HIGHLIGHTS = 0.5;

half4 main(float2 at) {
  float level = at.x * ${HIGHEST_LEVEL / SIZE.width};
  float light = at.y / ${SIZE.height};
  float shade = saturate(1 - light / litLuma);

  float3 gain = contrast / clamp(1 + shade * deepening, 0.5, 1.8);
  float depth = (1 - level) * luma(gain);
  // In shade, what is brighter than the paper is noise.
  depth = max(depth, depth * (1 - shade));
  depth += thinning * smoothstep(HIGHLIGHTS, 1, light) * max(depth * (1 - depth), 0);
  float noise = shade * NOISE;
  depth *= depth * depth / (depth * depth + noise * noise + 0.000001);
  return half4(saturate((1 - depth * gain / luma(gain)) * paperColour), 1);
}`;

/**
 * A table of the colour that a grey mark is given, so that ink matches across a shadow. Its level
 * runs across, and the brightness of the light runs down. The caller disposes of the image.
 */
export function drawInkCurves(skia: SkiaApi, tone: Tone, paperColour: Colour): SkImage {
  const { litPaper, deepening, thinning, artworkShare, inkDepth } = tone;
  const blackDepth =
    artworkShare < ARTWORK_OF_PICTURES ? BLACK_DEPTH.ofText : BLACK_DEPTH.withPictures;
  const contrast = clamp(blackDepth / inkDepth, 1, MAX_CONTRAST);
  const uniforms = [luma(litPaper), ...deepening, thinning, contrast, ...paperColour];
  return runShader(skia, { sksl: INK_CURVES, size: SIZE, images: [], uniforms });
}
