import { useLocalSearchParams } from 'expo-router';
import { useMemo } from 'react';

import { DetailHeader, EmptyState, Screen } from '@/components/ui';
import { VaultEditor } from '@/components/vaults/VaultEditor';
import { useApp } from '@/hooks/useApp';

export default function VaultScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { lockStore } = useApp();

  // The vault as it was opened, so that the editor outlasts deleting it and can close itself.
  const vault = useMemo(
    () => lockStore.getState().vaults.find((candidate) => candidate.id === id),
    [lockStore, id],
  );

  if (vault || id === 'new') return <VaultEditor key={id} vault={vault} />;
  return (
    <Screen>
      <DetailHeader title="Vault" />
      <EmptyState
        icon="help-circle-outline"
        title="Vault not found"
        message="It may have been deleted. Go back to see the others."
      />
    </Screen>
  );
}
