import { randomUUID } from 'node:crypto';

import { replaceAnnotations, saveAnnotations } from '@/db/annotations';
import { drawAnnotation } from '@/imaging/annotations/drawAnnotation';
import type { Drawing } from '@/imaging/annotations/typedText';
import { paintImage } from '@/imaging/images';
import type { Annotation, Signature } from '@/model/annotation';
import type { ScanDocument } from '@/model/document';
import type { Size } from '@/model/geometry';
import { NO_CONTENT, signatureMark } from '@/rules/marks/marks';
import type { Core } from '@/store/Core';

function mark(fields: Pick<Annotation, 'kind'> & Partial<Annotation>): Annotation {
  const stamp = { id: randomUUID(), pageId: randomUUID(), createdAt: 0 };
  return { ...NO_CONTENT, ...stamp, color: '#000000', strokeWidth: 0.03, ...fields };
}

export function penStroke(points: number[], fields: Partial<Annotation> = {}): Annotation {
  return mark({ kind: 'ink', points, ...fields });
}

export function highlight(points: number[]): Annotation {
  return mark({ kind: 'highlight', points, color: '#FFE600' });
}

export function textBox(text: string, fields: Partial<Annotation> = {}): Annotation {
  return mark({ kind: 'text', text, rect: { x: 0.1, y: 0.5, w: 0.8, h: 0.1 }, ...fields });
}

export function zigzagSignature(createdAt = 0): Signature {
  return { id: randomUUID(), strokes: [[0, 30, 15, 0, 30, 30, 45, 0, 60, 30]], createdAt };
}

/** Near the foot of an upright page. */
export function placedSignature(signature: Signature): Annotation {
  return mark(signatureMark(signature, '#000000', { x: 0.5, y: 0.8 }, { width: 3, height: 4 }));
}

/** Puts marks on a document's first page. */
export function annotate(
  { db }: Pick<Core, 'db'>,
  document: Pick<ScanDocument, 'id' | 'pageIds'>,
  marks: Annotation[],
) {
  const [pageId] = document.pageIds;
  const byPageId = new Map([[pageId, marks.map((each) => ({ ...each, pageId }))]]);
  return db.write((transaction) => saveAnnotations(transaction, document.id, byPageId, 0));
}

/** Draws one pen stroke on a saved page. */
export function markPage({ db }: Pick<Core, 'db'>, pageId: string): Promise<void> {
  const stroke = penStroke([0.1, 0.1, 0.5, 0.5], { pageId });
  return db.write((transaction) => replaceAnnotations(transaction, pageId, [stroke]));
}

/** Text within a page's margins. `letterSize` is a share of the page's width. */
export function printedText(text: string, letterSize: number): Annotation {
  return textBox(text, { rect: { x: 0.08, y: 0.06, w: 0.84, h: 0.88 }, strokeWidth: letterSize });
}

/** A white sheet with text on it. The caller disposes of it. */
export function printSheet(drawing: Drawing, text: string, size: Size, letterSize: number) {
  return paintImage(drawing.skia, size, (canvas) => {
    canvas.clear(drawing.skia.Color('white'));
    drawAnnotation(drawing, canvas, printedText(text, letterSize), size);
  });
}
