import { StyleSheet, View } from 'react-native';

import { radius, useColours } from '@/theme';

import { Icon, type IconName } from './Icon';

export type Tone = 'primary' | 'warning' | 'danger';

interface IconTileProps {
  icon: IconName;
  size?: number;
  tone?: Tone;
}

const ICON_SHARE = 0.55;

export function IconTile({ icon, size = 36, tone = 'primary' }: IconTileProps) {
  const backgroundColor = useColours()[`${tone}Tint`];
  return (
    <View style={[styles.tile, { width: size, height: size, backgroundColor }]}>
      <Icon name={icon} size={Math.round(size * ICON_SHARE)} colour={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.tile },
});
