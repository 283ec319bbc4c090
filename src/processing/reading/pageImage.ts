import { cropPage } from '@/imaging/cropPage';
import { disposing } from '@/imaging/disposing';
import { decodeImage, encodeJpeg } from '@/imaging/images';
import { readGrey } from '@/imaging/readGrey';
import { shrinkImage } from '@/imaging/shrinkImage';
import type { SkiaApi } from '@/imaging/skia';
import { FULL_FRAME, type Rotation } from '@/model/geometry';

const JPEG_QUALITY = 92;

/** On a copy this small a line of print is a grey band, while grain and specks fade away. */
const GLANCE_LONG_SIDE = 128;
const DARKER_THAN_PAPER = 24;
const PRINT_SHARE_OF_BLANK_PAGE = 0.005;

export function turnJpeg(skia: SkiaApi, jpeg: Uint8Array, rotation: Rotation): Uint8Array {
  if (rotation === 0) return jpeg;
  return disposing((own) => {
    const image = own(decodeImage(skia, jpeg));
    const turned = own(cropPage(skia, image, { corners: FULL_FRAME, rotation }, Infinity));
    return encodeJpeg(turned, JPEG_QUALITY).bytes;
  });
}

export function isBlank(skia: SkiaApi, jpeg: Uint8Array): boolean {
  const { pixels } = disposing((own) => {
    const image = own(decodeImage(skia, jpeg));
    return readGrey(own(shrinkImage(skia, image, GLANCE_LONG_SIDE)));
  });
  const darkestFirst = pixels.sort();
  const shadeAt = (share: number) => darkestFirst[Math.floor(share * darkestFirst.length)];
  return shadeAt(0.5) - shadeAt(PRINT_SHARE_OF_BLANK_PAGE) < DARKER_THAN_PAPER;
}
