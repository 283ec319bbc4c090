import type { ScanDocument } from '@/model/document';
import { foldText } from '@/rules/text/foldText';

import type { Reader, Transaction } from './Database';
import { putRow } from './putRow';
import { execute, listOf, sql } from './sql';

/** A document without the order of its pages, which `replacePages` stores. */
export type DocumentRecord = Omit<ScanDocument, 'pageIds'>;
export type DocumentChanges = Partial<Omit<DocumentRecord, 'id'>>;

type DocumentRow = Omit<DocumentRecord, 'tagIds'> & { tagIds: string; pageIds: string };

export async function getDocument(reader: Reader, id: string): Promise<ScanDocument | null> {
  const [row] = await reader.all<DocumentRow>(
    `SELECT id, title, vaultId, filedBy, createdAt, updatedAt, pdfPath, ocrState, syncState,
            deletedAt,
            (SELECT json_group_array(tagId ORDER BY tagId)
             FROM documentTags WHERE documentId = documents.id) AS tagIds,
            (SELECT json_group_array(pages.id ORDER BY position)
             FROM pages WHERE documentId = documents.id) AS pageIds
     FROM documents WHERE id = ?`,
    [id],
  );
  if (!row) return null;
  return { ...row, tagIds: JSON.parse(row.tagIds), pageIds: JSON.parse(row.pageIds) };
}

export async function putDocument(
  transaction: Transaction,
  { tagIds, ...columns }: DocumentRecord,
): Promise<void> {
  await putRow(transaction, 'documents', { ...columns, foldedTitle: foldText(columns.title) });
  await transaction.run('DELETE FROM documentTags WHERE documentId = ?', [columns.id]);
  await execute(
    transaction,
    sql`INSERT INTO documentTags (documentId, tagId)
        SELECT ${columns.id}, id FROM tags WHERE id IN ${listOf(tagIds)}`,
  );
}

/** For bookkeeping that other devices need not hear of, such as where the PDF lies. */
export async function updateDocument(
  transaction: Transaction,
  id: string,
  changes: DocumentChanges,
): Promise<void> {
  const stored = await getDocument(transaction, id);
  if (!stored) return;
  const { pageIds, ...record } = stored;
  await putDocument(transaction, { ...record, ...changes });
}

/**
 * Every change to a document, its pages or their annotations ends with this, in the same
 * transaction. `updatedAt` always grows, even under a wrong clock, so sync sees each edit.
 */
export async function editDocument(
  transaction: Transaction,
  id: string,
  now: number,
  changes: DocumentChanges = {},
): Promise<void> {
  await updateDocument(transaction, id, { ...changes, syncState: 'local' });
  await execute(
    transaction,
    sql`UPDATE documents SET updatedAt = max(${now}, updatedAt + 1) WHERE id = ${id}`,
  );
}

/** Takes its pages, annotations and index entries with it. Its files are the caller's to remove. */
export function deleteDocument(transaction: Transaction, id: string): Promise<void> {
  return transaction.run('DELETE FROM documents WHERE id = ?', [id]);
}
