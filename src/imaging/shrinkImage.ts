import type { SkImage } from '@shopify/react-native-skia';

import { shrinkToFit } from '@/model/geometry';

import { resizeImage, sizeOf } from './images';
import type { SkiaApi } from './skia';

/** A copy that is no longer than `longSide`. The caller disposes of it. */
export function shrinkImage(skia: SkiaApi, image: SkImage, longSide: number): SkImage {
  return resizeImage(skia, image, shrinkToFit(sizeOf(image), longSide));
}
