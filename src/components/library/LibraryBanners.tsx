import { router } from 'expo-router';
import { useStore } from 'zustand';

import { ResumeScanBanner } from '@/components/review/ResumeScanBanner';
import { Banner, ListRow } from '@/components/ui';
import { listTrash } from '@/db/trash';
import { openPaywall } from '@/hooks/navigation';
import { useApp } from '@/hooks/useApp';
import { useVisibleQuery } from '@/hooks/useVisibility';
import { countOf } from '@/rules/plural';
import { isOverdue } from '@/rules/trash';

function KeptDocumentsBanner({ count }: { count: number }) {
  return (
    <Banner
      icon="time-outline"
      text={`${countOf(count, 'older document')} ${count === 1 ? 'is' : 'are'} hidden, but kept safe.`}
      action={{ label: 'See Pro', onPress: () => openPaywall('historyDays') }}
    />
  );
}

function OverdueTrashBanner() {
  const now = useStore(useApp().timeStore, (state) => state.now);
  const { data: trash = [] } = useVisibleQuery(['trash'], listTrash);
  const count = trash.filter((entry) => isOverdue(entry, now)).length;
  if (count === 0) return null;

  return (
    <Banner
      icon="trash-outline"
      tone="warning"
      text={`${countOf(count, 'document')} in the Trash will soon be deleted for good.`}
      action={{ label: 'View', onPress: () => router.navigate('/trash') }}
    />
  );
}

export function LibraryBanners({ olderCount }: { olderCount: number }) {
  return (
    <ListRow>
      <ResumeScanBanner />
      <OverdueTrashBanner />
      {olderCount > 0 && <KeptDocumentsBanner count={olderCount} />}
    </ListRow>
  );
}
