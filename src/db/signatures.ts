import { MAX_SIGNATURES, type Signature } from '@/model/annotation';
import { UserError } from '@/model/UserError';

import type { Reader, Transaction } from './Database';
import { putRow } from './putRow';

type SignatureRow = Omit<Signature, 'strokes'> & { strokes: string };

export async function listSignatures(reader: Reader): Promise<Signature[]> {
  const rows = await reader.all<SignatureRow>('SELECT * FROM signatures ORDER BY createdAt, id');
  return rows.map((row) => ({ ...row, strokes: JSON.parse(row.strokes) }));
}

export function putSignature(transaction: Transaction, signature: Signature): Promise<void> {
  const row = { ...signature, strokes: JSON.stringify(signature.strokes) };
  return putRow(transaction, 'signatures', row);
}

export function deleteSignature(transaction: Transaction, id: string): Promise<void> {
  return transaction.run('DELETE FROM signatures WHERE id = ?', [id]);
}

/** Sync can bring in more than the limit. Those stay, and a new one still takes the place of one. */
export async function saveSignature(
  transaction: Transaction,
  signature: Signature,
  replacedId?: string,
): Promise<void> {
  const saved = (await listSignatures(transaction)).filter(({ id }) => id !== signature.id);
  const replaced = saved.find(({ id }) => id === replacedId);
  if (!replaced && saved.length >= MAX_SIGNATURES) {
    throw new UserError(`You can keep ${MAX_SIGNATURES} signatures. Choose one to replace.`);
  }
  if (replaced) await deleteSignature(transaction, replaced.id);
  await putSignature(transaction, signature);
}
