import type { SkCanvas } from '@shopify/react-native-skia';

import { disposing } from '@/imaging/disposing';
import { encodeJpeg, paintImage } from '@/imaging/images';
import type { SkiaApi } from '@/imaging/skia';
import type { Box, Size } from '@/model/geometry';

const QUALITY = 90;

/** A JPEG of whatever `paint` draws on white. */
export function paintJpeg(
  skia: SkiaApi,
  size: Size,
  paint?: (canvas: SkCanvas) => void,
): Uint8Array {
  return disposing((own) => {
    const image = paintImage(skia, size, (canvas) => {
      canvas.clear(skia.Color('white'));
      paint?.(canvas);
    });
    return encodeJpeg(own(image), QUALITY).bytes;
  });
}

export function fillBox(skia: SkiaApi, canvas: SkCanvas, box: Box, colour: string): void {
  disposing((own) => {
    const paint = own(skia.Paint());
    paint.setColor(skia.Color(colour));
    canvas.drawRect(skia.XYWHRect(box.x, box.y, box.w, box.h), paint);
  });
}
