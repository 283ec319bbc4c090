import type { SkImage } from '@shopify/react-native-skia';

import { shrinkToFit, type Size } from '@/model/geometry';

import { disposing } from '../disposing';
import { imageFromRgba, readRgba, resizeImage, sizeOf } from '../images';
import { runShader } from '../runShader';
import type { SkiaApi } from '../skia';

/** A page as it would look under even light. The caller disposes of it. */
export interface EvenPage {
  image: SkImage;
  dispose(): void;
}

const ESTIMATE_LONG_SIDE = 256;
const CLOSING_RADIUS = 3;

const DIVIDE = `
uniform shader page;
uniform shader light;

half4 main(float2 at) {
  return half4(saturate(page.eval(at).rgb / max(light.eval(at).rgb, 0.02)), 1);
}`;

export function removeShadows(skia: SkiaApi, page: SkImage): EvenPage {
  return disposing((own) => {
    const size = shrinkToFit(sizeOf(page), ESTIMATE_LONG_SIDE);
    const small = readRgba(own(resizeImage(skia, page, size)));
    const closed = spread(spread(small, size, Math.max), size, Math.min);
    const light = own(imageFromRgba(skia, closed, size));
    const image = runShader(skia, { sksl: DIVIDE, size: sizeOf(page), images: [page, light] });
    return { image, dispose: () => image.dispose() };
  });
}

function spread(rgba: Uint8Array, { width, height }: Size, pick: typeof Math.max): Uint8Array {
  const along = (values: Uint8Array, step: number, length: number) =>
    values.map((value, index) => {
      const position = Math.floor(index / step) % length;
      const last = Math.min(CLOSING_RADIUS, length - 1 - position);
      let picked = value;
      for (let offset = -Math.min(CLOSING_RADIUS, position); offset <= last; offset++) {
        picked = pick(picked, values[index + offset * step]);
      }
      return picked;
    });
  return along(along(rgba, 4, width), 4 * width, height);
}
