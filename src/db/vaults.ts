import type { Vault } from '@/model/vault';

import type { Reader, Transaction } from './Database';
import { putRow } from './putRow';

type VaultRow = Omit<Vault, 'preset' | 'locked'> & { preset: number; locked: number };

export async function listVaults(reader: Reader): Promise<Vault[]> {
  const rows = await reader.all<VaultRow>('SELECT * FROM vaults ORDER BY sortOrder, id');
  return rows.map((row) => ({ ...row, preset: row.preset === 1, locked: row.locked === 1 }));
}

/** Hidden documents too. */
export async function listDocumentIdsInVault(reader: Reader, id: string): Promise<string[]> {
  const rows = await reader.all<{ id: string }>('SELECT id FROM documents WHERE vaultId = ?', [id]);
  return rows.map((row) => row.id);
}

export function putVault(transaction: Transaction, vault: Vault): Promise<void> {
  const row = { ...vault, preset: Number(vault.preset), locked: Number(vault.locked) };
  return putRow(transaction, 'vaults', row);
}

/** Its documents must have been moved first. */
export function deleteVault(transaction: Transaction, id: string): Promise<void> {
  return transaction.run('DELETE FROM vaults WHERE id = ?', [id]);
}
