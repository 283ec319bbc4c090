import { useEffect, useEffectEvent } from 'react';

import { useApp } from './useApp';

/** Takes over Android's back button for as long as `enabled` holds. */
export function useBackButton(onPress: () => void, enabled: boolean): void {
  const { lifecycle } = useApp().services;
  const handlePress = useEffectEvent(onPress);

  useEffect(() => {
    if (enabled) return lifecycle.onBackButton(() => handlePress());
  }, [lifecycle, enabled]);
}
