import { useRef } from 'react';

import type { Allowance } from '@/rules/plans';

import { openPaywall } from './navigation';
import { useApp } from './useApp';
import { useOnFocus } from './useOnFocus';

/** Opens the Paywall for a choice that needs Pro, and makes that choice if the user comes back with it. */
export function useProOffer(): (reason: Allowance, choose: () => unknown) => void {
  const { planStore } = useApp();
  const waitingChoice = useRef<() => unknown>(null);

  useOnFocus(() => {
    if (planStore.getState().isPro) waitingChoice.current?.();
    waitingChoice.current = null;
  });

  return (reason, choose) => {
    waitingChoice.current = choose;
    openPaywall(reason);
  };
}
