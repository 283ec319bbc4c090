import { changePages, movePage, removePage, undoRemove } from '@/capture/draft/draftEdits';
import type { DraftKeeper } from '@/capture/draft/draftKeeper';
import type { DraftPage } from '@/model/draft';
import { addRotations, type Corners, type Rotation } from '@/model/geometry';
import type { Filter } from '@/model/page';
import { allowsFilter, ProRequiredError } from '@/rules/plans';

import type { Core } from '../Core';

/** Each resolves once its change is stored. */
export interface PageEditing {
  removePage(pageId: string): Promise<void>;
  /** Brings back the page that was removed last, unless another has been added since. */
  undoRemove(): Promise<void>;
  movePage(pageId: string, toIndex: number): Promise<void>;
  setCorners(pageId: string, corners: Corners): Promise<void>;
  /** A quarter turn clockwise. */
  rotate(pageId: string): Promise<void>;
  setRotation(pageIds: string[], rotation: Rotation): Promise<void>;
  setFilter(pageIds: string[], filter: Filter): Promise<void>;
}

export function createPageEditing({ planStore }: Core, keeper: DraftKeeper): PageEditing {
  function change(pageIds: string[], changesFor: (page: DraftPage) => Partial<DraftPage>) {
    return keeper.change((draft) => changePages(draft, pageIds, changesFor));
  }

  return {
    removePage: (pageId) => keeper.change((draft) => removePage(draft, pageId)),
    undoRemove: () => keeper.change(undoRemove),
    movePage: (pageId, toIndex) => keeper.change((draft) => movePage(draft, pageId, toIndex)),
    setCorners: (pageId, corners) =>
      change([pageId], () => ({ corners, isInspected: false, fault: null })),
    rotate: (pageId) => change([pageId], (page) => ({ rotation: addRotations(page.rotation, 90) })),
    setRotation: (pageIds, rotation) => change(pageIds, () => ({ rotation })),

    async setFilter(pageIds, filter) {
      const { plan } = planStore.getState();
      if (!allowsFilter(plan, filter)) throw new ProRequiredError('enhancedFilter');
      await change(pageIds, () => ({ filter }));
    },
  };
}
