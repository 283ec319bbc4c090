import { router } from 'expo-router';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { BandHeader, Icon, IconButton, Tappable, Text } from '@/components/ui';
import { useScansLeftLabel } from '@/hooks/usePlan';
import { radius, space, useColours } from '@/theme';

import { SortSheet } from './SortSheet';

interface LibraryHeaderProps {
  /** There is nothing to sort or select. */
  isEmpty: boolean;
  onSelect(): void;
}

export function LibraryHeader({ isEmpty, onSelect }: LibraryHeaderProps) {
  const [sorting, setSorting] = useState(false);
  const scansLeft = useScansLeftLabel();
  const { card } = useColours();

  return (
    <BandHeader>
      <View style={styles.titleLine}>
        <View style={styles.fill}>
          <Text variant="bandTitle" colour="onBand" role="heading" inBar>
            Flatleaf
          </Text>
          {scansLeft !== null && (
            <Text variant="supporting" colour="onBand" inBar>
              {scansLeft}
            </Text>
          )}
        </View>
        <IconButton
          icon="swap-vertical"
          label="Sort"
          variant="band"
          disabled={isEmpty}
          onPress={() => setSorting(true)}
        />
        <IconButton
          icon="checkmark-circle-outline"
          label="Select"
          variant="band"
          disabled={isEmpty}
          onPress={onSelect}
        />
      </View>
      <Tappable
        label="Search your scans"
        onPress={() => router.navigate('/search')}
        style={[styles.search, { backgroundColor: card }]}
      >
        <Icon name="search" size={20} colour="muted" />
        <Text colour="muted" numberOfLines={1} inBar style={styles.fill}>
          Search your scans
        </Text>
      </Tappable>
      {sorting && <SortSheet onClose={() => setSorting(false)} />}
    </BandHeader>
  );
}

const styles = StyleSheet.create({
  titleLine: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  fill: { flex: 1 },
  search: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    borderRadius: radius.tile,
  },
});
