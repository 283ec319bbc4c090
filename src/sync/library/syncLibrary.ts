import type { Transaction } from '@/db/Database';
import { getSyncRecord, putSyncRecord, setPushed } from '@/db/sync/syncRecords';
import { includesVersion, LIBRARY_BUNDLE_ID, type Bundle, type LibraryEntry } from '@/model/bundle';

import type { SyncContext } from '../SyncContext';
import { bundleOf, editedVersion, mergedVersion, recordOf, stampOf } from '../versions';
import { currentEntries, mergeIntoLibrary } from './libraryContent';

function entriesOf({ content }: Bundle): LibraryEntry[] {
  return content.kind === 'library' ? content.entries : [];
}

/** Takes in everything but the deletions, which wait until the documents have left their vaults. */
export function receiveLibraryEdits({ db, services }: SyncContext, remote: Bundle): Promise<void> {
  const living = entriesOf(remote).filter(({ item }) => item !== null);
  return db.write((transaction) => mergeIntoLibrary(transaction, living, services.clock.now()));
}

export async function receiveLibrary({ db, services }: SyncContext, remote: Bundle): Promise<void> {
  await db.write(async (transaction) => {
    await mergeIntoLibrary(transaction, entriesOf(remote), services.clock.now());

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
  { clock, newId }: SyncContext['services'],
): Promise<Bundle | null> {
  const entries = await currentEntries(transaction, clock.now());
  const content = { kind: 'library' as const, entries };
  const held = await getSyncRecord(transaction, LIBRARY_BUNDLE_ID);
  if (held?.stamp === stampOf(content)) return held.pushed ? null : bundleOf(held, content);

  const bundle = bundleOf({ version: editedVersion(newId(), held?.version), images: {} }, content);
  await putSyncRecord(transaction, recordOf(LIBRARY_BUNDLE_ID, bundle, false));
  return bundle;
}

export async function sendLibrary({ db, services, mayGoOn }: SyncContext): Promise<void> {
  const bundle = await db.writeQuietly((transaction) => unsentLibrary(transaction, services));
  if (!bundle) return;
  await services.syncStore.push(LIBRARY_BUNDLE_ID, bundle, mayGoOn);
  await db.writeQuietly((transaction) => setPushed(transaction, [LIBRARY_BUNDLE_ID], true));
}
