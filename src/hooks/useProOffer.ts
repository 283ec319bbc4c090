import { useFocusEffect } from 'expo-router';
import { useCallback, useRef } from 'react';

import type { Allowance } from '@/rules/plans';

import { openPaywall } from './navigation';
import { useApp } from './useApp';

/** Opens the Paywall for a choice that needs Pro, and makes that choice if the user comes back with it. */
export function useProOffer(): (reason: Allowance, choose: () => unknown) => void {
  const { planStore } = useApp();
  const waitingChoice = useRef<() => unknown>(null);

  useFocusEffect(
    useCallback(() => {
      if (planStore.getState().isPro) waitingChoice.current?.();
      waitingChoice.current = null;
    }, [planStore]),
  );

  return (reason, choose) => {
    waitingChoice.current = choose;
    openPaywall(reason);
  };
}
