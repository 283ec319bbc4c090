import { useMutation, useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Banner, Button, Loading, Text } from '@/components/ui';
import { useApp } from '@/hooks/useApp';
import type { PurchaseOutcome } from '@/services/Billing';

import { ProductCard } from './ProductCard';
import { renewalTerms } from './wording';

const UNREACHABLE = 'The store cannot be reached. Check your connection and try again.';
const NOTHING_TO_RESTORE = 'This store account has no Flatleaf Pro subscription to restore.';

const OUTCOME_MESSAGES: Record<PurchaseOutcome, string | null> = {
  purchased: null,
  cancelled: 'The purchase was cancelled. You have not been charged.',
  pending: 'The purchase is waiting for approval or payment. Pro starts once it goes through.',
  refused: 'The store refused the purchase. Check the payment method in your store account.',
};

/** The store's products, with the buttons that buy or restore one. */
export function Offer() {
  const { services, planStore } = useApp();
  const products = useQuery({ queryKey: ['products'], queryFn: () => services.billing.products() });
  const [chosenIndex, setChosenIndex] = useState(0);
  const [message, setMessage] = useState<string | null>(null);
  const chosen = products.data?.[chosenIndex];

  const reporting = { onMutate: () => setMessage(null), onError: () => setMessage(UNREACHABLE) };
  const purchase = useMutation({
    ...reporting,
    mutationFn: (productId: string) => planStore.getState().purchase(productId),
    onSuccess: (outcome) => setMessage(OUTCOME_MESSAGES[outcome]),
  });
  const restore = useMutation({
    ...reporting,
    mutationFn: () => planStore.getState().restore(),
    onSuccess: () => setMessage(planStore.getState().isPro ? null : NOTHING_TO_RESTORE),
  });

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
          onPress={() => setChosenIndex(index)}
        />
      ))}
      {message !== null && (
        <Banner icon="alert-circle-outline" tone="warning" text={message} announced />
      )}
      {chosen && (
        <>
          <Button
            label={chosen.trialDays ? `Start ${chosen.trialDays}-day free trial` : 'Subscribe'}
            onPress={() => purchase.mutate(chosen.id)}
            busy={purchase.isPending}
            disabled={restore.isPending}
          />
          <Text variant="caption" colour="muted" centred>
            {renewalTerms(chosen)}
          </Text>
        </>
      )}
      <View style={styles.links}>
        <Button
          compact
          variant="plain"
          label="Restore"
          onPress={restore.mutate}
          busy={restore.isPending}
          disabled={purchase.isPending}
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
