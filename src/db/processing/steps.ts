import type { Reader, Transaction } from '../Database';
import { execute, select, sql, type Sql } from '../sql';
import { markFolderToSweep } from '../storedFiles';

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
