import { disposing } from '@/imaging/disposing';
import { decodeImage, encodeJpeg, resizeImage, type EncodedImage } from '@/imaging/images';
import type { SkiaApi } from '@/imaging/skia';
import { shrinkToFit } from '@/model/geometry';

/** With their text layers, 50 such pages stay under the 10 MB that mail servers accept. */
export const SMALL_PAGE_BYTES = 180_000;

/** On A4 these are 150, 130, 110 and 90 dots an inch. */
const STEPS = [
  { longSide: 1754, quality: 50 },
  { longSide: 1520, quality: 40 },
  { longSide: 1286, quality: 35 },
  { longSide: 1052, quality: 30 },
];

/** The best version of a page that fits. A one-bit page is small already, and a JPEG would be larger. */
export function shrinkImage(skia: SkiaApi, image: EncodedImage): EncodedImage {
  const fits = ({ bytes }: EncodedImage) => bytes.length <= SMALL_PAGE_BYTES;
  if (image.format === 'png' || fits(image)) return image;

  return disposing((own) => {
    const original = own(decodeImage(skia, image.bytes));
    let smaller = image;
    for (const { longSide, quality } of STEPS) {
      smaller = encodeJpeg(own(resizeImage(skia, original, shrinkToFit(image, longSide))), quality);
      if (fits(smaller)) break;
    }
    return smaller;
  });
}
