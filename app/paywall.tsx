import { useFocusEffect, useLocalSearchParams } from 'expo-router';
import { useCallback } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Offer } from '@/components/paywall/Offer';
import { PlanComparison } from '@/components/paywall/PlanComparison';
import { PurchaseBar } from '@/components/paywall/PurchaseBar';
import { usePurchase } from '@/components/paywall/usePurchase';
import { ALLOWANCES, isAllowance } from '@/components/paywall/wording';
import { BandHeader, IconButton, Screen, ScrollBody, Text } from '@/components/ui';
import { goBack } from '@/hooks/navigation';
import { useApp } from '@/hooks/useApp';
import { useMessages } from '@/hooks/useMessages';
import { radius, space, useColours } from '@/theme';

const GENERAL_HEADLINE = 'No limits and no watermark. Still no account.';

export default function PaywallScreen() {
  const { reason } = useLocalSearchParams();
  const limit = isAllowance(reason) ? reason : undefined;
  const purchase = usePurchase();
  const isPro = useStore(useApp().planStore, (state) => state.isPro);
  const { notify } = useMessages();
  const colours = useColours();

  // However Pro arrives, even as a pending purchase going through, the user is back where they were.
  useFocusEffect(
    useCallback(() => {
      if (!isPro) return;
      notify('Flatleaf Pro is active.');
      goBack();
    }, [isPro, notify]),
  );

  return (
    <Screen clear={['bottom']}>
      <BandHeader>
        <View style={styles.titleLine}>
          <View accessible role="heading" aria-label="Flatleaf Pro" style={styles.title}>
            <Text variant="hero" colour="onBand" inBar>
              Flatleaf
            </Text>
            <View style={[styles.pill, { backgroundColor: colours.pro }]}>
              <Text variant="label" colour="onPro" inBar>
                PRO
              </Text>
            </View>
          </View>
          <IconButton icon="close" label="Close" variant="band" onPress={goBack} />
        </View>
        <Text colour="onBand" inBar>
          {limit ? ALLOWANCES[limit].headline : GENERAL_HEADLINE}
        </Text>
      </BandHeader>
      <ScrollBody>
        <PlanComparison highlighted={limit} />
        <Offer purchase={purchase} />
      </ScrollBody>
      <PurchaseBar purchase={purchase} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  titleLine: { flexDirection: 'row', alignItems: 'center' },
  title: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.md,
  },
  pill: { paddingHorizontal: space.md, paddingVertical: space.xs, borderRadius: radius.pill },
});
