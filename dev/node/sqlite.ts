import type { SqlConnection, SqlValue } from '@/services/SqlConnection';
import { Database } from 'node-sqlite3-wasm';

export interface NodeSqlConnection extends SqlConnection {
  close(): void;
}

export function openNodeSqlite(file = ':memory:'): NodeSqlConnection {
  const database = new Database(file);
  return {
    exec: async (script) => database.exec(script),
    run: async (statement, parameters) => void database.run(statement, parameters),
    all: async <Row>(query: string, parameters?: SqlValue[]) =>
      database.all(query, parameters) as Row[],
    close: () => database.close(),
  };
}
