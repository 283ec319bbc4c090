import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { contentColumn, space, useColours } from '@/theme';

import { BottomBar } from './BottomBar';

/** Keeps a screen's main button in view, below whatever scrolls. */
export function ButtonBar({ children }: { children: ReactNode }) {
  const borderColor = useColours().divider;

  return (
    <BottomBar style={[styles.bar, { borderColor }]}>
      <View style={styles.column}>{children}</View>
    </BottomBar>
  );
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: StyleSheet.hairlineWidth },
  column: {
    ...contentColumn,
    gap: space.sm,
    paddingVertical: space.md,
    paddingHorizontal: space.lg,
  },
});
