import type { Reader, Transaction } from '@/db/Database';
import { getDocument } from '@/db/documents';
import { markFolderToSweep } from '@/db/storedFiles';
import { isDocumentBusy, putSyncRecord } from '@/db/sync/syncRecords';
import { imageNamesOf, type Bundle } from '@/model/bundle';
import type { ScanDocument } from '@/model/document';
import { documentFolder } from '@/model/paths';
import type { Files } from '@/services/Files';
import type { SyncProblem } from '@/services/SyncStore';

import { imagePath } from '../imagePath';
import type { SyncContext } from '../SyncContext';
import { recordOf } from '../versions';
import { storeDocumentContent } from './documentContent';

/** A version from the cloud that this device has not seen, and what the device held as it came. */
export interface Arrival {
  id: string;
  remote: Bundle;
  local: Bundle | null;
}

/** They go beside the document's present images. If they are never used, a launch sweeps them. */
export async function downloadImages(
  { db, services, mayGoOn }: SyncContext,
  { id, remote }: Arrival,
): Promise<SyncProblem | null> {
  await db.writeQuietly((transaction) => markFolderToSweep(transaction, id));
  return services.syncStore.fetchImages(id, remote, mayGoOn);
}

export async function storeBundle(
  transaction: Transaction,
  id: string,
  bundle: Bundle,
  syncState: ScanDocument['syncState'],
  now: number,
): Promise<void> {
  await storeDocumentContent(transaction, id, bundle.content, syncState, now);
  await putSyncRecord(transaction, recordOf(id, bundle, syncState === 'synced'));
}

async function isUntouched(reader: Reader, { id, local }: Arrival): Promise<boolean> {
  const before = local?.content.kind === 'document' ? local.content.document : null;
  const now = await getDocument(reader, id);
  return now?.updatedAt === before?.updatedAt && !(await isDocumentBusy(reader, id));
}

async function removeOtherImages(files: Files, { id, local, remote }: Arrival, kept: Bundle) {
  if (kept.content.kind === 'purged') return files.remove(documentFolder(id));

  const keptNames = imageNamesOf(kept.content);
  const names = [local, remote].flatMap((side) => (side ? imageNamesOf(side.content) : []));
  for (const name of names) {
    if (!keptNames.includes(name)) await files.remove(imagePath(id, name));
  }
}

/**
 * Runs `store`, then removes the images that `kept` does not use. If the user made an edit or
 * opened an editor during the download it does neither, and the next run starts afresh.
 */
export async function commitArrival(
  { db, services, mayGoOn }: SyncContext,
  arrival: Arrival,
  kept: Bundle,
  store: (transaction: Transaction, now: number) => Promise<void>,
): Promise<void> {
  const isStored = await db.write(async (transaction) => {
    if (!mayGoOn() || !(await isUntouched(transaction, arrival))) return false;
    await store(transaction, services.clock.now());
    return true;
  });
  if (isStored) await removeOtherImages(services.files, arrival, kept);
}
