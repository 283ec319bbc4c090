import type { SkImage } from '@shopify/react-native-skia';

import type { Size } from '@/model/geometry';

import { LUMA_WEIGHTS } from './colour';
import { paintImage } from './images';
import { BlendMode, FilterMode, MipmapMode, TileMode, type SkiaApi } from './skia';

export interface ShaderRun {
  sksl: string;
  size: Size;
  /** One for each `uniform shader`, in order. Each is stretched over `size`. */
  images: SkImage[];
  /** The other uniforms, in order. */
  uniforms?: number[];
  /**
   * Linear unless given. Sample an image that has transparency as Nearest or at its pixels'
   * centres: the phone blends premultiplied colours and CanvasKit does not.
   */
  sampling?: FilterMode;
}

/** Every shader may call these. */
const COLOUR_FUNCTIONS = `
float luma(float3 colour) { return dot(colour, float3(${LUMA_WEIGHTS.join()})); }
float strongest(float3 colour) { return max(colour.r, max(colour.g, colour.b)); }
float weakest(float3 colour) { return min(colour.r, min(colour.g, colour.b)); }
`;

/**
 * Makes a new image, which the caller disposes of, by running a shader on each of its pixels.
 * On the CPU each operation costs the same, however wide its vector, and Skia skips the unused
 * side of `?:` but not of `if`. So shortcuts are written `isRare ? longWay() : shortWay`.
 */
export function runShader(
  skia: SkiaApi,
  { sksl, size, images, uniforms = [], sampling = FilterMode.Linear }: ShaderRun,
): SkImage {
  return paintImage(skia, size, (canvas, own) => {
    const effect = skia.RuntimeEffect.Make(COLOUR_FUNCTIONS + sksl);
    if (!effect) throw new Error('A shader did not compile.');
    own(effect);

    const inputs = images.map((image) => {
      const stretch = own(skia.Matrix());
      stretch.scale(size.width / image.width(), size.height / image.height());
      const { Clamp } = TileMode;
      return own(image.makeShaderOptions(Clamp, Clamp, sampling, MipmapMode.None, stretch));
    });

    const paint = own(skia.Paint());
    paint.setBlendMode(BlendMode.Src);
    paint.setShader(own(effect.makeShaderWithChildren(uniforms, inputs)));
    canvas.drawPaint(paint);
  });
}
