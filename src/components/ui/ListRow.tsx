import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { contentColumn, LIST_FOOT, space } from '@/theme';

/** What the FlashLists of such rows have in common. */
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

const styles = StyleSheet.create({
  row: { ...contentColumn, gap: space.sm, paddingHorizontal: space.lg, paddingBottom: space.sm },
});
