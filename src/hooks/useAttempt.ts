import { useCallback } from 'react';

import { errorMessage } from '@/rules/errorMessage';
import { ProRequiredError } from '@/rules/plans';

import { openPaywall } from './navigation';
import { useMessages } from './useMessages';

/**
 * Runs what a tap asked for, so that no failure is silent: a plan's limit opens the Paywall, and
 * anything else shows a notice. Resolves with whether the action went through.
 */
export function useAttempt(): (action: () => unknown) => Promise<boolean> {
  const { notify } = useMessages();

  return useCallback(
    async (action) => {
      try {
        await action();
        return true;
      } catch (error) {
        if (error instanceof ProRequiredError) openPaywall(error.allowance);
        else notify(errorMessage(error));
        return false;
      }
    },
    [notify],
  );
}
