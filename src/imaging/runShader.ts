import type { SkImage } from '@shopify/react-native-skia';

import type { Size } from '@/model/geometry';

import { paintImage } from './images';
import { BlendMode, FilterMode, MipmapMode, TileMode, type SkiaApi } from './skia';

export interface ShaderRun {
  sksl: string;
  size: Size;
  /** One for each `uniform shader`, in order. Each is stretched over `size`. */
  images: SkImage[];
  /** The other uniforms, in order. */
  uniforms?: number[];
}

/** Makes a new image, which the caller disposes of, by running a shader on each of its pixels. */
export function runShader(
  skia: SkiaApi,
  { sksl, size, images, uniforms = [] }: ShaderRun,
): SkImage {
  return paintImage(skia, size, (canvas, own) => {
    const effect = skia.RuntimeEffect.Make(sksl);
    if (!effect) throw new Error('A shader did not compile.');
    own(effect);

    const inputs = images.map((image) => {
      const stretch = own(skia.Matrix());
      stretch.scale(size.width / image.width(), size.height / image.height());
      const { Clamp } = TileMode;
      return own(
        image.makeShaderOptions(Clamp, Clamp, FilterMode.Linear, MipmapMode.None, stretch),
      );
    });

    const paint = own(skia.Paint());
    paint.setBlendMode(BlendMode.Src);
    paint.setShader(own(effect.makeShaderWithChildren(uniforms, inputs)));
    canvas.drawPaint(paint);
  });
}
