import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { contentColumn, space } from '@/theme';

/** The scrolling column below a header, with the usual gutters and gaps. */
export function ScrollBody({ children }: { children: ReactNode }) {
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.column}>
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  column: { ...contentColumn, gap: space.md, padding: space.lg, paddingBottom: 2 * space.xxl },
});
