import { findPage, placePage } from '@/capture/draft/draftEdits';
import type { DraftKeeper } from '@/capture/draft/draftKeeper';
import { newDraftPage, newScanDraft } from '@/capture/draft/newDraft';
import { requireRoom } from '@/capture/draft/scanLimits';
import type { Placement } from '@/model/draft';
import { usableFilter } from '@/rules/plans';

import type { Core } from '../Core';

export interface NewPhoto {
  /** A temporary file, which is taken over, or removed if it cannot be. */
  uri: string;
  isUpright: boolean;
  placement: Placement;
}

/** Resolves with the page's id, once its photo is on disk and the draft points at it. */
export async function addPage(
  { services, planStore, settingsStore }: Core,
  keeper: DraftKeeper,
  { uri, isUpright, placement }: NewPhoto,
  openVaultId: string | null,
): Promise<string> {
  const { files, photos, newId } = services;
  const retaken = findPage(keeper.current(), placement.retake);
  const wantedFilter = retaken?.filter ?? settingsStore.getState().defaultFilter;
  const filter = usableFilter(planStore.getState().plan, wantedFilter);
  const id = newId();

  try {
    let draft = keeper.current();
    requireRoom(draft, placement, planStore.getState());
    if (!draft || draft.pages.length === 0) {
      // Stored ahead of the photo, so that the sweep knows of the folder if the app is killed.
      draft = newScanDraft(newId(), openVaultId);
      await keeper.begin(draft);
    }
    await keeper.withNewFile(draft, async (photoPath) => {
      await files.moveIn(uri, photoPath);
      const page = newDraftPage({ id, photoPath, isUpright, filter });
      await keeper.change((latest) => placePage(latest, page, placement));
    });
    return id;
  } catch (error) {
    await photos.release(uri);
    throw error;
  }
}
