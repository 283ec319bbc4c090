import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { radius, space, useColours, type ColourName } from '@/theme';

import { Icon, type IconName } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';

type Variant = 'primary' | 'surface' | 'outline' | 'danger' | 'plain';

const LOOKS: Record<Variant, { content: ColourName; fill?: ColourName }> = {
  primary: { content: 'onPrimary', fill: 'primary' },
  surface: { content: 'text', fill: 'inset' },
  danger: { content: 'onDanger', fill: 'danger' },
  outline: { content: 'primary' },
  plain: { content: 'primary' },
};

export interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: Variant;
  icon?: IconName;
  /** For headers, banners and rows. */
  compact?: boolean;
  busy?: boolean;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  compact,
  busy,
  disabled,
  style,
}: ButtonProps) {
  const colours = useColours();
  const { content, fill } = LOOKS[variant];

  return (
    <Tappable
      label={label}
      onPress={() => onPress()}
      disabled={disabled || busy}
      aria-busy={busy}
      style={[
        styles.button,
        compact && styles.compact,
        fill && { backgroundColor: colours[fill] },
        variant === 'outline' && [styles.outline, { borderColor: colours.primary }],
        style,
      ]}
    >
      {busy && <ActivityIndicator color={colours[content]} />}
      {icon && !busy && <Icon name={icon} size={20} colour={content} />}
      <Text variant="button" colour={content} inBar={compact} centred style={styles.label}>
        {label}
      </Text>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingVertical: 14,
    paddingHorizontal: space.xl,
    borderRadius: radius.tile,
  },
  compact: { paddingVertical: space.sm, paddingHorizontal: space.lg },
  outline: { borderWidth: 1.5 },
  label: { flexShrink: 1 },
});
