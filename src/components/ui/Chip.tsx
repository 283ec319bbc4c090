import { StyleSheet, View } from 'react-native';

import { radius, space, useColours } from '@/theme';

import { Icon, type IconName } from './Icon';
import { labelWithPro, ProBadge } from './ProBadge';
import { Tappable } from './Tappable';
import { Text } from './Text';

interface ChipProps {
  label: string;
  /** What a screen reader says, where the icon adds to the label. */
  spokenLabel?: string;
  onPress(): void;
  onLongPress?(): void;
  icon?: IconName;
  selected?: boolean;
  needsPro?: boolean;
}

export function Chip({
  label,
  spokenLabel = label,
  onPress,
  onLongPress,
  icon,
  selected,
  needsPro,
}: ChipProps) {
  const colours = useColours();
  const content = selected ? 'onPrimary' : 'primary';
  const backgroundColor = selected ? colours.primary : colours.primaryTint;

  return (
    <Tappable
      label={labelWithPro(spokenLabel, needsPro)}
      aria-selected={selected}
      onPress={() => onPress()}
      onLongPress={onLongPress}
      style={styles.target}
    >
      <View style={[styles.pill, { backgroundColor }]}>
        {icon && <Icon name={icon} size={16} colour={content} />}
        <Text variant="label" colour={content} numberOfLines={1} inBar style={styles.label}>
          {label}
        </Text>
        {needsPro && <ProBadge compact />}
      </View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  target: { justifyContent: 'center', maxWidth: 240 },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingVertical: space.sm,
    paddingHorizontal: 14,
    borderRadius: radius.round,
  },
  label: { flexShrink: 1 },
});
