import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import { radius, space, useColours } from '@/theme';

import { Button, type ButtonProps } from './Button';
import { Icon, type IconName } from './Icon';
import type { Tone } from './IconTile';
import { Text } from './Text';

interface BannerProps {
  icon: IconName;
  text: string;
  tone?: Tone;
  action?: Pick<ButtonProps, 'label' | 'onPress'>;
  /** Has a screen reader say it when it appears, as the answer to a tap. */
  announced?: boolean;
}

/** A message that stays in the layout for as long as it holds. */
export function Banner({ icon, text, tone = 'primary', action, announced }: BannerProps) {
  const backgroundColor = useColours()[`${tone}Tint`];

  useAnnouncement(announced ? text : null);

  return (
    <View style={[styles.banner, { backgroundColor }]}>
      <View style={styles.message}>
        <Icon name={icon} size={20} colour={tone} />
        <Text variant="supporting" style={styles.text}>
          {text}
        </Text>
      </View>
      {action && <Button compact variant="plain" {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { flexDirection: 'row', alignItems: 'center', borderRadius: radius.tile },
  message: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    padding: space.md,
  },
  text: { flex: 1 },
});
