import { useMutation, useQuery } from '@tanstack/react-query';
import { useState } from 'react';

import { useApp } from '@/hooks/useApp';
import type { PurchaseOutcome } from '@/services/Billing';

const UNREACHABLE = 'The store cannot be reached. Check your connection and try again.';
const NOTHING_TO_RESTORE = 'This store account has no Flatleaf Pro subscription to restore.';

const OUTCOME_MESSAGES: Record<PurchaseOutcome, string | null> = {
  purchased: null,
  cancelled: 'The purchase was cancelled. You have not been charged.',
  pending: 'The purchase is waiting for approval or payment. Pro starts once it goes through.',
  refused: 'The store refused the purchase. Check the payment method in your store account.',
};

export type Purchase = ReturnType<typeof usePurchase>;

/** The store's products, and buying or restoring one. */
export function usePurchase() {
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

  return {
    products,
    chosen,
    /** Why the last purchase or restore did not bring Pro. */
    message,
    isBuying: purchase.isPending,
    isRestoring: restore.isPending,
    choose: setChosenIndex,
    buy: purchase.mutate,
    restore: restore.mutate,
  };
}
