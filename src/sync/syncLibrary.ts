import type { Transaction } from '@/db/Database';
import { getSyncRecord, putSyncRecord, setPushed } from '@/db/syncRecords';
import { includesVersion, LIBRARY_BUNDLE_ID, type Bundle, type LibraryEntry } from '@/model/bundle';

import { currentEntries, mergeIntoLibrary } from './libraryContent';
import type { SyncContext } from './SyncContext';
import { bundleOf, editedVersion, mergedVersion, recordOf, stampOf } from './versions';

export async function receiveLibrary(
  { db, services }: SyncContext,
  remote: Bundle,
  entries: LibraryEntry[],
): Promise<void> {
  await db.write(async (transaction) => {
    await mergeIntoLibrary(transaction, entries);

    const held = await getSyncRecord(transaction, LIBRARY_BUNDLE_ID);
    if (!held || includesVersion(remote.version, held.version.id)) {
      await putSyncRecord(transaction, recordOf(LIBRARY_BUNDLE_ID, remote, true));
    } else {
      const version = mergedVersion(services.newId(), held.version, remote.version);
      await putSyncRecord(transaction, { ...held, version, pushed: false });
    }
  });
}

async function unsentLibrary(
  transaction: Transaction,
  newId: () => string,
): Promise<Bundle | null> {
  const content = { kind: 'library' as const, entries: await currentEntries(transaction) };
  const held = await getSyncRecord(transaction, LIBRARY_BUNDLE_ID);
  if (held?.stamp === stampOf(content)) return held.pushed ? null : bundleOf(held, content);

  const bundle = bundleOf({ version: editedVersion(newId(), held?.version), images: {} }, content);
  await putSyncRecord(transaction, recordOf(LIBRARY_BUNDLE_ID, bundle, false));
  return bundle;
}

export async function sendLibrary({ db, services }: SyncContext): Promise<void> {
  const bundle = await db.writeQuietly((transaction) => unsentLibrary(transaction, services.newId));
  if (!bundle) return;
  await services.syncStore.push(LIBRARY_BUNDLE_ID, bundle);
  await db.writeQuietly((transaction) => setPushed(transaction, [LIBRARY_BUNDLE_ID], true));
}
