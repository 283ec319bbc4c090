import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui';
import type { Tag } from '@/model/tag';
import { radius, space, useColours } from '@/theme';

export function TagDot({ tag, size }: { tag: Tag; size: number }) {
  return <View style={[styles.dot, { width: size, height: size, backgroundColor: tag.color }]} />;
}

export function TagLabel({ tag }: { tag: Tag }) {
  return (
    <View style={[styles.pill, { backgroundColor: useColours().inset }]}>
      <TagDot tag={tag} size={8} />
      <Text variant="caption" colour="secondary" numberOfLines={1} inBar style={styles.name}>
        {tag.name}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  dot: { borderRadius: radius.round },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    maxWidth: '100%',
    paddingHorizontal: space.sm,
    paddingVertical: 2,
    borderRadius: radius.round,
  },
  name: { flexShrink: 1 },
});
