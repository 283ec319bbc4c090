import { StyleSheet, View } from 'react-native';

import { Icon, labelWithPro, ProBadge, Tappable, Text } from '@/components/ui';
import { usePlan } from '@/hooks/usePlan';
import { allowsBatch } from '@/rules/plans';
import { radius, space, useColours } from '@/theme';

import { TILE } from './stripLayout';

export function AddPageTile({ onPress }: { onPress(): void }) {
  const borderColor = useColours().muted;
  const needsPro = !allowsBatch(usePlan());

  return (
    <Tappable
      label={labelWithPro('Add page', needsPro)}
      onPress={() => onPress()}
      style={[styles.tile, { borderColor }]}
    >
      <Icon name="add" colour="primary" />
      <Text variant="caption" colour="secondary" inBar>
        Add
      </Text>
      <View style={styles.badge}>{needsPro && <ProBadge compact />}</View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  tile: {
    ...TILE,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderStyle: 'dashed',
    borderRadius: radius.thumbnail,
  },
  badge: { position: 'absolute', top: -space.xs, right: -space.xs },
});
