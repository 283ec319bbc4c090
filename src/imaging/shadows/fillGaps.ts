import type { SkImage } from '@shopify/react-native-skia';

import { disposing } from '../disposing';
import { sizeOf } from '../images';
import { halfSizeOf } from '../morphology';
import { runShader } from '../runShader';
import { FilterMode, type SkiaApi } from '../skia';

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
export function fillGaps(skia: SkiaApi, image: SkImage): SkImage {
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
