import { LIBRARY_BUNDLE_ID, type Bundle, type Version } from '@/model/bundle';

import type { Reader, Transaction } from '../Database';
import { putRow } from '../putRow';
import { execute, listOf, sql } from '../sql';

export const PURGED_STAMP = 'purged';

/** The version of a bundle that this device holds. */
export interface SyncRecord extends Pick<Bundle, 'version' | 'images'> {
  id: string;
  /** Tells whether the content has changed since. For a document it is `updatedAt`. */
  stamp: string;
  pushed: boolean;
}

type SyncRecordRow = Record<'id' | 'version' | 'images' | 'stamp', string> & { pushed: number };

/** Sync leaves a document alone while the page queue or Edit pages is at work on it. */
const BUSY_DOCUMENT_IDS = `
  SELECT documentId FROM pages WHERE stage IN ('toRender', 'toRead')
  UNION SELECT documentId FROM draft`;

export async function isDocumentBusy(reader: Reader, id: string): Promise<boolean> {
  const rows = await reader.all(`SELECT 1 WHERE ? IN (${BUSY_DOCUMENT_IDS})`, [id]);
  return rows.length > 0;
}

export async function getSyncRecord(reader: Reader, id: string): Promise<SyncRecord | null> {
  const [row] = await reader.all<SyncRecordRow>('SELECT * FROM syncRecords WHERE id = ?', [id]);
  if (!row) return null;
  return {
    ...row,
    version: JSON.parse(row.version),
    images: JSON.parse(row.images),
    pushed: row.pushed === 1,
  };
}

export function putSyncRecord(transaction: Transaction, record: SyncRecord): Promise<void> {
  return putRow(transaction, 'syncRecords', {
    ...record,
    version: JSON.stringify(record.version),
    images: JSON.stringify(record.images),
    pushed: Number(record.pushed),
  });
}

export function setPushed(transaction: Transaction, ids: string[], pushed: boolean): Promise<void> {
  return execute(
    transaction,
    sql`UPDATE syncRecords SET pushed = ${Number(pushed)} WHERE id IN ${listOf(ids)}`,
  );
}

export async function listHeldVersions(reader: Reader): Promise<Map<string, Version>> {
  const rows = await reader.all<{ id: string; version: string }>(
    'SELECT id, version FROM syncRecords',
  );
  return new Map(rows.map(({ id, version }) => [id, JSON.parse(version)]));
}

/**
 * The retry queue. It is worked out from what is stored, so it outlives a restart. New documents
 * come first, so a conflict copy is safe in the cloud before the version it came from is removed.
 */
export async function listDocumentsToSend(reader: Reader): Promise<string[]> {
  const rows = await reader.all<{ id: string }>(
    `SELECT id FROM documents FULL JOIN syncRecords USING (id)
     WHERE (NOT pushed OR stamp IS NOT coalesce(CAST(updatedAt AS TEXT), ?)) AND id != ?
     ORDER BY json_array_length(version, '$.ancestors')`,
    [PURGED_STAMP, LIBRARY_BUNDLE_ID],
  );
  return rows.map(({ id }) => id);
}

/** Whether any of these ids is that of a page or an annotation of some other document. */
export async function belongToOthers(
  reader: Reader,
  documentId: string,
  ids: string[],
): Promise<boolean> {
  const rows = await reader.all(
    `SELECT 1 FROM json_each(?) AS claimed
     LEFT JOIN annotations ON annotations.id = claimed.value
     JOIN pages ON pages.id = coalesce(annotations.pageId, claimed.value)
     WHERE pages.documentId != ? LIMIT 1`,
    [JSON.stringify(ids), documentId],
  );
  return rows.length > 0;
}
