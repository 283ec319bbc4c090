import type { AnnotatedPage, Annotation } from '@/model/annotation';

import type { Reader, Transaction } from './Database';
import { editDocument, getDocument } from './documents';
import { listPages } from './pages';
import { putRow } from './putRow';

type JsonColumn = 'points' | 'rect' | 'signatureStrokes';
type AnnotationRow = Omit<Annotation, JsonColumn> & Record<JsonColumn, string>;

/** In drawing order, from the bottom up. */
export async function listAnnotations(reader: Reader, pageId: string): Promise<Annotation[]> {
  const rows = await reader.all<AnnotationRow>(
    `SELECT id, pageId, kind, points, rect, color, strokeWidth, text, signatureId,
            signatureStrokes, createdAt
     FROM annotations WHERE pageId = ? ORDER BY position`,
    [pageId],
  );
  return rows.map((row) => ({
    ...row,
    points: JSON.parse(row.points),
    rect: JSON.parse(row.rect),
    signatureStrokes: JSON.parse(row.signatureStrokes),
  }));
}

export async function replaceAnnotations(
  transaction: Transaction,
  pageId: string,
  annotations: Annotation[],
): Promise<void> {
  await transaction.run('DELETE FROM annotations WHERE pageId = ?', [pageId]);
  for (const [position, annotation] of annotations.entries()) {
    await putRow(transaction, 'annotations', {
      ...annotation,
      position,
      points: JSON.stringify(annotation.points),
      rect: JSON.stringify(annotation.rect),
      signatureStrokes: JSON.stringify(annotation.signatureStrokes),
    });
  }
}

export async function listAnnotatedPages(
  reader: Reader,
  documentId: string,
): Promise<AnnotatedPage[]> {
  const annotated: AnnotatedPage[] = [];
  for (const page of await listPages(reader, documentId)) {
    annotated.push({ ...page, annotations: await listAnnotations(reader, page.id) });
  }
  return annotated;
}

/** Stores the marks of the pages that changed. A page that was deleted meanwhile stays deleted. */
export async function saveAnnotations(
  transaction: Transaction,
  documentId: string,
  byPageId: Map<string, Annotation[]>,
  now: number,
): Promise<void> {
  const document = await getDocument(transaction, documentId);
  for (const pageId of document?.pageIds ?? []) {
    const annotations = byPageId.get(pageId);
    if (annotations) await replaceAnnotations(transaction, pageId, annotations);
  }
  await editDocument(transaction, documentId, now, { pdfPath: null });
}

export async function listAnnotatedPageIds(reader: Reader, documentId: string): Promise<string[]> {
  const rows = await reader.all<{ id: string }>(
    `SELECT id FROM pages
     WHERE documentId = ? AND EXISTS (SELECT 1 FROM annotations WHERE pageId = pages.id)`,
    [documentId],
  );
  return rows.map((row) => row.id);
}
