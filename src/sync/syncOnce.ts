import { markPdfsUnpublished } from '@/db/publishedPdfs';
import { getSyncRecord, listDocumentsToSend, listHeldVersions, setPushed } from '@/db/syncRecords';
import { includesVersion, LIBRARY_BUNDLE_ID } from '@/model/bundle';

import { publishPdfs, withdrawPdfs } from './pdfFolder';
import { receiveDocument } from './receiveDocument';
import { sendDocument } from './sendDocument';
import type { SyncContext } from './SyncContext';
import { receiveLibrary, sendLibrary } from './syncLibrary';

async function receive(context: SyncContext, id: string): Promise<void> {
  const { bundles, problems } = await context.services.syncStore.resolve(id);
  for (const problem of problems) context.report(problem);

  for (const remote of bundles) {
    const held = await getSyncRecord(context.db, id);
    if (held && includesVersion(held.version, remote.version.id)) continue;

    const { content } = remote;
    if (content.kind === 'library') await receiveLibrary(context, remote, content.entries);
    else await receiveDocument(context, id, remote);
  }
}

/** One full exchange with the cloud. It can stop or fail at any point, and simply be run again. */
export async function syncOnce(context: SyncContext): Promise<void> {
  const { db, services, mayGoOn } = context;

  const { changed, behind } = await services.syncStore.pull(await listHeldVersions(db));
  // What the cloud lacks is sent again. Only a purged bundle ever deletes anything here.
  await db.writeQuietly(async (transaction) => {
    await setPushed(transaction, behind, false);
    await markPdfsUnpublished(transaction, behind);
  });

  // Documents come before the library, so that they have left a vault when its deletion arrives.
  for (const id of changed) {
    if (!mayGoOn()) return;
    if (id !== LIBRARY_BUNDLE_ID) await receive(context, id);
  }
  if (changed.includes(LIBRARY_BUNDLE_ID)) await receive(context, LIBRARY_BUNDLE_ID);

  // This comes before any upload, so that a full cloud cannot keep a locked vault's PDFs on show.
  await withdrawPdfs(context);

  await sendLibrary(context);
  for (const id of await listDocumentsToSend(db)) {
    if (!mayGoOn()) return;
    await sendDocument(context, id);
  }
  await publishPdfs(context);
}
