import type { Reader, Transaction } from './Database';
import { execute, listOf, sql } from './sql';

/** Every file that a document or one of its pages points at. */
export async function listFilesOfDocument(reader: Reader, documentId: string): Promise<string[]> {
  const pdfs = await reader.all<Record<string, string | null>>(
    'SELECT pdfPath FROM documents WHERE id = ?',
    [documentId],
  );
  const images = await reader.all<Record<string, string | null>>(
    'SELECT originalImagePath, processedImagePath, thumbnailPath FROM pages WHERE documentId = ?',
    [documentId],
  );
  return [...pdfs, ...images].flatMap((row) => Object.values(row)).filter((path) => path !== null);
}

export async function hasDocuments(reader: Reader): Promise<boolean> {
  const rows = await reader.all('SELECT 1 FROM documents LIMIT 1');
  return rows.length > 0;
}

/** Document ids, the latest first. */
export async function listFoldersToSweep(reader: Reader, limit: number): Promise<string[]> {
  const rows = await reader.all<{ documentId: string }>(
    'SELECT documentId FROM foldersToSweep ORDER BY rowid DESC LIMIT ?',
    [limit],
  );
  return rows.map((row) => row.documentId);
}

/** Triggers do this whenever a row changes. Call it before writing files ahead of any such change. */
export function markFolderToSweep(transaction: Transaction, documentId: string): Promise<void> {
  return transaction.run('REPLACE INTO foldersToSweep (documentId) VALUES (?)', [documentId]);
}

export function markFoldersSwept(transaction: Transaction, documentIds: string[]): Promise<void> {
  return execute(
    transaction,
    sql`DELETE FROM foldersToSweep WHERE documentId IN ${listOf(documentIds)}`,
  );
}
