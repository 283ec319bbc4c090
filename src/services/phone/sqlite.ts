import { openDatabaseSync } from 'expo-sqlite';

import type { SqlConnection } from '../SqlConnection';

export function openPhoneSqlite(): SqlConnection {
  // FTS5 finalises its own statements, and crashes on a reload if expo-sqlite has done so first.
  const database = openDatabaseSync('flatleaf.db', {
    finalizeUnusedStatementsBeforeClosing: false,
  });
  return {
    exec: (script) => database.execAsync(script),
    run: async (statement, parameters = []) =>
      void (await database.runAsync(statement, parameters)),
    all: (query, parameters = []) => database.getAllAsync(query, parameters),
  };
}
