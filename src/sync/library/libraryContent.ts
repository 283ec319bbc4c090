import type { Transaction } from '@/db/Database';
import { deleteSignature, listSignatures, putSignature } from '@/db/signatures';
import { getLibraryEntries, listLibraryEntries, putLibraryEntry } from '@/db/sync/libraryEntries';
import { deleteTag, listTags, putTag } from '@/db/tags';
import { deleteVault, listDocumentIdsInVault, listVaults, putVault } from '@/db/vaults';
import type { LibraryEntry, LibraryItem } from '@/model/bundle';
import type { ScanDocument } from '@/model/document';

import { changedEntries, mergeEntries, withLocalEdits } from './libraryEntries';

async function listVaultsAndTags(transaction: Transaction): Promise<LibraryItem[]> {
  const items: LibraryItem[] = [];
  for (const fields of await listVaults(transaction)) items.push({ kind: 'vault', fields });
  for (const fields of await listTags(transaction)) items.push({ kind: 'tag', fields });
  return items;
}

async function putEntries(transaction: Transaction, entries: LibraryEntry[]): Promise<void> {
  for (const entry of entries) await putLibraryEntry(transaction, entry);
}

/** The vaults, tags and signatures as they are now, with the user's latest edits counted. */
export async function currentEntries(
  transaction: Transaction,
  now: number,
): Promise<LibraryEntry[]> {
  const items = await listVaultsAndTags(transaction);
  for (const fields of await listSignatures(transaction)) items.push({ kind: 'signature', fields });

  const stored = await listLibraryEntries(transaction);
  const entries = withLocalEdits(stored, items, now);
  await putEntries(transaction, changedEntries(stored, entries));
  return entries;
}

/** The same for one document's vault and tags alone, since it is asked for every document. */
export async function entriesOfDocument(
  transaction: Transaction,
  { vaultId, tagIds }: ScanDocument,
  now: number,
): Promise<LibraryEntry[]> {
  const ids = [vaultId, ...tagIds];
  const items = (await listVaultsAndTags(transaction)).filter(({ fields }) =>
    ids.includes(fields.id),
  );

  const stored = await getLibraryEntries(transaction, ids);
  const entries = withLocalEdits(stored, items, now).filter(({ id }) => ids.includes(id));
  await putEntries(transaction, changedEntries(stored, entries));
  return entries;
}

function putItem(transaction: Transaction, { kind, fields }: LibraryItem): Promise<void> {
  if (kind === 'vault') return putVault(transaction, fields);
  if (kind === 'tag') return putTag(transaction, fields);
  return putSignature(transaction, fields);
}

async function deleteItem(transaction: Transaction, id: string): Promise<void> {
  // A vault that still holds documents here stays, and so comes back on the other devices too.
  const documentIds = await listDocumentIdsInVault(transaction, id);
  if (documentIds.length === 0) await deleteVault(transaction, id);
  await deleteTag(transaction, id);
  await deleteSignature(transaction, id);
}

export async function mergeIntoLibrary(
  transaction: Transaction,
  theirs: LibraryEntry[],
  now: number,
): Promise<void> {
  // Most documents bring only entries that are known here already.
  const ids = theirs.map(({ id }) => id);
  if (changedEntries(await getLibraryEntries(transaction, ids), theirs).length === 0) return;

  const ours = await currentEntries(transaction, now);
  for (const entry of changedEntries(ours, mergeEntries(ours, theirs))) {
    await putLibraryEntry(transaction, entry);
    if (entry.item) await putItem(transaction, entry.item);
    else await deleteItem(transaction, entry.id);
  }
}

/** Brings a deleted vault back, with its lock, for a document that was put in it elsewhere. */
export async function reviveVault(
  transaction: Transaction,
  id: string,
  theirs: LibraryEntry[],
): Promise<void> {
  const exists = (await listVaults(transaction)).some((vault) => vault.id === id);
  const item = theirs.find((entry) => entry.id === id)?.item;
  if (!exists && item) await putItem(transaction, item);
}
