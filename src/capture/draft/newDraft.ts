import type { Draft, DraftPage } from '@/model/draft';
import type { Page } from '@/model/page';

export function newScanDraft(id: string, vaultId: string | null): Draft {
  return { id, documentId: id, vaultId, savedPageIds: null, pages: [], lastRemoved: null };
}

export function newDraftPage(
  photo: Pick<DraftPage, 'id' | 'photoPath' | 'isUpright' | 'filter'>,
): DraftPage {
  return {
    ...photo,
    screenCopyPath: null,
    thumbnailPath: null,
    corners: null,
    rotation: 0,
    isInspected: false,
    fault: null,
    lookalikeIds: [],
    saved: null,
  };
}

function reopenPage(page: Page): DraftPage {
  const { id, originalImagePath, corners, rotation, filter, thumbnailPath } = page;
  return {
    ...newDraftPage({ id, photoPath: originalImagePath, isUpright: true, filter }),
    corners,
    rotation,
    isInspected: true,
    saved: { corners, rotation, filter, thumbnailPath },
  };
}

export function newEditDraft(id: string, documentId: string, pages: Page[]): Draft {
  return {
    id,
    documentId,
    vaultId: null,
    savedPageIds: pages.map((page) => page.id),
    pages: pages.map(reopenPage),
    lastRemoved: null,
  };
}
