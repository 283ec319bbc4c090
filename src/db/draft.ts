import { draftSchema, type Draft } from '@/model/draft';

import type { Reader, Transaction } from './Database';
import { putRow } from './putRow';

export async function getDraft(reader: Reader): Promise<Draft | null> {
  const [row] = await reader.all<{ content: string }>('SELECT content FROM draft');
  return row ? draftSchema.parse(JSON.parse(row.content)) : null;
}

export function putDraft(transaction: Transaction, draft: Draft): Promise<void> {
  const row = { id: 'current', documentId: draft.documentId, content: JSON.stringify(draft) };
  return putRow(transaction, 'draft', row);
}

export function deleteDraft(transaction: Transaction): Promise<void> {
  return transaction.run('DELETE FROM draft');
}
