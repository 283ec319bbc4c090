import { ScrollView, StyleSheet, View } from 'react-native';

import { Filing } from '@/components/library/Filing';
import { Text } from '@/components/ui';
import type { Card } from '@/db/cards';
import { space, useColours } from '@/theme';

/** Which page is in view, and where its document is filed. */
export function PageCaption({ card, pageNumber }: { card: Card; pageNumber: number }) {
  const borderColor = useColours().divider;

  return (
    <View style={[styles.caption, { borderColor }]}>
      <Text variant="label" colour="secondary" aria-live="polite" inBar style={styles.counter}>
        Page {pageNumber} of {card.pageCount}
      </Text>
      <ScrollView horizontal showsHorizontalScrollIndicator={false} style={styles.filing}>
        <Filing card={card} />
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  caption: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.md,
    paddingTop: space.sm,
    paddingHorizontal: space.lg,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
  counter: { flexShrink: 0 },
  filing: { flexGrow: 0 },
});
