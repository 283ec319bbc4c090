import { Mutex } from 'async-mutex';

import { createListeners, type Unsubscribe } from '@/async/listeners';
import type { SqlConnection } from '@/services/SqlConnection';

import { migrate } from './migrations';

/** What a query needs: the database itself, or an open transaction. */
export type Reader = Pick<SqlConnection, 'all'>;
export type Transaction = SqlConnection;

export interface Database extends Reader {
  /**
   * Runs `work` as one transaction. Everything else waits for it, so inside it use `transaction`:
   * a call on the database itself would wait for ever.
   */
  write<Result>(work: (transaction: Transaction) => Promise<Result>): Promise<Result>;
  /** Like `write`, but tells no listener. For tables that no screen's query or worker watches. */
  writeQuietly: Database['write'];
  /** Runs several queries with no write between them. */
  read<Result>(work: (reader: Reader) => Promise<Result>): Promise<Result>;
  /** Rewrites the file without its free pages, and empties the write-ahead log. */
  compact(): Promise<void>;
  onChange(listener: () => void): Unsubscribe;
}

// secure_delete overwrites deleted rows, so recognised text does not linger in the file.
const PRAGMAS = `
  PRAGMA journal_mode = WAL;
  PRAGMA foreign_keys = ON;
  PRAGMA secure_delete = ON;
`;

export async function openDatabase(connection: SqlConnection): Promise<Database> {
  const mutex = new Mutex();
  const changes = createListeners();

  async function transact<Result>(work: (transaction: Transaction) => Promise<Result>) {
    await connection.exec('BEGIN IMMEDIATE');
    try {
      const result = await work(connection);
      await connection.exec('COMMIT');
      return result;
    } catch (error) {
      // After a full disk SQLite has rolled back already, and refuses to do so again.
      await connection.exec('ROLLBACK').catch(() => {});
      throw error;
    }
  }

  await connection.exec(PRAGMAS);
  await transact(migrate);

  return {
    all: (query, parameters) => mutex.runExclusive(() => connection.all(query, parameters)),
    read: (work) => mutex.runExclusive(() => work(connection)),
    writeQuietly: (work) => mutex.runExclusive(() => transact(work)),
    async write(work) {
      const result = await mutex.runExclusive(() => transact(work));
      changes.notify();
      return result;
    },
    compact: () =>
      mutex.runExclusive(() => connection.exec('VACUUM; PRAGMA wal_checkpoint(TRUNCATE);')),
    onChange: changes.add,
  };
}
