import type { Tag } from '@/model/tag';
import { foldText } from '@/rules/text/foldText';

import type { Reader, Transaction } from './Database';
import { putRow } from './putRow';
import { listOf, select, sql } from './sql';

export function listTags(reader: Reader): Promise<Tag[]> {
  return reader.all<Tag>('SELECT id, name, color FROM tags ORDER BY foldedName, id');
}

/** The tags that every one of these documents has. */
export async function listSharedTagIds(reader: Reader, documentIds: string[]): Promise<string[]> {
  const rows = await select<{ tagId: string }>(
    reader,
    sql`SELECT tagId FROM documentTags WHERE documentId IN ${listOf(documentIds)}
        GROUP BY tagId HAVING count(*) = ${documentIds.length}`,
  );
  return rows.map((row) => row.tagId);
}

/** Hidden documents too. */
export async function listDocumentIdsWithTag(reader: Reader, id: string): Promise<string[]> {
  const query = 'SELECT documentId FROM documentTags WHERE tagId = ?';
  const rows = await reader.all<{ documentId: string }>(query, [id]);
  return rows.map((row) => row.documentId);
}

export function putTag(transaction: Transaction, tag: Tag): Promise<void> {
  return putRow(transaction, 'tags', { ...tag, foldedName: foldText(tag.name) });
}

export function deleteTag(transaction: Transaction, id: string): Promise<void> {
  return transaction.run('DELETE FROM tags WHERE id = ?', [id]);
}
