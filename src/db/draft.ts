import { draftSchema, type Draft } from '@/model/draft';
import { parseJson } from '@/rules/parseJson';

import type { Reader, Transaction } from './Database';
import { putRow } from './putRow';

/** A damaged draft counts as none, so that it cannot keep the library from opening. */
export async function getDraft(reader: Reader): Promise<Draft | null> {
  const [row] = await reader.all<{ content: string }>('SELECT content FROM draft');
  if (!row) return null;
  return draftSchema.safeParse(parseJson(row.content)).data ?? null;
}

export function putDraft(transaction: Transaction, draft: Draft): Promise<void> {
  const row = { id: 'current', documentId: draft.documentId, content: JSON.stringify(draft) };
  return putRow(transaction, 'draft', row);
}

export function deleteDraft(transaction: Transaction): Promise<void> {
  return transaction.run('DELETE FROM draft');
}
