import type { Reader } from '@/db/Database';
import { getDocument } from '@/db/documents';
import { markFolderToSweep } from '@/db/storedFiles';
import {
  belongToOthers,
  getSyncRecord,
  isDocumentBusy,
  PURGED_STAMP,
  putSyncRecord,
  setPushed,
} from '@/db/syncRecords';
import { imageNamesOf, includesVersion, type Bundle } from '@/model/bundle';
import type { ScanDocument } from '@/model/document';
import { documentFolder } from '@/model/paths';
import type { Files } from '@/services/Files';

import { settleConflict } from './conflicts';
import { storeDocumentContent } from './documentContent';
import { imagePath } from './imagePath';
import { localBundle } from './localBundle';
import type { SyncContext } from './SyncContext';
import { mergedVersion, recordOf, stampOf } from './versions';

/** A document to be stored: the one that changed, or its conflict copy. */
interface Arrival {
  id: string;
  bundle: Bundle;
  hasCloudImages: boolean;
  syncState: ScanDocument['syncState'];
}

async function planArrivals(
  { db, services }: SyncContext,
  id: string,
  local: Bundle | null,
  remote: Bundle,
): Promise<Arrival[]> {
  if (!local || includesVersion(remote.version, local.version.id)) {
    return [{ id, bundle: remote, hasCloudImages: true, syncState: 'synced' }];
  }

  const { winner, loser, copy } = settleConflict(local, remote);
  const version = mergedVersion(services.newId(), winner.version, loser.version);
  // A merge uploads its images afresh, since either side may be removing what the other needs.
  const bundle = { ...winner, version, images: {} };
  const merge: Arrival = { id, bundle, hasCloudImages: winner === remote, syncState: 'local' };

  if (!copy || (await getSyncRecord(db, copy.id))) return [merge];
  return [merge, { ...copy, hasCloudImages: loser === remote, syncState: 'conflict' }];
}

function claimsOthersRows(reader: Reader, id: string, { content }: Bundle): Promise<boolean> {
  const pages = content.kind === 'document' ? content.pages : [];
  const rows = pages.flatMap((page) => [page, ...page.annotations]);
  return belongToOthers(
    reader,
    id,
    rows.map((row) => row.id),
  );
}

async function copyHeldImages(
  files: Files,
  fromId: string,
  { id, bundle }: Arrival,
): Promise<void> {
  for (const name of imageNamesOf(bundle.content)) {
    const held = imagePath(fromId, name);
    if ((await files.size(held)) !== null) await files.copy(held, imagePath(id, name));
  }
}

async function wasTouchedSince(reader: Reader, id: string, local: Bundle | null): Promise<boolean> {
  const document = await getDocument(reader, id);
  const stampNow = document ? String(document.updatedAt) : PURGED_STAMP;
  const stampBefore = local ? stampOf(local.content) : PURGED_STAMP;
  return stampNow !== stampBefore || isDocumentBusy(reader, id);
}

async function removeReplacedImages(
  files: Files,
  local: Bundle,
  { id, bundle }: Arrival,
): Promise<void> {
  if (bundle.content.kind === 'purged') return files.remove(documentFolder(id));
  const kept = imageNamesOf(bundle.content);
  for (const name of imageNamesOf(local.content)) {
    if (!kept.includes(name)) await files.remove(imagePath(id, name));
  }
}

/** Takes in a version that this device has not seen. Nothing changes until all its images are here. */
export async function receiveDocument(
  context: SyncContext,
  id: string,
  remote: Bundle,
): Promise<void> {
  const { db, report } = context;
  const { files, syncStore, newId } = context.services;

  if (await claimsOthersRows(db, id, remote)) return report('damaged');
  const held = await db.writeQuietly((transaction) => localBundle(transaction, id, newId));
  if (held === 'busy') return;
  const local = held === 'unknown' ? null : held;
  const arrivals = await planArrivals(context, id, local, remote);

  for (const arrival of arrivals) {
    await db.writeQuietly((transaction) => markFolderToSweep(transaction, arrival.id));
    if (arrival.id !== id) await copyHeldImages(files, id, arrival);
    const problem = arrival.hasCloudImages && (await syncStore.fetchImages(id, remote, arrival.id));
    if (!problem) continue;

    // In a conflict the other device may be waiting for our images just as we wait for its own.
    const isConflict = arrival.syncState !== 'synced';
    if (isConflict) await db.writeQuietly((transaction) => setPushed(transaction, [id], false));
    return report(problem);
  }

  const stored = await db.write(async (transaction) => {
    // If the user edited it during the download, the next run finds a conflict instead.
    if (await wasTouchedSince(transaction, id, local)) return false;
    for (const { id: arrivedId, bundle, syncState } of arrivals) {
      await storeDocumentContent(transaction, arrivedId, bundle.content, syncState);
      await putSyncRecord(transaction, recordOf(arrivedId, bundle, syncState === 'synced'));
    }
    return true;
  });
  if (stored && local) await removeReplacedImages(files, local, arrivals[0]);
}
