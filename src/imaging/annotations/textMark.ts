import type { Annotation } from '@/model/annotation';
import type { Point, Size } from '@/model/geometry';
import { UserError } from '@/model/UserError';
import { boundsOf, centredOn, keepOnPage, type NewMark } from '@/rules/marks/marks';

import { measureText, type Drawing, type TypedText } from './typedText';

const MAX_TEXT_LENGTH = 2000;
/** Both as shares of the page's width. The letters start at 14 points on A4. */
const LETTER_SIZE = 0.024;
const LONGEST_LINE = 0.9;

function measureOrRefuse(drawing: Drawing, typed: TypedText, page: Size) {
  if (!typed.text) throw new UserError('Type some text first.');
  if (typed.text.length > MAX_TEXT_LENGTH) {
    throw new UserError(`A text box can hold ${MAX_TEXT_LENGTH} characters.`);
  }
  const size = measureText(drawing, typed, LONGEST_LINE, page);
  if (size.h > 1) throw new UserError('That is more text than fits on the page.');
  return size;
}

export function textMark(
  drawing: Drawing,
  { text, color }: { text: string; color: string },
  centre: Point,
  page: Size,
): NewMark {
  const typed = { text: text.trim(), color, strokeWidth: LETTER_SIZE };
  return { ...typed, kind: 'text', rect: centredOn(centre, measureOrRefuse(drawing, typed, page)) };
}

/** A text box with other words. It keeps its corner and the size of its letters. */
export function retype(drawing: Drawing, mark: Annotation, text: string, page: Size): Annotation {
  const retyped = { ...mark, text: text.trim() };
  const size = measureOrRefuse(drawing, retyped, page);
  return { ...retyped, rect: keepOnPage({ ...boundsOf(mark, page), ...size }) };
}
