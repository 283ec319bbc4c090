import { router } from 'expo-router';

import { openPaywall } from '@/hooks/navigation';
import { useVaults } from '@/hooks/useLibrary';
import { usePlan } from '@/hooks/usePlan';
import { allowsAnotherVault } from '@/rules/plans';

/** The props that every "New vault" control shares. */
export function useNewVault() {
  const needsPro = !allowsAnotherVault(usePlan(), useVaults());
  const onPress = () => (needsPro ? openPaywall('ownVaults') : router.navigate('/vault/new'));
  return { needsPro, onPress };
}
