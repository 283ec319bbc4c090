import { StyleSheet, View } from 'react-native';

import { radius, space, useColours } from '@/theme';

import { Icon } from './Icon';
import { Text } from './Text';

/** The label of a control that shows the badge, since a screen reader does not look inside it. */
export function labelWithPro(label: string, needsPro: boolean | undefined): string {
  return needsPro ? `${label}, needs Pro` : label;
}

/** Marks a control that opens the Paywall. The compact form is the padlock alone. */
export function ProBadge({ compact }: { compact?: boolean }) {
  const colours = useColours();
  return (
    <View style={[styles.badge, compact && styles.compact, { backgroundColor: colours.pro }]}>
      <Icon name="lock-closed" size={11} colour="onPro" />
      {!compact && (
        <Text variant="badge" colour="onPro" inBar>
          PRO
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.sm,
    paddingVertical: 2,
    borderRadius: radius.round,
  },
  compact: { paddingHorizontal: space.xs, paddingVertical: space.xs },
});
