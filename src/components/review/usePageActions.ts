import { router } from 'expo-router';

import { isReshaped } from '@/capture/draft/draftChanges';
import { requireRoom } from '@/capture/draft/scanLimits';
import { listAnnotatedPageIds } from '@/db/annotations';
import { useApp } from '@/hooks/useApp';
import { useAttempt } from '@/hooks/useAttempt';
import { useMessages } from '@/hooks/useMessages';
import type { Draft, DraftPage, Placement } from '@/model/draft';
import { FULL_FRAME, type Corners } from '@/model/geometry';
import type { Filter } from '@/model/page';
import { sameCorners } from '@/rules/geometry/corners';

export type PageActions = ReturnType<typeof usePageActions>;

/** What Review's controls do with the page in view. */
export function usePageActions(draft: Draft, index: number) {
  const { db, planStore, scanStore } = useApp();
  const { confirm, notify } = useMessages();
  const attempt = useAttempt();
  const scan = scanStore.getState();
  const page = draft.pages[index];
  const allIds = draft.pages.map(({ id }) => id);

  /** Marks would no longer line up with a page of another shape, so Save removes them. */
  async function mayLoseMarks(pages: DraftPage[]): Promise<boolean> {
    const annotated = await listAnnotatedPageIds(db, draft.documentId);
    const losing = pages.filter((each) => annotated.includes(each.id) && !isReshaped(each));
    if (losing.length === 0) return true;
    const numbers = losing.map((each) => draft.pages.indexOf(each) + 1).join(', ');
    const which = `${losing.length === 1 ? 'page' : 'pages'} ${numbers}`;
    return confirm({
      title: 'Remove the marks?',
      message: `This change removes the highlights, drawings, text and signatures on ${which}.`,
      confirmLabel: 'Remove marks',
      destructive: true,
    });
  }

  /** Resolves with whether the change was made. */
  async function reshape(pages: DraftPage[], change: () => unknown): Promise<boolean> {
    return (await mayLoseMarks(pages)) && attempt(change);
  }

  function openCamera(placement: Placement): void {
    requireRoom(draft, placement, planStore.getState());
    router.navigate({ pathname: '/camera', params: placement });
  }

  return {
    rotate: () => reshape([page], () => scan.rotate(page.id)),
    setFilter: (filter: Filter) => attempt(() => scan.setFilter([page.id], filter)),
    applyFilterToAll: () => attempt(() => scan.setFilter(allIds, page.filter)),
    retake: () => reshape([page], () => openCamera({ retake: page.id })),
    addPages: () => attempt(() => openCamera({})),
    insertPages: () => attempt(() => openCamera({ insertBefore: page.id })),
    importPhotos: () => attempt(() => scan.importPhotos({})),
    moveBy: (places: number) => attempt(() => scan.movePage(page.id, index + places)),

    crop(corners: Corners) {
      const isNewCrop = !sameCorners(corners, page.corners ?? FULL_FRAME);
      return reshape(isNewCrop ? [page] : [], () => scan.setCorners(page.id, corners));
    },

    applyRotationToAll() {
      const turning = draft.pages.filter(({ rotation }) => rotation !== page.rotation);
      return reshape(turning, () => scan.setRotation(allIds, page.rotation));
    },

    async remove() {
      if (!(await attempt(() => scan.removePage(page.id)))) return;
      notify(`Page ${index + 1} deleted.`, {
        label: 'Undo',
        onPress: () => attempt(scan.undoRemove),
      });
    },
  };
}
