import { router } from 'expo-router';

import { Button, EmptyState } from '@/components/ui';
import { openPaywall } from '@/hooks/navigation';
import { usePlan } from '@/hooks/usePlan';
import { usePlaceOf } from '@/hooks/useVisibility';
import type { PlacedDocument } from '@/rules/visibility';

import { LockedState } from './LockedState';

/** Says why a document cannot be shown, and nothing else about it. Undefined is one that is gone. */
export function Unavailable({ document }: { document: PlacedDocument | undefined }) {
  const placeOf = usePlaceOf();
  const { historyDays } = usePlan();

  if (!document) {
    return (
      <EmptyState
        icon="help-circle-outline"
        title="Document not found"
        message="It may have been deleted. Go back to see the others."
      />
    );
  }

  const place = placeOf(document);
  if (place === 'locked') return <LockedState vaultId={document.vaultId} />;
  if (place === 'trash') {
    return (
      <EmptyState
        icon="trash-outline"
        title="This document is in the Trash"
        message="Restore it from there to open it."
      >
        <Button label="Open Trash" onPress={() => router.navigate('/trash')} />
      </EmptyState>
    );
  }
  return (
    <EmptyState
      icon="time-outline"
      title="This document is hidden"
      message={`The free plan shows the last ${historyDays} days. Older scans are kept, and come back with Pro.`}
    >
      <Button label="See Pro" onPress={() => openPaywall('historyDays')} />
    </EmptyState>
  );
}
