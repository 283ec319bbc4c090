import { yieldToScreen } from '@/async/yieldToScreen';
import { getDocument, updateDocument } from '@/db/documents';
import { putSyncRecord, setPushed } from '@/db/sync/syncRecords';
import { imageNamesOf, type Bundle } from '@/model/bundle';
import type { SyncProblem } from '@/services/SyncStore';

import { imagePath } from '../imagePath';
import type { SyncContext } from '../SyncContext';
import { recordOf } from '../versions';
import { localBundle } from './localBundle';

async function pushWithImages(
  { db, services, mayGoOn }: SyncContext,
  id: string,
  local: Bundle,
): Promise<SyncProblem | null> {
  const { files, syncStore } = services;
  const images = { ...local.images };

  for (const name of imageNamesOf(local.content)) {
    if (!mayGoOn()) return 'waiting';
    if (name in images) continue;
    const path = imagePath(id, name);
    const size = await files.size(path);
    if (size === null) return 'missingImage';
    images[name] = { size, checksum: await files.checksum(path), sentIn: local.version.id };
    await yieldToScreen();
  }

  const bundle = { ...local, images };
  await db.writeQuietly((transaction) => putSyncRecord(transaction, recordOf(id, bundle, false)));
  return syncStore.push(id, bundle, mayGoOn);
}

export async function sendDocument(context: SyncContext, id: string): Promise<void> {
  const { db, report } = context;
  const local = await localBundle(context, id);
  if (local === 'busy') return report('busy');
  if (local === null) return;

  let pushed = false;
  await db.writeQuietly((transaction) =>
    updateDocument(transaction, id, { syncState: 'uploading' }),
  );
  try {
    const problem = await pushWithImages(context, id, local);
    if (problem) report(problem);
    pushed = problem === null;
  } finally {
    await db.writeQuietly(async (transaction) => {
      await setPushed(transaction, [id], pushed);
      // An edit during the upload has made it "local" again already.
      if ((await getDocument(transaction, id))?.syncState !== 'uploading') return;
      await updateDocument(transaction, id, { syncState: pushed ? 'synced' : 'local' });
    });
  }
}
