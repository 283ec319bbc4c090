import { useStore } from 'zustand';

import { ChoiceRow, Sheet } from '@/components/ui';
import { SORT_ORDERS, type SortOrder } from '@/db/cards';
import { useApp } from '@/hooks/useApp';
import { useAttempt } from '@/hooks/useAttempt';

const ORDER_NAMES: Record<SortOrder, string> = {
  newest: 'Newest first',
  oldest: 'Oldest first',
  nameAscending: 'Name, A to Z',
  nameDescending: 'Name, Z to A',
};

export function SortSheet({ onClose }: { onClose(): void }) {
  const { order: current, sortBy } = useStore(useApp().libraryStore);
  const attempt = useAttempt();

  function choose(order: SortOrder): void {
    onClose();
    void attempt(() => sortBy(order));
  }

  return (
    <Sheet title="Sort by" onClose={onClose}>
      {SORT_ORDERS.map((order) => (
        <ChoiceRow
          key={order}
          title={ORDER_NAMES[order]}
          chosen={order === current}
          onPress={() => choose(order)}
        />
      ))}
    </Sheet>
  );
}
