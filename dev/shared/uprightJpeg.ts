import { disposing } from '@/imaging/disposing';
import {
  decodeImage,
  drawStretched,
  encodeJpeg,
  paintImage,
  sizeOf,
  type EncodedImage,
} from '@/imaging/images';
import type { SkiaApi } from '@/imaging/skia';
import { shrinkToFit } from '@/model/geometry';

const JPEG_QUALITY = 92;

/** Stands in for expo-image-manipulator. Skia applies the EXIF orientation as it decodes. */
export function makeUprightJpeg(skia: SkiaApi, file: Uint8Array, longSide: number): EncodedImage {
  return disposing((own) => {
    const photo = own(decodeImage(skia, file));
    const size = shrinkToFit(sizeOf(photo), longSide);
    const opaque = paintImage(skia, size, (canvas) => {
      canvas.clear(skia.Color('white'));
      drawStretched(skia, canvas, photo, size);
    });
    return encodeJpeg(own(opaque), JPEG_QUALITY);
  });
}
