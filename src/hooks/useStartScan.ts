import { router } from 'expo-router';

import { openPaywall } from './navigation';
import { useApp } from './useApp';

/** What every Scan button does. */
export function useStartScan(): () => void {
  const { planStore, scanStore } = useApp();

  return () => {
    const unsavedPages = scanStore.getState().draft?.pages.length ?? 0;
    if (unsavedPages > 0) router.navigate('/review');
    else if (planStore.getState().scansLeft > 0) router.navigate('/camera');
    else openPaywall('scansPerDay');
  };
}
