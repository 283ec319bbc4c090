import type { SkColor, SkImage } from '@shopify/react-native-skia';

import type { Corners, Size } from '@/model/geometry';
import { inPixels } from '@/rules/geometry/corners';
import { homographyOnto, invert } from '@/rules/geometry/perspective';

import { paintImage, sizeOf } from './images';
import { FilterMode, MipmapMode, TileMode, type SkiaApi } from './skia';

interface Warp {
  /** The part of the photo to take. */
  corners: Corners;
  size: Size;
  /** What to paint beyond the photo. Without it, the photo's outermost pixels carry on. */
  beyond?: SkColor;
  /** Mipmaps average what is shrunk. Under perspective, Skia uses them only on a GPU. */
  mipmaps?: MipmapMode;
}

/** Stretches four corners of a photo to those of a new image, which the caller disposes of. */
export function warpImage(skia: SkiaApi, photo: SkImage, warp: Warp): SkImage {
  const { corners, size, beyond, mipmaps = MipmapMode.None } = warp;
  const tiling = beyond ? TileMode.Decal : TileMode.Clamp;

  return paintImage(skia, size, (canvas, own) => {
    const paint = own(skia.Paint());
    paint.setShader(own(photo.makeShaderOptions(tiling, tiling, FilterMode.Linear, mipmaps)));
    if (beyond) canvas.clear(beyond);
    canvas.scale(size.width, size.height);
    canvas.concat(invert(homographyOnto(inPixels(corners, sizeOf(photo)))));
    canvas.drawPaint(paint);
  });
}
