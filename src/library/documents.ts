import { editDocument, type DocumentChanges } from '@/db/documents';
import { listPlacedDocuments } from '@/db/places';
import { listVaults } from '@/db/vaults';
import { checkedName } from '@/rules/names';

import type { Library } from './Library';

export function editDocuments(
  { db, services }: Library,
  ids: string[],
  changes: DocumentChanges,
): Promise<void> {
  return db.write(async (transaction) => {
    for (const id of ids) await editDocument(transaction, id, services.clock.now(), changes);
  });
}

export async function renameDocument(library: Library, id: string, title: string): Promise<void> {
  await editDocuments(library, [id], { title: checkedName('document', title) });
}

export async function moveDocuments(
  library: Library,
  ids: string[],
  vaultId: string,
): Promise<void> {
  const documents = await listPlacedDocuments(library.db, ids);
  const leftIds = documents.map((document) => document.vaultId).filter((id) => id !== vaultId);
  const vaults = await listVaults(library.db);
  const lockedVault = vaults.find((vault) => vault.locked && leftIds.includes(vault.id));
  if (lockedVault) await library.requireOwner(`Move out of ${lockedVault.name}`);

  await editDocuments(library, ids, { vaultId, filedBy: 'user' });
}
