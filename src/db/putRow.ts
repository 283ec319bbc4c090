import type { SqlValue } from '@/services/SqlConnection';

import type { Transaction } from './Database';

/** Inserts a row, or updates the one with its id. The names come from code, never from input. */
export function putRow(
  transaction: Transaction,
  table: string,
  row: { id: string } & Record<string, SqlValue>,
): Promise<void> {
  const columns = Object.keys(row);
  const placeholders = columns.map(() => '?');
  const updates = columns.map((column) => `${column} = excluded.${column}`);
  return transaction.run(
    `INSERT INTO ${table} (${columns.join()}) VALUES (${placeholders.join()})
     ON CONFLICT (id) DO UPDATE SET ${updates.join()}`,
    Object.values(row),
  );
}
