import type { PageStage } from '@/model/page';
import { hasChangedUnderMasks, type Masking } from '@/rules/masks/masking';

import type { SharedPage } from './shareable';

export interface Obstacle {
  message: string;
  /** The document whose failed page could be tried again. */
  retryDocumentId?: string;
}

/** A page that waits to be rendered again may still have its old image, with what was cropped off. */
const UNRENDERED: Partial<Record<PageStage, string>> = {
  toRender: 'is still being prepared.',
  renderFailed: 'could not be prepared.',
};

const UNCHECKED: Partial<Record<PageStage, string>> = {
  ...UNRENDERED,
  toRead: 'is still being read, so it has not been checked for numbers yet.',
  readFailed: 'could not be read, so it cannot be checked for numbers.',
};

/** Why these pages cannot be exported now, if there is a reason. */
export function findExportObstacle(pages: SharedPage[], masking: Masking | null): Obstacle | null {
  if (pages.length === 0) return { message: 'There are no pages to share.' };

  const changed = masking && pages.find((page) => hasChangedUnderMasks(masking, page));
  if (changed) {
    return {
      message: `Page ${changed.number} changed after you drew on it. Close Share and start again.`,
    };
  }

  const reasons = masking ? UNCHECKED : UNRENDERED;
  const unready = pages.find(({ stage }) => stage in reasons);
  if (!unready) return null;
  const hasFailed = unready.stage === 'renderFailed' || unready.stage === 'readFailed';
  return {
    message: `Page ${unready.number} ${reasons[unready.stage]}`,
    retryDocumentId: hasFailed ? unready.documentId : undefined,
  };
}
