import { PageTurner } from '@/components/stage/PageTurner';

import type { ShareOptions } from './useShareOptions';

/** Steps through the pages in the range, which keep the numbers that they have in the document. */
export function SharedPageTurner({ options }: { options: ShareOptions }) {
  const { pages, shownPage, showPage } = options;
  if (pages.length === 1) return null;

  return (
    <PageTurner
      label={`Page ${shownPage.number}`}
      index={pages.indexOf(shownPage)}
      count={pages.length}
      onTurn={(index) => showPage(pages[index].id)}
    />
  );
}
