import { router } from 'expo-router';

import { IconButton, IconTile, ListCard, Text } from '@/components/ui';
import { useAttempt } from '@/hooks/useAttempt';
import { useLibraryActions } from '@/hooks/useLibrary';
import { useVisibility } from '@/hooks/useVisibility';
import type { Vault } from '@/model/vault';
import { countOf } from '@/rules/plural';

import { iconOf } from './vaultIcons';

export function VaultRow({ vault, count }: { vault: Vault; count: number }) {
  const isReadable = useVisibility().readableVaultIds.includes(vault.id);
  const { openVault } = useLibraryActions();
  const attempt = useAttempt();

  const contents = countOf(count, 'document') + (vault.locked ? ' · Unlocked' : '');
  const status = isReadable ? contents : 'Locked';

  function open(): void {
    void attempt(() => openVault(vault.id));
    router.navigate('/');
  }

  return (
    <ListCard
      label={`${vault.name} vault, ${status}`}
      onPress={open}
      leading={<IconTile icon={isReadable ? iconOf(vault) : 'lock-closed'} size={56} />}
      trailing={
        <IconButton
          icon="create-outline"
          label={`Edit ${vault.name}`}
          variant="plain"
          onPress={() => router.navigate(`/vault/${vault.id}`)}
        />
      }
    >
      <Text variant="button" numberOfLines={2}>
        {vault.name}
      </Text>
      <Text variant="supporting" colour="muted">
        {status}
      </Text>
    </ListCard>
  );
}
