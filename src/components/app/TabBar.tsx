import type { BottomTabBarProps } from 'expo-router/js-tabs';
import { StyleSheet, View } from 'react-native';

import { BottomBar, Icon, Tappable, Text } from '@/components/ui';
import { useStartScan } from '@/hooks/useStartScan';
import { contentColumn, radius, shadow, useColours } from '@/theme';

const TABS = {
  index: { label: 'Library', icon: 'documents' },
  vaults: { label: 'Vaults', icon: 'folder' },
  search: { label: 'Search', icon: 'search' },
  settings: { label: 'Settings', icon: 'settings' },
} as const;

const BAR_HEIGHT = 56;
const SCAN_BUTTON_RISE = 28;

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const colours = useColours();
  const startScan = useStartScan();

  function renderTab(name: keyof typeof TABS) {
    const { label, icon } = TABS[name];
    const selected = state.routes[state.index].name === name;
    const colour = selected ? 'primary' : 'muted';
    return (
      <Tappable
        role="tab"
        label={label}
        aria-selected={selected}
        onPress={() => navigation.navigate(name)}
        style={styles.tab}
      >
        <Icon name={selected ? icon : `${icon}-outline`} size={24} colour={colour} />
        <Text variant="badge" colour={colour} numberOfLines={1} adjustsFontSizeToFit inBar>
          {label}
        </Text>
      </Tappable>
    );
  }

  // The frame reaches up round the raised button, so that its top half takes taps too.
  return (
    <View style={[styles.frame, { paddingBottom: insets.bottom }]}>
      <View
        style={[styles.ground, { backgroundColor: colours.card, borderColor: colours.divider }]}
      />
      <BottomBar style={styles.tabs}>
        {renderTab('index')}
        {renderTab('vaults')}
        <Tappable
          label="Scan"
          onPress={startScan}
          style={[styles.scan, { backgroundColor: colours.band }]}
        >
          <Icon name="scan" size={28} colour="onBand" />
        </Tappable>
        {renderTab('search')}
        {renderTab('settings')}
      </BottomBar>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { marginTop: -SCAN_BUTTON_RISE, pointerEvents: 'box-none' },
  ground: { ...StyleSheet.absoluteFill, top: SCAN_BUTTON_RISE, borderTopWidth: 1 },
  tabs: { ...contentColumn, flexDirection: 'row', pointerEvents: 'box-none' },
  tab: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    height: BAR_HEIGHT,
    marginTop: SCAN_BUTTON_RISE,
  },
  scan: {
    width: BAR_HEIGHT,
    height: BAR_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.card,
    boxShadow: shadow.dialog,
  },
});
