import { useStore } from 'zustand';

import { useApp } from '@/hooks/useApp';
import type { Draft } from '@/model/draft';

export function useDraft(): Draft | null {
  return useStore(useApp().scanStore, (state) => state.draft);
}
