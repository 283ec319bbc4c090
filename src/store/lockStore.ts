import { replaceEqualDeep } from '@tanstack/react-query';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { listVaults } from '@/db/vaults';
import { watchPresence, type Presence } from '@/library/watchPresence';
import type { Vault } from '@/model/vault';
import { readableVaultIds } from '@/rules/visibility';
import { onReturnToApp } from '@/services/Lifecycle';

import type { Core } from './Core';

interface Locks {
  /** As in the database, kept here so that a lock takes effect without waiting for a query. */
  vaults: Vault[];
  /** The vaults with a lock that the user has opened since coming to the app. */
  unlockedVaultIds: string[];
  keptDocumentId: string | null;
}

export interface LockState extends Locks, Presence {
  readableVaultIds: string[];
  /** Prompts if the vault is locked, and resolves with whether it can be read. */
  unlock(vaultId: string): Promise<boolean>;
  /** A scan that was just saved stays in view until the user leaves it, even in a locked vault. */
  keepInView(documentId: string): void;
  leaveDocument(documentId: string): void;
}

/** Whether something from a vault with a lock may be on the screen. */
function isRevealing({ vaults, unlockedVaultIds, keptDocumentId }: Locks): boolean {
  if (unlockedVaultIds.length > 0) return true;
  return keptDocumentId !== null && vaults.some((vault) => vault.locked);
}

function hasNewLock(vaults: Vault[], earlier: Vault[]): boolean {
  const hadNoLock = (id: string) => earlier.some((vault) => vault.id === id && !vault.locked);
  return vaults.some((vault) => vault.locked && hadNoLock(vault.id));
}

function coverAppSwitcher({ display, lifecycle }: Core['services'], store: StoreApi<LockState>) {
  let covered = false;

  function update(): void {
    // The system takes its picture as the app leaves, so the cover only comes off after a return.
    const wanted = isRevealing(store.getState()) || (covered && lifecycle.phase() !== 'active');
    if (wanted !== covered) void display.setPrivate(wanted);
    covered = wanted;
  }

  store.subscribe(update);
  onReturnToApp(lifecycle, update);
}

export async function createLockStore({
  db,
  messageStore,
  services,
}: Core): Promise<StoreApi<LockState>> {
  // A notice or a question may name a document that is no longer to be seen.
  const { dismissAll } = messageStore.getState();

  function change(changes: Partial<Locks>): void {
    const next = { ...store.getState(), ...changes };
    next.readableVaultIds = readableVaultIds(next.vaults, next.unlockedVaultIds);
    // Most writes change no vault, and must not redraw the screens.
    store.setState(replaceEqualDeep(store.getState(), next));
  }

  function relock(): void {
    if (isRevealing(store.getState())) dismissAll();
    change({ unlockedVaultIds: [], keptDocumentId: null });
  }

  async function followDatabase(): Promise<void> {
    const vaults = await listVaults(db);
    const earlier = store.getState();
    if (hasNewLock(vaults, earlier.vaults)) dismissAll();

    // A vault whose lock is removed and put back must be opened again.
    const hasLock = (id: string) => vaults.some((vault) => vault.id === id && vault.locked);
    change({ vaults, unlockedVaultIds: earlier.unlockedVaultIds.filter(hasLock) });
  }

  const vaultsAtLaunch = await listVaults(db);
  const { authenticate } = watchPresence(services, relock);

  const store = createStore<LockState>((_set, get) => ({
    vaults: vaultsAtLaunch,
    unlockedVaultIds: [],
    keptDocumentId: null,
    readableVaultIds: readableVaultIds(vaultsAtLaunch, []),
    authenticate,

    async unlock(vaultId) {
      if (get().readableVaultIds.includes(vaultId)) return true;
      const vault = get().vaults.find(({ id }) => id === vaultId);
      if (!vault || !(await authenticate(`Unlock ${vault.name}`))) return false;
      change({ unlockedVaultIds: [...get().unlockedVaultIds, vaultId] });
      return true;
    },

    keepInView(documentId) {
      // A save may finish after the user has left, and someone else may be the one to come back.
      if (services.lifecycle.phase() !== 'background') change({ keptDocumentId: documentId });
    },

    leaveDocument(documentId) {
      if (get().keptDocumentId === documentId) change({ keptDocumentId: null });
    },
  }));

  db.onChange(followDatabase);
  coverAppSwitcher(services, store);
  return store;
}
