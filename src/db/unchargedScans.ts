import type { Reader, Transaction } from './Database';

/** Oldest first. */
export async function listUnchargedScans(reader: Reader): Promise<string[]> {
  const rows = await reader.all<{ id: string }>('SELECT id FROM unchargedScans ORDER BY rowid');
  return rows.map((row) => row.id);
}

export function addUnchargedScan(transaction: Transaction, id: string): Promise<void> {
  return transaction.run('INSERT INTO unchargedScans (id) VALUES (?)', [id]);
}

export function deleteUnchargedScan(transaction: Transaction, id: string): Promise<void> {
  return transaction.run('DELETE FROM unchargedScans WHERE id = ?', [id]);
}
