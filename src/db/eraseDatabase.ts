import type { Database, Transaction } from './Database';
import { migrate } from './migrations';

/** Triggers go first so that none fires, and a search index takes its own tables with it. */
const OBJECTS_IN_DROPPING_ORDER = `
  SELECT type, name FROM sqlite_schema
  WHERE type IN ('trigger', 'view', 'table') AND name NOT LIKE 'sqlite%'
  ORDER BY type = 'table', sql NOT LIKE 'CREATE VIRTUAL%', rowid DESC`;

async function dropEverything(transaction: Transaction): Promise<void> {
  const objects = await transaction.all<{ type: string; name: string }>(OBJECTS_IN_DROPPING_ORDER);
  for (const { type, name } of objects) await transaction.exec(`DROP ${type} IF EXISTS "${name}"`);
  await transaction.exec('PRAGMA user_version = 0');
}

/** Leaves the tables as on a fresh install. `compact` then takes the old rows out of the file. */
export function eraseDatabase(db: Database): Promise<void> {
  return db.write(async (transaction) => {
    await dropEverything(transaction);
    await migrate(transaction);
  });
}
