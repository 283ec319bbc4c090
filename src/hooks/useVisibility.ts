import type { QueryKey, UseQueryResult } from '@tanstack/react-query';
import { useStore } from 'zustand';

import type { Reader } from '@/db/Database';
import {
  historyStart,
  placeOf,
  type Place,
  type PlacedDocument,
  type Visibility,
} from '@/rules/visibility';

import { useApp } from './useApp';
import { useLiveQuery } from './useLiveQuery';
import { usePlan } from './usePlan';

export function useVisibility(): Visibility {
  const { lockStore, timeStore } = useApp();
  const readableVaultIds = useStore(lockStore, (state) => state.readableVaultIds);
  const now = useStore(timeStore, (state) => state.now);
  return { readableVaultIds, historyStart: historyStart(usePlan(), now) };
}

export function useHasLockedVault(): boolean {
  const { lockStore } = useApp();
  return useStore(lockStore, (state) => state.readableVaultIds.length < state.vaults.length);
}

/** `placeOf` for a document that is open on a screen, where a scan just saved stays in view. */
export function usePlaceOf(): (document: PlacedDocument) => Place {
  const visibility = useVisibility();
  const keptId = useStore(useApp().lockStore, (state) => state.keptDocumentId);

  return (document) => {
    if (document.id !== keptId) return placeOf(document, visibility);
    return placeOf(document, { ...visibility, readableVaultIds: [document.vaultId] });
  };
}

/**
 * A live query over what the user may see. While a new key loads, the last rows stay on the screen,
 * unless a vault has been locked or unlocked since they were read.
 */
export function useVisibleQuery<Data>(
  key: QueryKey,
  read: (reader: Reader, visibility: Visibility) => Promise<Data>,
): UseQueryResult<Data> {
  const visibility = useVisibility();
  const vaultsKey = `readable:${visibility.readableVaultIds.join()}`;

  return useLiveQuery<Data>(
    [vaultsKey, visibility.historyStart, key],
    (reader) => read(reader, visibility),
    { placeholderData: (rows, query) => (query?.queryKey.includes(vaultsKey) ? rows : undefined) },
  );
}
