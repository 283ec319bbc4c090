import { StyleSheet, View } from 'react-native';

import { Icon, Tappable, Text } from '@/components/ui';
import { radius, space, useColours } from '@/theme';

import { VAULT_ICONS } from './vaultIcons';

export function IconPicker({ value, onChange }: { value: string; onChange(icon: string): void }) {
  const colours = useColours();
  return (
    <>
      <Text variant="label" colour="secondary">
        Icon
      </Text>
      <View role="radiogroup" style={styles.grid}>
        {VAULT_ICONS.map(({ name, label }) => (
          <Tappable
            key={name}
            role="radio"
            label={label}
            aria-checked={name === value}
            onPress={() => onChange(name)}
            style={[
              styles.circle,
              { backgroundColor: name === value ? colours.primary : colours.primaryTint },
            ]}
          >
            <Icon name={name} colour={name === value ? 'onPrimary' : 'primary'} />
          </Tappable>
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: space.md, marginBottom: space.sm },
  circle: {
    width: 48,
    height: 48,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
});
