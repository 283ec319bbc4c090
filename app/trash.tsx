import { TrashList } from '@/components/trash/TrashList';
import { DetailHeader, EmptyState, Loaded, Screen } from '@/components/ui';
import { listTrash } from '@/db/trash';
import { useHasLockedVault, useVisibleQuery } from '@/hooks/useVisibility';
import { TRASH_DAYS } from '@/rules/trash';

function EmptyTrash() {
  const lockHint = useHasLockedVault() ? ' Those from a locked vault show once it is open.' : '';
  return (
    <EmptyState
      icon="trash-outline"
      title="Nothing in the Trash"
      message={`Deleted documents wait here for ${TRASH_DAYS} days.${lockHint}`}
    />
  );
}

export default function TrashScreen() {
  const trash = useVisibleQuery(['trash'], listTrash);
  return (
    <Screen>
      <DetailHeader title="Trash" />
      <Loaded query={trash}>
        {(cards) => (cards.length === 0 ? <EmptyTrash /> : <TrashList cards={cards} />)}
      </Loaded>
    </Screen>
  );
}
