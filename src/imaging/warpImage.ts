import type { SkColor, SkImage } from '@shopify/react-native-skia';

import type { Corners, Size } from '@/model/geometry';

import { paintImage, resizeImage, sizeOf } from './images';
import { areaOf, homographyOnto, inPixels, invert } from './perspective';
import { FilterMode, MipmapMode, TileMode, type SkiaApi } from './skia';

/**
 * Linear sampling skips pixels, and so breaks up fine print, once it shrinks by more than half.
 * Mipmaps would prevent that, but Skia uses them under perspective only on a GPU.
 */
function halvingsNeeded(photo: Size, corners: Corners, size: Size): number {
  const shrinkage = Math.sqrt(areaOf(inPixels(corners, photo)) / (size.width * size.height));
  return Math.floor(Math.log2(shrinkage));
}

function halve(skia: SkiaApi, photo: SkImage, times: number): SkImage {
  return resizeImage(skia, photo, {
    width: Math.ceil(photo.width() / 2 ** times),
    height: Math.ceil(photo.height() / 2 ** times),
  });
}

/**
 * Stretches the part of `photo` within `corners` over a new image, which the caller disposes of.
 * What lies beyond the photo is painted `beyond`, or else continues the photo's outermost pixels.
 */
export function warpImage(
  skia: SkiaApi,
  photo: SkImage,
  corners: Corners,
  size: Size,
  beyond?: SkColor,
): SkImage {
  return paintImage(skia, size, (canvas, own) => {
    const halvings = halvingsNeeded(sizeOf(photo), corners, size);
    const source = halvings > 0 ? own(halve(skia, photo, halvings)) : photo;
    const tiling = beyond ? TileMode.Decal : TileMode.Clamp;
    const paint = own(skia.Paint());
    paint.setShader(
      own(source.makeShaderOptions(tiling, tiling, FilterMode.Linear, MipmapMode.None)),
    );

    if (beyond) canvas.clear(beyond);
    canvas.scale(size.width, size.height);
    canvas.concat(invert(homographyOnto(inPixels(corners, sizeOf(source)))));
    canvas.drawPaint(paint);
  });
}
