import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';

import { useApp } from '@/hooks/useApp';
import type { DraftPage } from '@/model/draft';

/** A page that has just come into the list, else the same page, else the one that took its place. */
function followChange(before: DraftPage[], after: DraftPage[], index: number): number {
  const added = after.findIndex((page) => !before.some(({ id }) => id === page.id));
  if (added >= 0) return added;
  const same = after.findIndex(({ id }) => id === before[index].id);
  return same >= 0 ? same : Math.min(index, after.length - 1);
}

/** The index of the page that Review shows, which the draft then prepares ahead of the others. */
export function usePageInView(pages: DraftPage[]): [number, (index: number) => void] {
  const { setPageInView } = useApp().scanStore.getState();
  const [seen, setSeen] = useState({ pages, index: 0 });

  const index = seen.pages === pages ? seen.index : followChange(seen.pages, pages, seen.index);
  if (seen.pages !== pages) setSeen({ pages, index });

  const { id } = pages[index];
  useFocusEffect(
    useCallback(() => {
      setPageInView(id);
      return () => setPageInView(null);
    }, [setPageInView, id]),
  );

  const show = useCallback((wanted: number) => {
    setSeen((latest) => (latest.pages[wanted] ? { ...latest, index: wanted } : latest));
  }, []);

  return [index, show];
}
