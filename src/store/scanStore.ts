import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { hasUnsavedWork } from '@/capture/draft/draftChanges';
import { openDraftKeeper } from '@/capture/draft/draftKeeper';
import { newEditDraft } from '@/capture/draft/newDraft';
import { endEditOfPurgedDocument, recoverDraft } from '@/capture/draft/recoverDraft';
import { requireRoom } from '@/capture/draft/scanLimits';
import { storeAsDocument } from '@/capture/draft/storeAsDocument';
import { importPhotos } from '@/capture/importing/importPhotos';
import { startDraftWorker, type DraftWorker } from '@/capture/preparing/draftWorker';
import { listPages } from '@/db/pages';
import { isEdit, type Draft, type Placement } from '@/model/draft';
import { UserError } from '@/model/UserError';
import { errorMessage } from '@/rules/errorMessage';
import type { PickedPhoto } from '@/services/Photos';

import type { Core } from './Core';
import type { LibraryState } from './libraryStore';
import type { LockState } from './lockStore';
import { addPage, type NewPhoto } from './scan/addPage';
import { chargeSavedScans } from './scan/chargeSavedScans';
import { createPageEditing, type PageEditing } from './scan/pageEditing';

export interface ScanState extends PageEditing, Pick<DraftWorker, 'setPageInView' | 'whenIdle'> {
  /** A page is listed here once it is on disk and in the database. */
  draft: Draft | null;
  /** How many pages the scan in progress, or the next one, may hold. */
  pageLimit: number;
  importing: { added: number; total: number } | null;
  /** Takes over the camera's temporary JPEG. Resolves with the page's id as soon as it is durable. */
  addCapture(photoUri: string, placement: Placement): Promise<string>;
  /** Opens the picker, says what was left out, and resolves with how many pages were added. */
  importPhotos(placement: Placement): Promise<number>;
  /** Makes a saved document the draft. Refused while another draft holds unsaved work. */
  beginEdit(documentId: string): Promise<void>;
  /** Resolves with the document's id once it is stored. The page queue does the rest. */
  save(): Promise<string>;
  discard(): Promise<void>;
}

export async function createScanStore(
  core: Core,
  stores: { lockStore: StoreApi<LockState>; libraryStore: StoreApi<LibraryState> },
): Promise<StoreApi<ScanState>> {
  const { db, services, planStore } = core;
  const { notify } = core.messageStore.getState();
  const showFailure = (error: unknown) => notify(errorMessage(error));

  const keeper = await openDraftKeeper(db, services);
  // A full disk must not stop the launch. What fails now is tried again at the next one.
  await chargeSavedScans(core).catch(() => {});
  await recoverDraft(db, keeper, services).catch(() => {});
  const worker = startDraftWorker(keeper, services, showFailure);

  function add(photo: NewPhoto): Promise<string> {
    const { openVaultId } = stores.libraryStore.getState();
    return addPage(core, keeper, photo, openVaultId);
  }

  async function addPicked(picked: PickedPhoto[], placement: Placement): Promise<number> {
    const room = requireRoom(keeper.current(), placement, planStore.getState());
    const total = Math.min(room, picked.length);
    const { added, message } = await importPhotos(services, picked, {
      plan: planStore.getState().plan,
      room,
      add: (uri) => add({ uri, placement, isUpright: true }),
      onProgress: (added) => store.setState({ importing: { added, total } }),
    });
    store.setState({ importing: null });
    if (message) notify(message);
    return added;
  }

  async function beginEdit(documentId: string): Promise<void> {
    const draft = keeper.current();
    if (draft && hasUnsavedWork(draft)) {
      if (draft.documentId === documentId) return;
      throw new UserError('Save or discard the scan in progress first.');
    }
    const pages = await listPages(db, documentId);
    if (pages.length === 0) throw new UserError('This document has been deleted.');
    await keeper.begin(newEditDraft(services.newId(), documentId, pages));
  }

  async function save(): Promise<string> {
    await worker.finish();
    const draft = keeper.current();
    if (!draft || draft.pages.length === 0) throw new UserError('There are no pages to save.');

    await keeper.end((transaction, latest) => storeAsDocument(transaction, latest, services));
    if (!isEdit(draft)) stores.lockStore.getState().keepInView(draft.documentId);
    // The document is safe by now, and a charge that fails is made at the next launch.
    await chargeSavedScans(core).catch(() => {});
    return draft.documentId;
  }

  async function discard(): Promise<void> {
    await keeper.end();
    await worker.whenIdle();
  }

  // Taking turns keeps fast captures in order and within the limit, and none can slip past Save.
  const turns = new Mutex();
  const pageLimit = () => planStore.getState().plan.pagesPerScan;

  const store = createStore<ScanState>(() => ({
    ...createPageEditing(core, keeper),
    draft: keeper.current(),
    pageLimit: pageLimit(),
    importing: null,
    setPageInView: worker.setPageInView,
    whenIdle: worker.whenIdle,
    addCapture: (uri, placement) =>
      turns.runExclusive(() => add({ uri, placement, isUpright: false })),
    beginEdit: (documentId) => turns.runExclusive(() => beginEdit(documentId)),
    save: () => turns.runExclusive(save),
    discard: () => turns.runExclusive(discard),

    async importPhotos(placement) {
      const room = requireRoom(keeper.current(), placement, planStore.getState());
      const picked = await services.photos.pick({ multiple: room > 1 });
      return turns.runExclusive(() => addPicked(picked, placement));
    },
  }));

  keeper.onChange(() => store.setState({ draft: keeper.current() }));
  db.onChange(() => endEditOfPurgedDocument(db, keeper).catch(showFailure));
  planStore.subscribe(() => store.setState({ pageLimit: pageLimit() }));
  return store;
}
