import type { SkCanvas } from '@shopify/react-native-skia';

import type { Annotation } from '@/model/annotation';
import type { Size } from '@/model/geometry';
import { refitStroke, signatureBounds } from '@/rules/marks/strokes';

import { disposing } from '../disposing';
import { BlendMode, PaintStyle, StrokeCap, StrokeJoin, type SkiaApi } from '../skia';
import { strokePath } from './strokePath';
import { drawText, type Drawing } from './typedText';

export const HIGHLIGHT_OPACITY = 0.45;

function strokesOf({ points, rect, signatureStrokes }: Annotation): number[][] {
  if (!signatureStrokes || !rect) return [points ?? []];
  const bounds = signatureBounds(signatureStrokes);
  return signatureStrokes.map((stroke) => refitStroke(stroke, bounds, rect));
}

function drawStrokes(skia: SkiaApi, canvas: SkCanvas, mark: Annotation, size: Size): void {
  disposing((own) => {
    const paint = own(skia.Paint());
    paint.setColor(skia.Color(mark.color));
    paint.setStyle(PaintStyle.Stroke);
    paint.setStrokeWidth(mark.strokeWidth * size.width);
    paint.setStrokeCap(StrokeCap.Round);
    paint.setStrokeJoin(StrokeJoin.Round);
    if (mark.kind === 'highlight') {
      paint.setAlphaf(HIGHLIGHT_OPACITY);
      paint.setBlendMode(BlendMode.Multiply);
    }
    for (const stroke of strokesOf(mark)) {
      const path = skia.Path.MakeFromSVGString(strokePath(stroke, size));
      if (!path) throw new Error('A stroke could not be drawn.');
      canvas.drawPath(own(path), paint);
    }
  });
}

/** Draws a mark over a page of this size. The screens and the export both call it, so they match. */
export function drawAnnotation(
  drawing: Drawing,
  canvas: SkCanvas,
  mark: Annotation,
  size: Size,
): void {
  if (mark.kind === 'text') drawText(drawing, canvas, mark, size);
  else drawStrokes(drawing.skia, canvas, mark, size);
}
