import type { Signature } from '@/model/annotation';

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
