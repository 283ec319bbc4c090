import { cropPage } from '@/imaging/cropPage';
import { disposing } from '@/imaging/disposing';
import { decodeImage, encodeJpeg, readRgba, resizeImage, sizeOf } from '@/imaging/images';
import type { SkiaApi } from '@/imaging/skia';
import { FULL_FRAME, shrinkToFit, type Rotation } from '@/model/geometry';

const JPEG_QUALITY = 92;

/** On a copy this small a line of print is a grey band, while grain and specks fade away. */
const GLANCE_LONG_SIDE = 128;
const DARKER_THAN_PAPER = 24;
const PRINT_SHARE_OF_BLANK_PAGE = 0.005;
const CHANNELS = 4;
const GREEN = 1;

export function turnJpeg(skia: SkiaApi, jpeg: Uint8Array, rotation: Rotation): Uint8Array {
  if (rotation === 0) return jpeg;
  return disposing((own) => {
    const image = own(decodeImage(skia, jpeg));
    const turned = own(cropPage(skia, image, { corners: FULL_FRAME, rotation }, Infinity));
    return encodeJpeg(turned, JPEG_QUALITY).bytes;
  });
}

export function isBlank(skia: SkiaApi, jpeg: Uint8Array): boolean {
  const rgba = disposing((own) => {
    const image = own(decodeImage(skia, jpeg));
    return readRgba(own(resizeImage(skia, image, shrinkToFit(sizeOf(image), GLANCE_LONG_SIDE))));
  });
  const darkestFirst = rgba.filter((_, index) => index % CHANNELS === GREEN).sort();
  const shadeAt = (share: number) => darkestFirst[Math.floor(share * darkestFirst.length)];
  return shadeAt(0.5) - shadeAt(PRINT_SHARE_OF_BLANK_PAGE) < DARKER_THAN_PAPER;
}
