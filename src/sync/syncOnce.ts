import { markPdfsToCheck } from '@/db/sync/publishedPdfs';
import {
  getSyncRecord,
  listDocumentsToSend,
  listHeldVersions,
  setPushed,
} from '@/db/sync/syncRecords';
import { includesVersion, LIBRARY_BUNDLE_ID } from '@/model/bundle';

import { receiveDocument } from './documents/receiveDocument';
import { sendDocument } from './documents/sendDocument';
import { receiveLibrary, receiveLibraryEdits, sendLibrary } from './library/syncLibrary';
import { publishPdfs, withdrawPdfs } from './pdfFolder';
import type { SyncContext } from './SyncContext';

const NOTHING_NEW = { bundles: [], problems: [] };

async function readUnseenVersions({ db, services, report }: SyncContext, id: string) {
  const { bundles, problems } = await services.syncStore.resolve(id);
  for (const problem of problems) report(problem);

  const held = await getSyncRecord(db, id);
  const unseen = bundles.filter(
    ({ version }) => !held || !includesVersion(held.version, version.id),
  );
  return { bundles: unseen, problems };
}

async function receiveDocuments(context: SyncContext, ids: string[]): Promise<void> {
  for (const id of ids) {
    if (!context.mayGoOn()) return;
    for (const remote of (await readUnseenVersions(context, id)).bundles) {
      const problem = await receiveDocument(context, id, remote);
      if (problem) context.report(problem);
    }
  }
}

async function receiveChanges(context: SyncContext, changed: string[]) {
  const library = changed.includes(LIBRARY_BUNDLE_ID)
    ? await readUnseenVersions(context, LIBRARY_BUNDLE_ID)
    : NOTHING_NEW;
  // A version that cannot be read yet may hold a lock. A damaged one is not waited for.
  const knowsLocks = library.problems.every((problem) => problem === 'damaged');
  const documentIds = changed.filter((id) => id !== LIBRARY_BUNDLE_ID);

  for (const remote of library.bundles) await receiveLibraryEdits(context, remote);
  if (knowsLocks) await receiveDocuments(context, documentIds);
  for (const remote of library.bundles) {
    if (context.mayGoOn()) await receiveLibrary(context, remote);
  }
  return { knowsLocks };
}

async function sendChanges(context: SyncContext): Promise<void> {
  await sendLibrary(context);
  for (const id of await listDocumentsToSend(context.db)) {
    if (!context.mayGoOn()) return;
    await sendDocument(context, id);
  }
}

/** One full exchange with the cloud. It can stop or fail at any point, and simply be run again. */
export async function syncOnce(context: SyncContext): Promise<void> {
  const { db, services, mayGoOn } = context;

  // First of all, so that neither a full phone nor a full cloud keeps a locked vault's PDFs on show.
  await withdrawPdfs(context);

  const { changed, behind } = await services.syncStore.pull(await listHeldVersions(db));
  // What the cloud lacks is sent again. Only a purged bundle ever deletes anything here.
  await db.writeQuietly(async (transaction) => {
    await setPushed(transaction, behind, false);
    await markPdfsToCheck(transaction, behind);
  });

  const { knowsLocks } = await receiveChanges(context, changed);
  if (!mayGoOn()) return;
  if (changed.length > 0) await withdrawPdfs(context);

  await sendChanges(context);
  if (knowsLocks) await publishPdfs(context);
}
