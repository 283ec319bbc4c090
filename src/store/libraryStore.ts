import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { coalesce } from '@/async/coalesce';
import { SORT_ORDERS, type SortOrder } from '@/db/cards';
import { moveDocuments, renameDocument } from '@/library/documents';
import type { Library } from '@/library/Library';
import { createTag, removeTag, renameTag, setTagged } from '@/library/tags';
import { purgeDocuments, restoreDocuments, tidyTrash, trashDocuments } from '@/library/trash';
import { changeVault, createVault, removeVault, type VaultForm } from '@/library/vaults';
import type { Tag } from '@/model/tag';
import { UserError } from '@/model/UserError';
import type { Vault } from '@/model/vault';
import { historyStart } from '@/rules/visibility';
import { TAG_COLOURS } from '@/theme/libraryColours';

import type { Core } from './Core';
import type { LockState } from './lockStore';
import { storedRecord } from './storedRecord';

export interface LibraryActions {
  /** Shows a vault in Library, and asks to unlock it if need be. */
  openVault(vaultId: string | null): Promise<void>;
  sortBy(order: SortOrder): Promise<void>;

  renameDocument(id: string, title: string): Promise<void>;
  moveDocuments(ids: string[], vaultId: string): Promise<void>;
  setTagged(ids: string[], tagId: string, tagged: boolean): Promise<void>;
  trashDocuments(ids: string[]): Promise<void>;
  restoreDocuments(ids: string[]): Promise<void>;
  purgeDocuments(ids: string[]): Promise<void>;
  /** Runs by itself at launch, each minute in the foreground, and when a vault is unlocked. */
  tidyTrash(): Promise<void>;

  createVault(form: VaultForm): Promise<Vault>;
  changeVault(id: string, changes: Partial<VaultForm>): Promise<void>;
  removeVault(id: string, heirId: string): Promise<void>;

  createTag(name: string): Promise<Tag>;
  renameTag(id: string, name: string): Promise<void>;
  removeTag(id: string): Promise<void>;
}

export interface LibraryState extends LibraryActions {
  /** The vault that Library shows, and that a new scan goes to. Null is All. */
  openVaultId: string | null;
  order: SortOrder;
}

const sortingSchema = z.object({ order: z.enum(SORT_ORDERS).catch('newest') });

export function createLibraryStore(
  { db, planStore, services, timeStore }: Core,
  { lockStore }: { lockStore: StoreApi<LockState> },
): StoreApi<LibraryState> {
  const storedSorting = storedRecord(services.preferences, 'sorting', sortingSchema);

  const library: Library = {
    db,
    services,
    plan: () => planStore.getState().plan,
    async requireOwner(reason) {
      if (await lockStore.getState().authenticate(reason)) return;
      throw new UserError('Nothing was changed, because the vault was not unlocked.');
    },
  };

  const tidy = coalesce(async () => {
    if (services.lifecycle.phase() !== 'active') return;
    const visibility = {
      readableVaultIds: lockStore.getState().readableVaultIds,
      historyStart: historyStart(library.plan(), services.clock.now()),
    };
    // Housekeeping: what fails now is tried again in a minute.
    await tidyTrash(library, visibility).catch(() => {});
  });

  const store = createStore<LibraryState>((set) => ({
    openVaultId: null,
    order: 'newest',

    async openVault(vaultId) {
      set({ openVaultId: vaultId });
      if (vaultId !== null) await lockStore.getState().unlock(vaultId);
    },
    sortBy(order) {
      set({ order });
      return storedSorting.write({ order });
    },

    renameDocument: (id, title) => renameDocument(library, id, title),
    moveDocuments: (ids, vaultId) => moveDocuments(library, ids, vaultId),
    setTagged: (ids, tagId, tagged) => setTagged(library, ids, tagId, tagged),
    trashDocuments: (ids) => trashDocuments(library, ids),
    restoreDocuments: (ids) => restoreDocuments(library, ids),
    purgeDocuments: (ids) => purgeDocuments(library, ids),
    tidyTrash: tidy,

    createVault: (form) => createVault(library, form),
    changeVault: (id, changes) => changeVault(library, id, changes),
    removeVault: (id, heirId) => removeVault(library, id, heirId),

    createTag: (name) => createTag(library, name, TAG_COLOURS),
    renameTag: (id, name) => renameTag(library, id, name),
    removeTag: (id) => removeTag(library, id),
  }));

  lockStore.subscribe(({ vaults }) => {
    const { openVaultId } = store.getState();
    if (!vaults.some((vault) => vault.id === openVaultId)) store.setState({ openVaultId: null });
  });
  lockStore.subscribe((locks, earlier) => {
    if (locks.readableVaultIds !== earlier.readableVaultIds) void tidy();
  });
  timeStore.subscribe((time, earlier) => {
    if (time.now !== earlier.now) void tidy();
  });

  void storedSorting.read().then((sorting) => store.setState(sorting));
  void tidy();
  return store;
}
