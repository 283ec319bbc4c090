import type { Annotation, Signature } from '@/model/annotation';
import type { Box, Point, Size } from '@/model/geometry';

import { boxAround, centreOf, grow, overlap } from '../geometry/boxes';
import { clamp } from '../numbers';
import { crossingTest, pointsOf, refitStroke, signatureBounds } from './strokes';

/** What a tool makes. The rest of an annotation is filled in when it is put on a page. */
export type NewMark = Pick<Annotation, 'kind' | 'color' | 'strokeWidth'> & Partial<Annotation>;

/** In points on the pad. */
export const SIGNATURE_PEN_WIDTH = 3;
/** A signature starts within this, in page widths. */
const SIGNATURE_ROOM = { width: 0.35, height: 0.18 };
/** The longer side of a mark, as a share of the page. */
const SMALLEST_MARK = 0.02;

export const NO_CONTENT = {
  points: null,
  rect: null,
  text: null,
  signatureId: null,
  signatureStrokes: null,
};

export function keepOnPage({ x, y, w, h }: Box): Box {
  'worklet';
  return { x: clamp(x, 0, 1 - w), y: clamp(y, 0, 1 - h), w, h };
}

export function centredOn({ x, y }: Point, { w, h }: Pick<Box, 'w' | 'h'>): Box {
  'worklet';
  return keepOnPage({ x: x - w / 2, y: y - h / 2, w, h });
}

/** Keeps the box's shape, and holds its centre or its top left corner still. */
export function resizeBox(box: Box, factor: number, anchor: 'centre' | 'corner'): Box {
  'worklet';
  const longSide = Math.max(box.w, box.h);
  const scale = clamp(longSide * factor, Math.min(SMALLEST_MARK, longSide), 1) / longSide;
  const size = { w: box.w * scale, h: box.h * scale };
  if (anchor === 'corner') return keepOnPage({ ...box, ...size });
  return centredOn(centreOf(box), size);
}

export function boundsOf({ rect, points, strokeWidth }: Annotation, page: Size): Box {
  return rect ?? grow(boxAround(pointsOf(points ?? [])), (strokeWidth * page.width) / 2, page);
}

/** Moves a mark into new bounds. Its line or its letters grow with it. */
export function placeMark(mark: Annotation, bounds: Box, page: Size): Annotation {
  const before = boundsOf(mark, page);
  return {
    ...mark,
    rect: mark.rect && bounds,
    points: mark.points && refitStroke(mark.points, before, bounds),
    strokeWidth: (mark.strokeWidth * bounds.w) / before.w,
  };
}

/** The topmost mark within `reach` pixels of a point. */
export function markAt(
  marks: Annotation[],
  point: Point,
  reach: number,
  page: Size,
): Annotation | undefined {
  const finger = grow({ ...point, w: 0, h: 0 }, reach, page);
  return marks.findLast(({ rect, points, strokeWidth }) =>
    rect
      ? overlap(rect, finger)
      : crossingTest(points ?? [])(grow(finger, (strokeWidth * page.width) / 2, page)),
  );
}

export function signatureMark(
  { id, strokes }: Signature,
  color: string,
  centre: Point,
  page: Size,
): NewMark {
  const bounds = signatureBounds(strokes);
  const pageHeight = page.height / page.width;
  const scale = Math.min(
    SIGNATURE_ROOM.width / bounds.w,
    Math.min(SIGNATURE_ROOM.height, pageHeight) / bounds.h,
  );
  return {
    kind: 'signature',
    color,
    strokeWidth: SIGNATURE_PEN_WIDTH * scale,
    rect: centredOn(centre, { w: bounds.w * scale, h: (bounds.h * scale) / pageHeight }),
    signatureId: id,
    signatureStrokes: strokes,
  };
}
