import type { ScanDocument } from '@/model/document';
import type { Page, PageStage } from '@/model/page';

import type { Reader, Transaction } from '../Database';
import { editDocument } from '../documents';
import { getPage, updatePage } from '../pages';
import { listOf, select, sql } from '../sql';
import { endPageStep, endPdfStep } from './steps';

/** A document's state follows from the stages of its pages. */
export async function ocrStateOf(
  reader: Reader,
  documentId: string,
): Promise<ScanDocument['ocrState']> {
  const query = 'SELECT DISTINCT stage FROM pages WHERE documentId = ?';
  const rows = await reader.all<{ stage: PageStage }>(query, [documentId]);
  const stages = rows.map((row) => row.stage);
  if (stages.includes('toRender')) return 'pending';
  if (stages.includes('toRead')) return 'running';
  return stages.every((stage) => stage === 'done') ? 'done' : 'failed';
}

export async function notePagesChanged(transaction: Transaction, documentId: string, now: number) {
  // The new pages' PDF starts with no attempts against it.
  await endPdfStep(transaction, documentId);
  const ocrState = await ocrStateOf(transaction, documentId);
  await editDocument(transaction, documentId, now, { ocrState, pdfPath: null });
}

/**
 * Stores what a step made of `page`, and says whether it did. A step takes seconds: if the page
 * was edited or deleted meanwhile, the result is out of date and nothing is stored.
 */
export async function advancePage(
  transaction: Transaction,
  page: Page,
  changes: Partial<Page>,
  now: number,
): Promise<boolean> {
  await endPageStep(transaction, page.id);
  const stored = await getPage(transaction, page.id);
  if (JSON.stringify(stored) !== JSON.stringify(page)) return false;
  await updatePage(transaction, { ...page, ...changes });
  await notePagesChanged(transaction, page.documentId, now);
  return true;
}

/** Sends a document's pages at these stages back to the queue, to the step that they need. */
export async function requeuePages(
  transaction: Transaction,
  documentId: string,
  stages: PageStage[],
  now: number,
): Promise<void> {
  const requeued = await select(
    transaction,
    sql`UPDATE pages SET stage = iif(stage = 'renderFailed', 'toRender', 'toRead')
        WHERE documentId = ${documentId} AND stage IN ${listOf(stages)}
        RETURNING id`,
  );
  if (requeued.length > 0) await notePagesChanged(transaction, documentId, now);
}

/** Sends the page that has this finished image back to be rendered. */
export async function requeueImage(
  transaction: Transaction,
  documentId: string,
  processedImagePath: string,
  now: number,
): Promise<void> {
  const requeued = await transaction.all(
    `UPDATE pages SET stage = 'toRender', processedImagePath = NULL
     WHERE documentId = ? AND processedImagePath = ?
     RETURNING id`,
    [documentId, processedImagePath],
  );
  if (requeued.length > 0) await notePagesChanged(transaction, documentId, now);
}
