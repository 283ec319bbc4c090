import { shrinkToFit } from '@/model/geometry';

import { disposing } from './disposing';
import { decodeImage, drawStretched, encodeJpeg, sizeOf, type EncodedImage } from './images';
import type { SkiaApi } from './skia';

/** From 0 to 100. High, since brightening a shadow magnifies whatever the kept photo lost. */
export const PHOTO_QUALITY = 95;

/** Puts an image on white, no longer than `longSide`. Skia applies EXIF orientation as it decodes. */
export function makeUprightJpeg(skia: SkiaApi, file: Uint8Array, longSide: number): EncodedImage {
  return disposing((own) => {
    const photo = own(decodeImage(skia, file));
    const size = shrinkToFit(sizeOf(photo), longSide);
    // Not on the GPU, which would give a black photo if iOS sent the app to the background.
    const surface = skia.Surface.Make(size.width, size.height);
    if (!surface) throw new Error('There is no memory for another image.');
    const canvas = own(surface).getCanvas();
    canvas.clear(skia.Color('white'));
    drawStretched(canvas, photo, size);
    return encodeJpeg(own(surface.makeImageSnapshot()), PHOTO_QUALITY);
  });
}
