import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import type { Placement } from '@/model/draft';

import { useApp } from '../useApp';

/** The route's parameters, less any that name no page of the draft. */
export function usePlacement(): Placement {
  const { retake, insertBefore } = useLocalSearchParams();
  const { draft } = useApp().scanStore.getState();
  const known = (id: unknown) => draft?.pages.find((page) => page.id === id)?.id;
  const [placement] = useState({ retake: known(retake), insertBefore: known(insertBefore) });
  return placement;
}
