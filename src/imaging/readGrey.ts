import type { SkImage } from '@shopify/react-native-skia';

import type { GreyImage } from './GreyImage';
import { BYTES_PER_PIXEL, readRgba, sizeOf } from './images';

const GREEN = 1;

/** The green channel, which is most of brightness. */
export function readGrey(image: SkImage): GreyImage {
  const rgba = readRgba(image);
  const pixels = new Uint8Array(rgba.length / BYTES_PER_PIXEL);
  for (let pixel = 0, byte = GREEN; pixel < pixels.length; pixel++, byte += BYTES_PER_PIXEL) {
    pixels[pixel] = rgba[byte];
  }
  return { ...sizeOf(image), pixels };
}
