import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { contentColumn, radius, space, useColours } from '@/theme';

import { IconButton } from './IconButton';
import { Overlay } from './Overlay';
import { Text } from './Text';
import { usePullToClose } from './usePullToClose';

interface SheetProps {
  title: string;
  subtitle?: string;
  onClose(): void;
  children: ReactNode;
}

function Panel({ title, subtitle, onClose, children }: SheetProps) {
  const colours = useColours();
  const paddingBottom = useSafeAreaInsets().bottom + space.lg;
  const pull = usePullToClose(onClose);

  return (
    <Animated.View
      role="dialog"
      style={[styles.sheet, { backgroundColor: colours.card }, pull.style]}
    >
      <GestureDetector gesture={pull.gesture}>
        <View collapsable={false}>
          <View style={[styles.handle, { backgroundColor: colours.divider }]} />
          <View style={styles.header}>
            <View style={styles.titles}>
              <Text variant="barTitle" role="heading" numberOfLines={2} inBar>
                {title}
              </Text>
              {Boolean(subtitle) && (
                <Text variant="supporting" colour="muted" numberOfLines={3} inBar>
                  {subtitle}
                </Text>
              )}
            </View>
            <IconButton icon="close" label="Close" variant="plain" onPress={onClose} />
          </View>
        </View>
      </GestureDetector>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.body, { paddingBottom }]}
      >
        {children}
      </ScrollView>
    </Animated.View>
  );
}

/** A bottom sheet, shown for as long as it is mounted. */
export function Sheet(props: SheetProps) {
  const { title, onClose } = props;

  return (
    <Overlay title={title} placement="flex-end" onClose={onClose} onTapOutside={onClose}>
      <Panel {...props} />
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
