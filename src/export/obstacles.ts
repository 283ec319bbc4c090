import type { PageStage } from '@/model/page';

import type { SharedPage } from './shareable';

/** A PDF is put together in memory. */
export const MAX_EXPORT_PAGES = 200;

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
export function findObstacle(
  pages: SharedPage[],
  { masked }: { masked: boolean },
): Obstacle | null {
  if (pages.length === 0) return { message: 'There are no pages to share.' };
  if (pages.length > MAX_EXPORT_PAGES) {
    return { message: `One PDF can hold ${MAX_EXPORT_PAGES} pages. Choose fewer.` };
  }

  const reasons = masked ? UNCHECKED : UNRENDERED;
  const page = pages.find(({ stage }) => stage in reasons);
  if (!page) return null;
  const hasFailed = page.stage === 'renderFailed' || page.stage === 'readFailed';
  return {
    message: `Page ${page.number} ${reasons[page.stage]}`,
    retryDocumentId: hasFailed ? page.documentId : undefined,
  };
}
