import { eraseDatabase } from '@/db/eraseDatabase';
import { DOCUMENTS_FOLDER } from '@/model/paths';
import { UserError } from '@/model/UserError';

import type { OpenApp } from './openApp';

async function eraseThisDevice({
  db,
  services,
  processingStore,
  scanStore,
}: OpenApp): Promise<void> {
  const { files, cache } = services;
  const releaseQueue = processingStore.getState().hold();
  try {
    await scanStore.getState().discard();
    await scanStore.getState().whenIdle();
    await processingStore.getState().whenIdle();
    for (const path of await cache.list('')) await cache.remove(path);
    // Rows go before files: if the app is killed between them, the next launch sweeps the files.
    await eraseDatabase(db);
    await files.remove(DOCUMENTS_FOLDER);
    // Last, because it needs free space.
    await db.compact();
  } finally {
    releaseQueue();
  }
}

/** Keeps only the entitlement, today's quota and the Library's sort order. */
export async function deleteAllData(
  app: OpenApp,
  { cloudToo }: { cloudToo: boolean },
): Promise<void> {
  const settings = app.settingsStore.getState();
  const sync = app.syncStatusStore.getState();

  const isOwner = await app.lockStore.getState().authenticate('Delete all data');
  if (!isOwner) throw new UserError('Nothing was deleted, because this device was not unlocked.');

  // Sync stops first, or it would pass the deletions on to the user's other devices.
  await settings.update({ syncEnabled: false });
  await sync.whenIdle();
  if (cloudToo) await sync.eraseCloudCopy();

  await eraseThisDevice(app);
  await settings.reset();
  await app.libraryStore.getState().sortBy('newest');
}
