import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius, space, useColours } from '@/theme';

import { Tappable, type TappableProps } from './Tappable';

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
      <Tappable {...control} style={[styles.main, trailing !== undefined && styles.beforeTrailing]}>
        {leading}
        <View style={styles.lines}>{children}</View>
      </Tappable>
      {trailing}
    </CardFrame>
  );
}

const styles = StyleSheet.create({
  frame: { flexDirection: 'row', alignItems: 'center', borderWidth: 1, borderRadius: radius.tile },
  main: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.md,
  },
  beforeTrailing: { paddingRight: 0 },
  lines: { flex: 1, gap: space.xs },
});
