import type { Tag } from '@/model/tag';

import type { Reader, Transaction } from './Database';
import { putRow } from './putRow';

export function listTags(reader: Reader): Promise<Tag[]> {
  return reader.all<Tag>('SELECT id, name, color FROM tags ORDER BY name, id');
}

export function putTag(transaction: Transaction, tag: Tag): Promise<void> {
  return putRow(transaction, 'tags', tag);
}

export function deleteTag(transaction: Transaction, id: string): Promise<void> {
  return transaction.run('DELETE FROM tags WHERE id = ?', [id]);
}
