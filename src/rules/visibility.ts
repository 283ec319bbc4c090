import { millisecondsInDay } from 'date-fns/constants';

import type { ScanDocument } from '@/model/document';
import type { Vault } from '@/model/vault';

import type { Plan } from './plans';

/** What the user may see at this moment. */
export interface Visibility {
  /** Lists what is allowed, so that a vault nobody has heard of yet stays hidden. */
  readableVaultIds: string[];
  /** Documents made before this time are past the plan's history. */
  historyStart: number;
}

/** Every document is in exactly one of these. Only the first two are ever listed. */
export type Place = 'library' | 'trash' | 'pastHistory' | 'locked';

export type PlacedDocument = Pick<ScanDocument, 'id' | 'vaultId' | 'createdAt' | 'deletedAt'>;

const HIDING_NOTICE_DAYS = 2;

export function readableVaultIds(vaults: Vault[], unlockedVaultIds: string[]): string[] {
  return vaults
    .filter((vault) => !vault.locked || unlockedVaultIds.includes(vault.id))
    .map((vault) => vault.id);
}

export function historyStart({ historyDays }: Plan, now: number): number {
  // Unlimited history still needs a number that SQLite and JSON can hold.
  return Math.max(now - historyDays * millisecondsInDay, Number.MIN_SAFE_INTEGER);
}

/** The one rule for what shows where. Queries apply it through `inPlace` in src/db/places.ts. */
export function placeOf(document: PlacedDocument, visibility: Visibility): Place {
  if (!visibility.readableVaultIds.includes(document.vaultId)) return 'locked';
  if (document.deletedAt !== null) return 'trash';
  return document.createdAt < visibility.historyStart ? 'pastHistory' : 'library';
}

/** Days until a document leaves the plan's history, or null while that is still far off. */
export function daysUntilHidden(createdAt: number, visibility: Visibility): number | null {
  const days = Math.ceil((createdAt - visibility.historyStart) / millisecondsInDay);
  return days <= HIDING_NOTICE_DAYS ? Math.max(days, 1) : null;
}
