import { useNavigation } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';

/** Calls the latest `listener` each time the screen comes to the front. */
export function useOnFocus(listener: () => unknown): void {
  const navigation = useNavigation();
  const onFocus = useEffectEvent(listener);

  useEffect(() => navigation.addListener('focus', () => onFocus()), [navigation]);
}
