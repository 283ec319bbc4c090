import type { Transaction } from '@/db/Database';
import { editDocument } from '@/db/documents';
import { listPlacedDocuments } from '@/db/places';
import { markFolderToSweep } from '@/db/storedFiles';
import { getSyncRecord, setPushed } from '@/db/sync/syncRecords';
import { listVaults } from '@/db/vaults';
import { imageNamesOf, type Bundle } from '@/model/bundle';
import type { SyncProblem } from '@/services/SyncStore';

import { imagePath } from '../imagePath';
import type { SyncContext } from '../SyncContext';
import { mergedVersion } from '../versions';
import { commitArrival, downloadImages, storeBundle, type Arrival } from './arrival';
import { settleConflict, type ConflictCopy } from './settleConflict';

async function copyImages(
  { db, services: { files } }: SyncContext,
  fromId: string,
  copy: ConflictCopy,
): Promise<void> {
  await db.writeQuietly((transaction) => markFolderToSweep(transaction, copy.id));
  for (const name of imageNamesOf(copy.bundle.content)) {
    const held = imagePath(fromId, name);
    if ((await files.size(held)) !== null) await files.copy(held, imagePath(copy.id, name));
  }
}

/** A document and its copy show the same pages, so if one is in a locked vault the other joins it. */
async function lockAlike(transaction: Transaction, ids: string[], now: number): Promise<void> {
  const documents = await listPlacedDocuments(transaction, ids);
  const vaults = await listVaults(transaction);
  const isLocked = (vaultId: string) => vaults.some(({ id, locked }) => id === vaultId && locked);

  const lockedVaultId = documents.map(({ vaultId }) => vaultId).find(isLocked);
  const exposed = documents.find(({ vaultId }) => !isLocked(vaultId));
  if (lockedVaultId && exposed) {
    await editDocument(transaction, exposed.id, now, { vaultId: lockedVaultId });
  }
}

/** Makes the winner a version that descends from both sides, and the loser a document of its own. */
export async function receiveConflict(
  context: SyncContext,
  arrival: Arrival & { local: Bundle },
): Promise<SyncProblem | null> {
  const { db, services } = context;
  const { id, local, remote } = arrival;
  const { winner, loser, copy } = settleConflict(local, remote);
  const newCopy = copy && !(await getSyncRecord(db, copy.id)) ? copy : null;

  const keepsRemote = winner === remote || newCopy !== null;
  const problem = keepsRemote ? await downloadImages(context, arrival) : null;
  if (problem) {
    // The other device may be waiting for our images just as we wait for its own.
    await db.writeQuietly((transaction) => setPushed(transaction, [id], false));
    return problem;
  }
  if (newCopy) await copyImages(context, id, newCopy);

  const version = mergedVersion(services.newId(), winner.version, loser.version);
  // A merge uploads its images afresh, since either side may be removing what the other needs.
  const merged = { ...winner, version, images: {} };

  await commitArrival(context, arrival, merged, async (transaction, now) => {
    await storeBundle(transaction, id, merged, 'local', now);
    if (!newCopy) return;
    await storeBundle(transaction, newCopy.id, newCopy.bundle, 'conflict', now);
    await lockAlike(transaction, [id, newCopy.id], now);
  });
  return null;
}
