import { useIsFocused } from 'expo-router';
import { useState } from 'react';

import type { Card } from '@/db/cards';
import { useBackButton } from '@/hooks/useBackButton';

export type Selection = ReturnType<typeof useSelection>;

/** Choosing several of the listed cards. One that leaves the list no longer counts as chosen. */
export function useSelection(listed: Card[]) {
  const [chosenIds, setChosenIds] = useState<string[] | null>(null);
  const ids = chosenIds ?? [];
  const isActive = chosenIds !== null;
  const end = () => setChosenIds(null);
  useBackButton(end, useIsFocused() && isActive);

  return {
    isActive,
    /** In the order they were chosen, which is their order in a shared PDF. */
    cards: ids.flatMap((id) => listed.find((card) => card.id === id) ?? []),
    has: (id: string) => ids.includes(id),
    begin: () => setChosenIds([]),
    end,
    toggle(id: string) {
      setChosenIds(ids.includes(id) ? ids.filter((other) => other !== id) : [...ids, id]);
    },
  };
}
