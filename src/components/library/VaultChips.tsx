import { router } from 'expo-router';
import { useEffect, useRef, useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { Chip } from '@/components/ui';
import { useNewVault } from '@/components/vaults/useNewVault';
import { iconOf } from '@/components/vaults/vaultIcons';
import { useAttempt } from '@/hooks/useAttempt';
import { useLibraryActions, useVaults } from '@/hooks/useLibrary';
import { useVisibility } from '@/hooks/useVisibility';
import type { Vault } from '@/model/vault';
import { MAX_CONTENT_WIDTH, space } from '@/theme';

/** How much of the chips before the chosen one stays in view. */
const LEAD_IN = 80;

export function VaultChips({ openVaultId }: { openVaultId: string | null }) {
  const vaults = useVaults();
  const { readableVaultIds } = useVisibility();
  const { openVault } = useLibraryActions();
  const attempt = useAttempt();
  const newVault = useNewVault();
  // On a tablet the chips start in line with the cards, and run on to the edge of the screen.
  const columnStart = Math.max(0, (useWindowDimensions().width - MAX_CONTENT_WIDTH) / 2);

  // A vault can also be opened from the Vaults tab, while its chip is off the screen.
  const scroller = useRef<ScrollView>(null);
  const [offsets, setOffsets] = useState<Partial<Record<string, number>>>({});
  const openOffset = openVaultId === null ? 0 : (offsets[openVaultId] ?? 0);
  useEffect(() => {
    scroller.current?.scrollTo({ x: Math.max(0, openOffset - LEAD_IN) });
  }, [openOffset]);

  function renderChip(vault: Vault) {
    const isReadable = readableVaultIds.includes(vault.id);
    return (
      <View
        key={vault.id}
        onLayout={({ nativeEvent: { layout } }) =>
          setOffsets((known) => ({ ...known, [vault.id]: layout.x }))
        }
      >
        <Chip
          label={vault.name}
          spokenLabel={`${vault.name} vault${isReadable ? '' : ', locked'}`}
          icon={isReadable ? iconOf(vault) : 'lock-closed'}
          selected={vault.id === openVaultId}
          onPress={() => attempt(() => openVault(vault.id))}
          onLongPress={() => router.navigate(`/vault/${vault.id}`)}
        />
      </View>
    );
  }

  return (
    <View>
      <ScrollView
        ref={scroller}
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={[styles.chips, { paddingLeft: columnStart + space.lg }]}
      >
        <Chip label="All" selected={openVaultId === null} onPress={() => openVault(null)} />
        {vaults.map(renderChip)}
        <Chip label="New vault" icon="add" {...newVault} />
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  chips: {
    gap: space.sm,
    paddingRight: space.lg,
    paddingTop: space.sm,
    paddingBottom: space.xs,
  },
});
