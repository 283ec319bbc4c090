import type { SkImage } from '@shopify/react-native-skia';

import type { Size } from '@/model/geometry';

import { disposing } from './disposing';
import { sizeOf } from './images';
import { runShader } from './runShader';
import { FilterMode, type SkiaApi } from './skia';

type Extreme = 'darkest' | 'brightest';

/** Whole pixels are compared, because a choice for each channel would invent colours. */
const EXTREMES = `
half4 darkest(half4 a, half4 b) { return luma(a.rgb - b.rgb) < 0 ? a : b; }
half4 brightest(half4 a, half4 b) { return luma(a.rgb - b.rgb) > 0 ? a : b; }
`;

export function halfSizeOf(image: SkImage): Size {
  return { width: Math.ceil(image.width() / 2), height: Math.ceil(image.height() / 2) };
}

/** Halves an image, keeping the extreme of every four pixels. */
export function pool(skia: SkiaApi, image: SkImage, extreme: Extreme): SkImage {
  const sksl = `${EXTREMES}
    uniform shader image;

    half4 main(float2 at) {
      half4 falling = ${extreme}(image.eval(at - 0.25), image.eval(at + 0.25));
      float2 corner = float2(0.25, -0.25);
      half4 rising = ${extreme}(image.eval(at - corner), image.eval(at + corner));
      return ${extreme}(falling, rising);
    }`;
  return runShader(skia, {
    sksl,
    size: halfSizeOf(image),
    images: [image],
    sampling: FilterMode.Nearest,
  });
}

/** Gives each pixel the extreme of the square round it: an erosion or a dilation. */
export function spread(skia: SkiaApi, image: SkImage, extreme: Extreme, radius: number): SkImage {
  const sksl = `${EXTREMES}
    uniform shader image;
    uniform float2 direction;

    half4 main(float2 at) {
      half4 winner = image.eval(at);
      for (int reach = 1; reach <= ${radius}; reach++) {
        float2 offset = direction * float(reach);
        winner = ${extreme}(winner, ${extreme}(image.eval(at - offset), image.eval(at + offset)));
      }
      return winner;
    }`;
  const pass = { sksl, size: sizeOf(image), sampling: FilterMode.Nearest };
  return disposing((own) => {
    const across = own(runShader(skia, { ...pass, images: [image], uniforms: [1, 0] }));
    return runShader(skia, { ...pass, images: [across], uniforms: [0, 1] });
  });
}
