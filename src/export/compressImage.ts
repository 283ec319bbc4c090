import { disposing } from '@/imaging/disposing';
import { decodeImage, encodeJpeg, resizeImage, type EncodedImage } from '@/imaging/images';
import type { SkiaApi } from '@/imaging/skia';

/** With their text layers, 50 such pages stay under the 10 MB that mail servers accept. */
export const SMALL_PAGE_BYTES = 180_000;

const QUALITIES = [50, 30, 20, 12];
/** 90 dots an inch on A4, at which small print can still be read. */
const SMALLEST_SCALE = 0.45;

/** Measured on pages of text: at quality 30 they take `share * scale ** power` of their stored size. */
const AT_QUALITY_30 = { share: 0.53, power: 1.6 };

/** Worked out rather than searched for, since resizing takes far longer than encoding. */
function scaleToFit({ bytes }: EncodedImage): number {
  const { share, power } = AT_QUALITY_30;
  return Math.max(SMALLEST_SCALE, (SMALL_PAGE_BYTES / (share * bytes.length)) ** (1 / power));
}

/** The best version of a page that fits. A one-bit page is small already, and a JPEG would be larger. */
export function compressImage(skia: SkiaApi, image: EncodedImage): EncodedImage {
  const fits = ({ bytes }: EncodedImage) => bytes.length <= SMALL_PAGE_BYTES;
  if (image.format === 'png' || fits(image)) return image;

  const scale = scaleToFit(image);
  const size = { width: Math.round(image.width * scale), height: Math.round(image.height * scale) };

  return disposing((own) => {
    const original = own(decodeImage(skia, image.bytes));
    const resized = scale < 1 ? own(resizeImage(skia, original, size)) : original;
    let smaller = image;
    for (const quality of QUALITIES) {
      smaller = encodeJpeg(resized, quality);
      if (fits(smaller)) break;
    }
    return smaller;
  });
}
