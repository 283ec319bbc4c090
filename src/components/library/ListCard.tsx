import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Tappable, type TappableProps } from '@/components/ui/Tappable';
import { contentColumn, LIST_FOOT, radius, space, useColours } from '@/theme';

/** What the FlashLists of cards have in common. */
export const LIST_PROPS = {
  contentContainerStyle: { paddingBottom: LIST_FOOT },
  // Left on, it would keep a new first row out of sight above the old one.
  maintainVisibleContentPosition: { disabled: true },
  onEndReachedThreshold: 1,
};

/** The gutters around one row of a list, which a tablet does not stretch. */
export function ListRow({ children }: { children: ReactNode }) {
  return <View style={styles.row}>{children}</View>;
}

export function CardFrame({ children }: { children: ReactNode }) {
  const { card, divider } = useColours();
  return (
    <View style={[styles.frame, { backgroundColor: card, borderColor: divider }]}>{children}</View>
  );
}

interface ListCardProps extends Omit<TappableProps, 'children' | 'style'> {
  leading: ReactNode;
  /** A second control. It stands beside the first, where a screen reader can reach it. */
  trailing?: ReactNode;
  /** Lines of text. */
  children: ReactNode;
}

export function ListCard({ leading, trailing, children, ...control }: ListCardProps) {
  return (
    <CardFrame>
      <Tappable {...control} style={styles.main}>
        {leading}
        <View style={styles.lines}>{children}</View>
      </Tappable>
      {trailing}
    </CardFrame>
  );
}

const styles = StyleSheet.create({
  row: { ...contentColumn, gap: space.sm, paddingHorizontal: space.lg, paddingBottom: space.sm },
  frame: { flexDirection: 'row', alignItems: 'center', borderWidth: 1, borderRadius: radius.tile },
  main: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.md,
    paddingRight: space.xs,
  },
  lines: { flex: 1, gap: space.xs },
});
