import type { Reader, Transaction } from '../Database';
import { execute, listOf, sql } from '../sql';

export interface PdfToPublish {
  id: string;
  title: string;
  pdfPath: string;
  updatedAt: number;
  /** 1 if the folder's PDF shows these same pages, so that only its name is in doubt. */
  hasSamePages: number | null;
}

const PUBLIC_DOCUMENTS = `
  SELECT id, title, pdfPath, updatedAt FROM documents
  WHERE deletedAt IS NULL AND vaultId NOT IN (SELECT id FROM vaults WHERE locked)`;

/** Those that are locked away, in the trash or purged. */
export async function listPrivateDocumentIds(reader: Reader): Promise<string[]> {
  const query = `SELECT id FROM syncRecords EXCEPT SELECT id FROM (${PUBLIC_DOCUMENTS})`;
  const rows = await reader.all<{ id: string }>(query);
  return rows.map(({ id }) => id);
}

/** One at a time, so that a vault that is locked halfway through stops its PDFs at once. */
export async function nextPdfToPublish(
  reader: Reader,
  afterId = '',
): Promise<PdfToPublish | undefined> {
  const [next] = await reader.all<PdfToPublish>(
    `SELECT wanted.*,
            sent.pdfPath = wanted.pdfPath OR sent.updatedAt = wanted.updatedAt AS hasSamePages
     FROM (${PUBLIC_DOCUMENTS}) AS wanted
     JOIN syncRecords ON syncRecords.id = wanted.id
     LEFT JOIN publishedPdfs AS sent ON sent.id = wanted.id
     WHERE wanted.id > ? AND wanted.pdfPath IS NOT NULL
       AND (sent.title, sent.pdfPath) IS NOT (wanted.title, wanted.pdfPath)
     ORDER BY wanted.id LIMIT 1`,
    [afterId],
  );
  return next;
}

export function markPdfPublished(transaction: Transaction, pdf: PdfToPublish): Promise<void> {
  return transaction.run(
    `REPLACE INTO publishedPdfs (id, updatedAt, pdfPath, title)
     SELECT id, ?, ?, ? FROM documents WHERE id = ?`,
    [pdf.updatedAt, pdf.pdfPath, pdf.title, pdf.id],
  );
}

/** For a document that is new on this device, whose PDF the device that sent it uploads. */
export function markPdfPublishedElsewhere(transaction: Transaction, id: string): Promise<void> {
  return transaction.run(
    'REPLACE INTO publishedPdfs (id, updatedAt) SELECT id, updatedAt FROM documents WHERE id = ?',
    [id],
  );
}

/** These are uploaded again if the folder turns out to lack them. */
export function markPdfsToCheck(transaction: Transaction, ids: string[]): Promise<void> {
  return execute(
    transaction,
    sql`UPDATE publishedPdfs SET title = NULL WHERE id IN ${listOf(ids)}`,
  );
}

/** It is uploaded again, whatever the folder holds. */
export function markPdfUnpublished(transaction: Transaction, id: string): Promise<void> {
  return transaction.run('DELETE FROM publishedPdfs WHERE id = ?', [id]);
}
