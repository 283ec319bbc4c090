import type { Transaction } from '@/db/Database';
import { editDocument, getDocument } from '@/db/documents';
import { listVaults } from '@/db/vaults';
import type { Vault } from '@/model/vault';
import { vaultIdForText } from '@/rules/filing';

/**
 * Files a document that nobody has filed yet, and returns the vault that its words chose, if they
 * chose one. They get this one chance, so reading a page again never moves a document.
 */
export async function fileByWords(
  transaction: Transaction,
  documentId: string,
  firstPageText: string,
  now: number,
): Promise<Vault | null> {
  const document = await getDocument(transaction, documentId);
  if (document?.filedBy !== 'nobody') return null;

  const chosenId = vaultIdForText(firstPageText);
  const vaultId = chosenId ?? document.vaultId;
  await editDocument(transaction, documentId, now, { vaultId, filedBy: 'words' });

  const vaults = await listVaults(transaction);
  return vaults.find((vault) => vault.id === chosenId) ?? null;
}
