import { StyleSheet } from 'react-native';

import { Button, ButtonBar, Text } from '@/components/ui';
import { useAnnouncement } from '@/hooks/useAnnouncement';

import type { Purchase } from './usePurchase';
import { describeCost } from './wording';

/** The buy button and what it costs, which stay in view however small the phone. */
export function PurchaseBar({ purchase }: { purchase: Purchase }) {
  const { chosen, message } = purchase;

  useAnnouncement(message);
  if (!chosen && message === null) return null;

  return (
    <ButtonBar>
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
    </ButtonBar>
  );
}

const styles = StyleSheet.create({ button: { minHeight: 50 } });
