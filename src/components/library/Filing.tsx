import { StyleSheet, View } from 'react-native';

import { TagLabel } from '@/components/tags/TagLabel';
import { Text } from '@/components/ui';
import type { Card } from '@/db/cards';
import { radius, space, useColours } from '@/theme';

const MOST_TAGS_SHOWN = 3;

/** A document's vault and tags, as small pills. */
export function Filing({ card: { vaultName, tags } }: { card: Card }) {
  const { primaryTint } = useColours();
  const moreTags = tags.length - MOST_TAGS_SHOWN;

  return (
    <View style={styles.pills}>
      <View style={[styles.vault, { backgroundColor: primaryTint }]}>
        <Text variant="badge" colour="primary" numberOfLines={1} inBar>
          {vaultName}
        </Text>
      </View>
      {tags.slice(0, MOST_TAGS_SHOWN).map((tag) => (
        <TagLabel key={tag.id} tag={tag} />
      ))}
      {moreTags > 0 && (
        <Text variant="caption" colour="muted" inBar>
          +{moreTags}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  pills: {
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: space.xs,
  },
  vault: {
    maxWidth: '100%',
    paddingHorizontal: space.sm,
    paddingVertical: 2,
    borderRadius: radius.round,
  },
});
