import { createStore, type StoreApi } from 'zustand/vanilla';

import { getSyncRecord } from '@/db/sync/syncRecords';
import { LIBRARY_BUNDLE_ID } from '@/model/bundle';
import { UserError } from '@/model/UserError';
import { isDiskFull } from '@/rules/errorMessage';
import { ProRequiredError } from '@/rules/plans';
import { onReturnToApp } from '@/services/Lifecycle';
import type { SyncProblem } from '@/services/SyncStore';
import { removeAllPdfs } from '@/sync/pdfFolder';
import { syncOnce } from '@/sync/syncOnce';
import { createSyncScheduler, type RunOutcome } from '@/sync/syncScheduler';

import type { Core } from './Core';
import type { ProcessingState } from './processingStore';

export interface SyncStatusState {
  /** How the latest run went. It means something only while sync is on. */
  status: 'uploading' | 'synced' | 'unavailable' | 'phoneFull';
  /** Why that run passed over some bundles. */
  problems: SyncProblem[];
  setEnabled(enabled: boolean): Promise<void>;
  syncNow(): Promise<void>;
  whenIdle(): Promise<void>;
  hasCloudCopy(): Promise<boolean>;
  /** Sync must be off and idle first, or it would upload everything again. */
  eraseCloudCopy(): Promise<void>;
}

export function createSyncStatusStore(
  { db, services, settingsStore, planStore }: Core,
  { processingStore }: { processingStore: StoreApi<ProcessingState> },
): StoreApi<SyncStatusState> {
  const { syncStore, lifecycle } = services;

  const isOn = () => settingsStore.getState().syncEnabled && planStore.getState().plan.sync;
  // The camera and the editors hold the page queue, and want no page changed under them either.
  const mayGoOn = () =>
    isOn() && lifecycle.phase() !== 'background' && !processingStore.getState().isHeld;

  async function requireAccount(): Promise<void> {
    if ((await syncStore.status()) === 'unavailable') throw new Error('Nobody is signed in.');
  }

  async function run(): Promise<RunOutcome> {
    if (!mayGoOn()) return 'done';
    const problems = new Set<SyncProblem>();
    store.setState({ status: 'uploading' });
    try {
      await requireAccount();
      await syncOnce({ db, services, mayGoOn, report: (problem) => problems.add(problem) });
    } catch (error) {
      store.setState({ status: isDiskFull(error) ? 'phoneFull' : 'unavailable' });
      return 'failed';
    }
    if (mayGoOn()) store.setState({ status: 'synced', problems: [...problems] });
    return problems.has('waiting') ? 'waiting' : 'done';
  }

  const scheduler = createSyncScheduler(services.clock, run);

  const store = createStore<SyncStatusState>(() => ({
    status: 'uploading',
    problems: [],
    syncNow: scheduler.runNow,
    whenIdle: scheduler.whenIdle,
    hasCloudCopy: async () => (await getSyncRecord(db, LIBRARY_BUNDLE_ID)) !== null,

    async setEnabled(syncEnabled) {
      if (syncEnabled && !planStore.getState().plan.sync) throw new ProRequiredError('sync');
      if (syncEnabled) await syncStore.signIn();
      await settingsStore.getState().update({ syncEnabled });
      void scheduler.runNow();
    },

    async eraseCloudCopy() {
      try {
        await requireAccount();
        // Bundles go first: if this fails halfway, their absence tells sync what to put back.
        await syncStore.eraseBundles();
        await removeAllPdfs(syncStore);
      } catch {
        throw new UserError(
          `${syncStore.name} cannot be reached. Sync is off now, and nothing on this device was deleted.`,
        );
      }
    },
  }));

  function syncSoon(): void {
    if (store.getState().status === 'synced') store.setState({ status: 'uploading' });
    scheduler.runSoon();
  }

  db.onChange(syncSoon);
  onReturnToApp(lifecycle, scheduler.runNow);
  planStore.subscribe((now, before) => {
    if (now.isPro && !before.isPro) syncSoon();
  });
  processingStore.subscribe((now, before) => {
    if (before.isHeld && !now.isHeld) syncSoon();
  });
  void scheduler.runNow();
  return store;
}
