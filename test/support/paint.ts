import type { SkCanvas } from '@shopify/react-native-skia';
import { disposing, type Own } from '@/imaging/disposing';
import { encodeJpeg, paintImage } from '@/imaging/images';
import type { SkiaApi } from '@/imaging/skia';
import type { Size } from '@/model/geometry';

const QUALITY = 90;

/** A JPEG of whatever `paint` draws on white. */
export function paintJpeg(
  skia: SkiaApi,
  size: Size,
  paint?: (canvas: SkCanvas, own: Own) => void,
): Uint8Array {
  return disposing((own) => {
    const image = paintImage(skia, size, (canvas) => {
      canvas.clear(skia.Color('white'));
      paint?.(canvas, own);
    });
    return encodeJpeg(own(image), QUALITY).bytes;
  });
}
