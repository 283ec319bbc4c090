import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius, space, useColours } from '@/theme';

import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { labelWithPro, ProBadge } from './ProBadge';
import { Tappable, type TappableProps } from './Tappable';
import { Text } from './Text';

interface RowProps extends Pick<TappableProps, 'role' | 'aria-checked' | 'disabled'> {
  title: string;
  /** The current value, or why the row is disabled. */
  subtitle?: string;
  icon?: IconName;
  onPress(): void;
  destructive?: boolean;
  needsPro?: boolean;
  /** Without the card around it, for sheets. */
  plain?: boolean;
  /** Replaces the chevron of a card row. */
  accessory?: ReactNode;
}

/** What is left to say of a row whose kind of control is settled. */
export type RowContent = Omit<RowProps, 'onPress' | 'accessory' | 'role' | 'aria-checked'>;

export function Row({
  title,
  subtitle,
  icon,
  onPress,
  destructive,
  needsPro,
  plain,
  accessory,
  ...rest
}: RowProps) {
  const colours = useColours();
  const card = [styles.card, { backgroundColor: colours.card, borderColor: colours.divider }];
  const chevron = !plain && <Icon name="chevron-forward" size={18} colour="muted" />;

  return (
    <Tappable
      label={labelWithPro(title, needsPro)}
      accessibilityHint={subtitle}
      onPress={() => onPress()}
      style={[styles.row, !plain && card]}
      {...rest}
    >
      {icon && <IconTile icon={icon} tone={destructive ? 'danger' : 'primary'} />}
      <View style={styles.texts}>
        <View style={styles.titleLine}>
          <Text variant="rowTitle" colour={destructive ? 'danger' : 'text'} style={styles.title}>
            {title}
          </Text>
          {needsPro && <ProBadge />}
        </View>
        {Boolean(subtitle) && (
          <Text variant="supporting" colour="muted">
            {subtitle}
          </Text>
        )}
      </View>
      {accessory ?? chevron}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: 52,
    paddingVertical: space.sm,
  },
  card: {
    paddingVertical: space.md,
    paddingHorizontal: space.md,
    borderWidth: 1,
    borderRadius: radius.tile,
  },
  texts: { flex: 1, gap: 2 },
  titleLine: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.sm },
  title: { flexShrink: 1 },
});
