import { listCards, type CardRequest } from '@/db/cards';
import { listVaults, putVault } from '@/db/vaults';
import { searchLibrary } from '@/library/search';
import { historyStart, type Visibility } from '@/rules/visibility';

import type { TestApp } from './testApp';

const NO_LIMIT = 1000;

export function visibilityOf({ lockStore, planStore, services }: TestApp): Visibility {
  return {
    readableVaultIds: lockStore.getState().readableVaultIds,
    historyStart: historyStart(planStore.getState().plan, services.clock.now()),
  };
}

export async function listedTitles(app: TestApp, request: Partial<CardRequest> = {}) {
  const everything = { vaultId: null, order: 'newest', limit: NO_LIMIT } as const;
  const cards = await listCards(app.db, visibilityOf(app), { ...everything, ...request });
  return cards.map((card) => card.title);
}

export function search(app: TestApp, query: string, limit = NO_LIMIT) {
  return searchLibrary(app.db, visibilityOf(app), query, limit);
}

export async function foundTitles(app: TestApp, query: string): Promise<string[]> {
  const results = await search(app, query);
  return results.map((result) => result.title);
}

/** Puts a lock on a vault, or takes it off, straight in the database as sync does. */
export async function setVaultLock(app: TestApp, vaultId: string, locked = true): Promise<void> {
  const vault = (await listVaults(app.db)).find(({ id }) => id === vaultId)!;
  await app.db.write((transaction) => putVault(transaction, { ...vault, locked }));
  // Queries run in order, so after this one the stores have heard of the change.
  await listVaults(app.db);
}

export function leaveAndReturn({ services }: TestApp): void {
  services.lifecycle.enter('background');
  services.lifecycle.enter('active');
}
