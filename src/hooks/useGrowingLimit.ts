import { useState } from 'react';

import { ROWS_PER_LOAD } from '@/db/cards';

/** How many rows a list asks for. It grows as the user scrolls, and starts over for a new `listKey`. */
export function useGrowingLimit(listKey: string) {
  const [grown, setGrown] = useState({ listKey, limit: ROWS_PER_LOAD });
  const limit = grown.listKey === listKey ? grown.limit : ROWS_PER_LOAD;

  function loadMoreAfter(loadedCount: number): void {
    if (loadedCount === limit) setGrown({ listKey, limit: 2 * limit });
  }

  return { limit, loadMoreAfter };
}
