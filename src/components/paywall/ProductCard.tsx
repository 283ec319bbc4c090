import { StyleSheet, View } from 'react-native';

import { Icon, Tappable, Text } from '@/components/ui';
import type { Product } from '@/services/Billing';
import { radius, space, useColours } from '@/theme';

interface ProductCardProps {
  product: Product;
  chosen: boolean;
  onPress(): void;
}

const PERIOD_NAMES = { year: 'Yearly', month: 'Monthly' };

export function ProductCard({ product, chosen, onPress }: ProductCardProps) {
  const colours = useColours();
  const name = PERIOD_NAMES[product.period];
  const cost = `${product.price} a ${product.period}`;
  const look = chosen
    ? { borderColor: colours.primary, backgroundColor: colours.primaryTint }
    : { borderColor: colours.divider };

  return (
    <Tappable
      role="radio"
      label={`${name}, ${cost}`}
      aria-checked={chosen}
      onPress={onPress}
      style={[styles.card, look]}
    >
      <Icon
        name={chosen ? 'radio-button-on' : 'radio-button-off'}
        colour={chosen ? 'primary' : 'muted'}
      />
      <View style={styles.texts}>
        <Text variant="button">{name}</Text>
        <Text variant="button">{cost}</Text>
      </View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.md,
    borderWidth: 2,
    borderRadius: radius.tile,
  },
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: space.md,
  },
});
