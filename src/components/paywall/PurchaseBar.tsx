import { StyleSheet, View } from 'react-native';

import { BottomBar, Button, Text } from '@/components/ui';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { contentColumn, space, useColours } from '@/theme';

import type { Purchase } from './usePurchase';
import { describeCost } from './wording';

/** The buy button and what it costs, which stay in view however small the phone. */
export function PurchaseBar({ purchase }: { purchase: Purchase }) {
  const { chosen, message } = purchase;
  const borderColor = useColours().divider;
  useAnnouncement(message);
  if (!chosen && message === null) return null;

  return (
    <BottomBar style={[styles.bar, { borderColor }]}>
      <View style={styles.column}>
        {message !== null && (
          <Text variant="label" colour="warning" role="alert" inBar centred>
            {message}
          </Text>
        )}
        {chosen && (
          <>
            <Button
              compact
              label={chosen.trialDays ? `Start ${chosen.trialDays}-day free trial` : 'Subscribe'}
              onPress={() => purchase.buy(chosen.id)}
              busy={purchase.isBuying}
              disabled={purchase.isRestoring}
              style={styles.button}
            />
            <Text variant="label" colour="secondary" inBar centred>
              {describeCost(chosen)}
            </Text>
          </>
        )}
      </View>
    </BottomBar>
  );
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: StyleSheet.hairlineWidth },
  column: {
    ...contentColumn,
    gap: space.sm,
    paddingVertical: space.md,
    paddingHorizontal: space.lg,
  },
  button: { minHeight: 50 },
});
