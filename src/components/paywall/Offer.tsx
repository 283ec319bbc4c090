import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { Banner, Button, Loading, Text } from '@/components/ui';

import { ProductCard } from './ProductCard';
import type { Purchase } from './usePurchase';
import { RENEWAL_TERMS } from './wording';

/** The store's products to choose from, with their terms. */
export function Offer({ purchase }: { purchase: Purchase }) {
  const { products, chosen } = purchase;

  return (
    <>
      {!chosen && products.isFetching && <Loading />}
      {!chosen && !products.isFetching && (
        <Banner
          icon="cloud-offline-outline"
          tone="warning"
          text="Prices could not be loaded from the store."
          action={{ label: 'Try again', onPress: products.refetch }}
        />
      )}
      {products.data?.map((product, index) => (
        <ProductCard
          key={product.id}
          product={product}
          chosen={product === chosen}
          onPress={() => purchase.choose(index)}
        />
      ))}
      {chosen && (
        <Text variant="caption" colour="muted" centred>
          {RENEWAL_TERMS}
        </Text>
      )}
      <View style={styles.links}>
        <Button
          compact
          variant="plain"
          label="Restore"
          onPress={purchase.restore}
          busy={purchase.isRestoring}
          disabled={purchase.isBuying}
        />
        <Button
          compact
          variant="plain"
          label="Privacy and terms"
          onPress={() => router.navigate('/about')}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
});
