import { router } from 'expo-router';

import { Chip, LargeHeader, Loaded, Row, Screen, ScrollBody, SectionTitle } from '@/components/ui';
import { useNewVault } from '@/components/vaults/useNewVault';
import { VaultRow } from '@/components/vaults/VaultRow';
import { countByVault } from '@/db/places';
import { useVaults } from '@/hooks/useLibrary';
import { useVisibleQuery } from '@/hooks/useVisibility';

export default function VaultsScreen() {
  const vaults = useVaults();
  const newVault = useNewVault();
  const vaultCounts = useVisibleQuery(['vaultCounts'], countByVault);

  return (
    <Screen clear={['top']}>
      <LargeHeader title="Vaults">
        <Chip label="New" spokenLabel="New vault" icon="add" {...newVault} />
      </LargeHeader>
      <Loaded query={vaultCounts}>
        {(counts) => (
          <ScrollBody>
            {vaults.map((vault) => (
              <VaultRow key={vault.id} vault={vault} count={counts[vault.id] ?? 0} />
            ))}
            <SectionTitle>More</SectionTitle>
            <Row icon="pricetags-outline" title="Tags" onPress={() => router.navigate('/tags')} />
            <Row icon="trash-outline" title="Trash" onPress={() => router.navigate('/trash')} />
          </ScrollBody>
        )}
      </Loaded>
    </Screen>
  );
}
