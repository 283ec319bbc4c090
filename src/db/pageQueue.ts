import type { ScanDocument } from '@/model/document';
import type { Page, PageStage } from '@/model/page';
import type { Reader, Transaction } from './Database';
import { editDocument } from './documents';
import { getPage, updatePage } from './pages';
import { execute, listOf, select, sql, type Sql } from './sql';
import { markFolderToSweep } from './storedFiles';

interface StepOfDocument {
  documentId: string;
  /** When the document last changed. */
  updatedAt: number;
}

export type PageStep = StepOfDocument & { kind: 'toRender' | 'toRead'; pageId: string };
export type PdfStep = StepOfDocument & { kind: 'toWritePdf'; pageId: null };
/** One piece of work for the page queue. */
export type Step = PageStep | PdfStep;

/**
 * All waiting work, most urgent first. Someone is watching pages being rendered, so that goes
 * ahead of everything else. A PDF waits until its pages are finished.
 */
export function listSteps(reader: Reader): Promise<Step[]> {
  return reader.all<Step>(`
    WITH waitingPages AS (
      SELECT stage AS kind, documentId, id AS pageId, position
      FROM pages WHERE stage IN ('toRender', 'toRead')
    ), waitingPdfs AS (
      SELECT 'toWritePdf', id, NULL, 0 FROM documents
      WHERE pdfPath IS NULL
        AND id NOT IN (SELECT documentId FROM waitingPages)
        AND EXISTS (SELECT 1 FROM pages
                    WHERE documentId = documents.id AND processedImagePath IS NOT NULL)
    )
    SELECT kind, documentId, pageId, updatedAt
    FROM (SELECT * FROM waitingPages UNION ALL SELECT * FROM waitingPdfs)
    JOIN documents ON documents.id = documentId
    ORDER BY kind = 'toRender' DESC, createdAt DESC, documentId, position`);
}

/** The attempts at a document's PDF are counted on this page. */
function firstPageIdOf(documentId: string): Sql {
  return sql`(SELECT id FROM pages WHERE documentId = ${documentId} AND position = 0)`;
}

/** Leaves a trace of a step, in case the app dies during it, and returns which attempt this is. */
export async function beginStep(transaction: Transaction, step: Step): Promise<number> {
  await markFolderToSweep(transaction, step.documentId);
  const [row] = await select<{ attempts: number }>(
    transaction,
    sql`INSERT INTO unfinishedSteps (pageId, attempts)
        SELECT id, 1 FROM pages WHERE id = coalesce(${step.pageId}, ${firstPageIdOf(step.documentId)})
        ON CONFLICT DO UPDATE SET attempts = attempts + 1
        RETURNING attempts`,
  );
  return row?.attempts ?? 1;
}

export function endPageStep(transaction: Transaction, pageId: string): Promise<void> {
  return transaction.run('DELETE FROM unfinishedSteps WHERE pageId = ?', [pageId]);
}

export function endPdfStep(transaction: Transaction, documentId: string): Promise<void> {
  return execute(
    transaction,
    sql`DELETE FROM unfinishedSteps WHERE pageId = ${firstPageIdOf(documentId)}`,
  );
}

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
