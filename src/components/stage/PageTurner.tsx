import { StyleSheet, View } from 'react-native';

import { IconButton, Text } from '@/components/ui';
import { space } from '@/theme';

interface PageTurnerProps {
  label: string;
  index: number;
  count: number;
  onTurn(index: number): void;
}

export function PageTurner({ label, index, count, onTurn }: PageTurnerProps) {
  return (
    <View style={styles.turner}>
      <IconButton
        icon="chevron-back"
        label="Previous page"
        disabled={index === 0}
        onPress={() => onTurn(index - 1)}
      />
      <Text variant="label" aria-live="polite" inBar centred style={styles.label}>
        {label}
      </Text>
      <IconButton
        icon="chevron-forward"
        label="Next page"
        disabled={index === count - 1}
        onPress={() => onTurn(index + 1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  turner: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.sm,
  },
  label: { flexShrink: 1 },
});
