import type { SkCanvas } from '@shopify/react-native-skia';

import { drawAnnotation } from '@/imaging/annotations/drawAnnotation';
import { withTypedWords, type Drawing } from '@/imaging/annotations/typedText';
import { disposing } from '@/imaging/disposing';
import { decodeImage, encodeJpeg, paintImage, type EncodedImage } from '@/imaging/images';
import { encodeOneBitPng } from '@/imaging/oneBitPng';
import type { SkiaApi } from '@/imaging/skia';
import type { Annotation } from '@/model/annotation';
import type { Box, Size } from '@/model/geometry';
import type { OcrBlock } from '@/model/page';
import type { PdfPage } from '@/pdf/writePdf';
import { isUnderMask, withoutWordsUnderPen } from '@/rules/masks/hiddenWords';

interface Marks {
  annotations: Annotation[];
  masks: Box[];
}

const JPEG_QUALITY = 85;

/** Paints marks and masks into a page, and drops the words they hide. */
export function flattenPage(drawing: Drawing, page: PdfPage, marks: Marks): PdfPage {
  if (marks.annotations.length === 0 && marks.masks.length === 0) return page;
  return {
    image: paintedImage(drawing, page.image, marks),
    words: visibleWords(drawing, page, marks),
  };
}

/** A black and white page stays one bit a pixel, unless a mark brings colour to it. */
export function areAllBlack(skia: SkiaApi, annotations: Annotation[]): boolean {
  return annotations.every(({ color }) => {
    const [red, green, blue] = skia.Color(color);
    return red + green + blue === 0;
  });
}

function paintedImage(drawing: Drawing, image: EncodedImage, marks: Marks): EncodedImage {
  const { skia } = drawing;
  const isOneBit = image.format === 'png' && areAllBlack(skia, marks.annotations);

  return disposing((own) => {
    const painted = paintImage(skia, image, (canvas) => {
      canvas.drawImage(own(decodeImage(skia, image.bytes)), 0, 0);
      for (const mark of marks.annotations) drawAnnotation(drawing, canvas, mark, image);
      for (const mask of marks.masks) drawMask(skia, canvas, mask, image);
    });
    own(painted);
    return isOneBit ? encodeOneBitPng(painted) : encodeJpeg(painted, JPEG_QUALITY);
  });
}

/** Rounded outwards to whole pixels, so that none at the edge keeps a trace of what it was. */
function drawMask(skia: SkiaApi, canvas: SkCanvas, mask: Box, { width, height }: Size): void {
  const left = Math.floor(mask.x * width);
  const top = Math.floor(mask.y * height);
  const right = Math.ceil((mask.x + mask.w) * width);
  const bottom = Math.ceil((mask.y + mask.h) * height);
  disposing((own) => {
    const opaqueBlack = own(skia.Paint());
    canvas.drawRect(skia.XYWHRect(left, top, right - left, bottom - top), opaqueBlack);
  });
}

/** In drawing order: pen hides the words beneath it, but not those typed over it. */
function visibleWords(drawing: Drawing, { image, words }: PdfPage, marks: Marks): OcrBlock[] {
  let visible = words;
  for (const mark of marks.annotations) {
    if (mark.kind === 'ink') visible = withoutWordsUnderPen(visible, mark, image);
    if (mark.kind === 'text') visible = withTypedWords(drawing, visible, mark, image);
  }
  return visible.filter((word) => !isUnderMask(word, marks.masks, image));
}
