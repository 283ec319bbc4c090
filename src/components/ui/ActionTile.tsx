import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { contentColumn, radius, space, useColours } from '@/theme';

import { Icon, type IconName } from './Icon';
import type { Tone } from './IconTile';
import { labelWithPro, ProBadge } from './ProBadge';
import { Tappable } from './Tappable';
import { Text } from './Text';

interface ActionTileProps {
  icon: IconName;
  label: string;
  onPress(): void;
  tone?: Tone;
  selected?: boolean;
  disabled?: boolean;
  needsPro?: boolean;
}

/** An icon with its name beneath, for rows of tools. */
export function ActionTile({
  icon,
  label,
  onPress,
  tone = 'primary',
  selected,
  disabled,
  needsPro,
}: ActionTileProps) {
  const colours = useColours();
  const backgroundColor = selected ? colours.primary : colours[`${tone}Tint`];

  return (
    <Tappable
      label={labelWithPro(label, needsPro)}
      aria-selected={selected}
      onPress={() => onPress()}
      disabled={disabled}
      style={styles.action}
    >
      <View style={[styles.tile, { backgroundColor }]}>
        <Icon name={icon} colour={selected ? 'onPrimary' : tone} />
        <View style={styles.badge}>{needsPro && <ProBadge compact />}</View>
      </View>
      <Text variant="caption" colour="secondary" inBar centred>
        {label}
      </Text>
    </Tappable>
  );
}

/** Up to five tiles, which is what a 320-point phone has room for. */
export function ActionRow({ children }: { children: ReactNode }) {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  row: { ...contentColumn, flexDirection: 'row', padding: space.xs, paddingTop: space.sm },
  action: {
    flexGrow: 1,
    alignItems: 'center',
    gap: space.xs,
    minWidth: 52,
    paddingVertical: space.xs,
  },
  tile: {
    width: 48,
    height: 48,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.tile,
  },
  badge: { position: 'absolute', top: -space.xs, right: -space.xs },
});
