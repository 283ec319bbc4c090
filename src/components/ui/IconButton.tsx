import { StyleSheet } from 'react-native';

import { radius, TOUCH_TARGET, useColours, type ColourName } from '@/theme';

import { Icon, type IconName } from './Icon';
import { Tappable } from './Tappable';

type Variant = 'surface' | 'plain' | 'primary' | 'danger' | 'band';

const LOOKS: Record<Variant, { content: ColourName; fill?: ColourName }> = {
  surface: { content: 'text', fill: 'inset' },
  plain: { content: 'muted' },
  primary: { content: 'onPrimary', fill: 'primary' },
  danger: { content: 'danger', fill: 'dangerTint' },
  band: { content: 'onBand', fill: 'bandTile' },
};

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress(): void;
  variant?: Variant;
  disabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'surface',
  disabled,
}: IconButtonProps) {
  const colours = useColours();
  const { content, fill } = LOOKS[variant];
  return (
    <Tappable
      label={label}
      onPress={() => onPress()}
      disabled={disabled}
      style={[styles.tile, fill && { backgroundColor: colours[fill] }]}
    >
      <Icon name={icon} colour={content} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.tile,
  },
});
