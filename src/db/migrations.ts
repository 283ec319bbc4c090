import { UserError } from '@/model/UserError';
import { PRESET_VAULTS } from '@/model/vault';

import type { Transaction } from './Database';
import { DRAFT_TABLES } from './schema/draft';
import { LIBRARY_TABLES } from './schema/library';
import { PROCESSING_TABLES } from './schema/processing';
import { SEARCH_TABLES } from './schema/search';
import { SYNC_TABLES } from './schema/sync';
import { putVault } from './vaults';

async function createFirstSchema(transaction: Transaction): Promise<void> {
  const tables = [LIBRARY_TABLES, SEARCH_TABLES, DRAFT_TABLES, PROCESSING_TABLES, SYNC_TABLES];
  await transaction.exec(tables.join(''));
  for (const vault of PRESET_VAULTS) await putVault(transaction, vault);
}

/** Step N takes a database from version N - 1 to N. Add steps; never edit a released one. */
const MIGRATIONS = [createFirstSchema];

export async function migrate(transaction: Transaction): Promise<void> {
  const [stored] = await transaction.all<{ user_version: number }>('PRAGMA user_version');
  if (stored.user_version === MIGRATIONS.length) return;
  if (stored.user_version > MIGRATIONS.length) {
    throw new UserError('A newer Flatleaf saved this library. Update the app to open it.');
  }
  for (const step of MIGRATIONS.slice(stored.user_version)) await step(transaction);
  await transaction.exec(`PRAGMA user_version = ${MIGRATIONS.length}`);
}
