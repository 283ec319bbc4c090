import { openDatabase } from '@/db/Database';
import { sweepOldExports } from '@/export/exportFiles';
import type { Services } from '@/services/Services';

import type { Core } from './Core';
import { createLibraryStore } from './libraryStore';
import { createLockStore } from './lockStore';
import { createMessageStore } from './messageStore';
import { createPlanStore } from './planStore';
import { createProcessingStore } from './processingStore';
import { createQueryClient } from './queryClient';
import { createScanStore } from './scanStore';
import { createSettingsStore } from './settingsStore';
import { createSyncStatusStore } from './syncStatusStore';
import { createTimeStore } from './timeStore';

export type OpenApp = Awaited<ReturnType<typeof openApp>>;

/** The one place where the app is wired together. Unfinished work resumes from here. */
export async function openApp(services: Services) {
  const timeStore = createTimeStore(services);
  const [db, settingsStore, planStore] = await Promise.all([
    openDatabase(services.sql),
    createSettingsStore(services),
    createPlanStore(services, timeStore),
  ]);
  const messageStore = createMessageStore();
  const core: Core = { services, db, settingsStore, timeStore, planStore, messageStore };

  const lockStore = await createLockStore(core);
  const libraryStore = createLibraryStore(core, { lockStore });
  const scanStore = await createScanStore(core, { lockStore, libraryStore });
  const processingStore = createProcessingStore(core);
  const syncStatusStore = createSyncStatusStore(core, { processingStore });
  const queryClient = createQueryClient(db);

  // Housekeeping: what fails now is tried again at the next launch.
  sweepOldExports(services).catch(() => {});

  return {
    ...core,
    lockStore,
    libraryStore,
    scanStore,
    processingStore,
    syncStatusStore,
    queryClient,
  };
}
