import type { Transaction } from '@/db/Database';
import { deleteSignature, listSignatures, putSignature } from '@/db/signatures';
import { listLibraryEntries, putLibraryEntry } from '@/db/syncRecords';
import { deleteTag, listTags, putTag } from '@/db/tags';
import { deleteVault, listDocumentIdsInVault, listVaults, putVault } from '@/db/vaults';
import type { LibraryEntry, LibraryItem } from '@/model/bundle';

import { changedEntries, mergeEntries, withLocalEdits } from './libraryEntries';

/** The vaults, tags and signatures as they are now, with the user's latest edits counted. */
export async function currentEntries(
  transaction: Transaction,
  now: number,
): Promise<LibraryEntry[]> {
  const items: LibraryItem[] = [];
  for (const fields of await listVaults(transaction)) items.push({ kind: 'vault', fields });
  for (const fields of await listTags(transaction)) items.push({ kind: 'tag', fields });
  for (const fields of await listSignatures(transaction)) items.push({ kind: 'signature', fields });

  const stored = await listLibraryEntries(transaction);
  const entries = withLocalEdits(stored, items, now);
  for (const entry of changedEntries(stored, entries)) await putLibraryEntry(transaction, entry);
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
