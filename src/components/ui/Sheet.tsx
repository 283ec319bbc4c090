import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { contentColumn, radius, space, useColours } from '@/theme';

import { IconButton } from './IconButton';
import { Overlay } from './Overlay';
import { Text } from './Text';

interface SheetProps {
  title: string;
  subtitle?: string;
  onClose(): void;
  children: ReactNode;
}

/** A bottom sheet, shown for as long as it is mounted. */
export function Sheet({ title, subtitle, onClose, children }: SheetProps) {
  const colours = useColours();
  const paddingBottom = useSafeAreaInsets().bottom + space.lg;

  return (
    <Overlay title={title} placement="flex-end" onClose={onClose} onTapOutside={onClose}>
      <View role="dialog" style={[styles.sheet, { backgroundColor: colours.card }]}>
        <View style={[styles.handle, { backgroundColor: colours.divider }]} />
        <View style={styles.header}>
          <View style={styles.titles}>
            <Text variant="barTitle" role="heading" numberOfLines={2} inBar>
              {title}
            </Text>
            {Boolean(subtitle) && (
              <Text variant="supporting" colour="muted" inBar>
                {subtitle}
              </Text>
            )}
          </View>
          <IconButton icon="close" label="Close" variant="plain" onPress={onClose} />
        </View>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.body, { paddingBottom }]}
        >
          {children}
        </ScrollView>
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  sheet: {
    ...contentColumn,
    flexShrink: 1,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
  },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    marginTop: space.sm,
    borderRadius: radius.round,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: space.sm,
    paddingLeft: space.xl,
    paddingRight: space.sm,
  },
  titles: { flex: 1, gap: 2 },
  body: { paddingHorizontal: space.xl },
});
