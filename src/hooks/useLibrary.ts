import { useStore } from 'zustand';

import type { Vault } from '@/model/vault';
import type { LibraryActions } from '@/store/libraryStore';

import { useApp } from './useApp';

export function useLibraryActions(): LibraryActions {
  return useApp().libraryStore.getState();
}

export function useVaults(): Vault[] {
  return useStore(useApp().lockStore, (state) => state.vaults);
}
