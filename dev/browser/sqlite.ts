import type { SqlConnection, SqlValue } from '@/services/SqlConnection';
import type initSqlite from '@sqlite.org/sqlite-wasm';
import { get, set } from 'idb-keyval';

declare const sqlite3InitModule: typeof initSqlite;

const FILE_NAME = 'flatleaf.db';

/** Metro cannot bundle this build, so it comes by a script tag. */
async function loadSqlite() {
  await new Promise((onload, onerror) => {
    const script = document.createElement('script');
    document.head.append(Object.assign(script, { src: '/sqlite/sqlite3.js', onload, onerror }));
  });
  return sqlite3InitModule();
}

/** SQLite in memory, copied to IndexedDB after each transaction. */
export async function openBrowserSqlite(): Promise<SqlConnection> {
  const { capi, oo1 } = await loadSqlite();
  const saved = await get<Uint8Array>(FILE_NAME);
  if (saved) capi.sqlite3_js_posix_create_file(FILE_NAME, saved);
  const database = new oo1.DB(FILE_NAME);

  async function all<Row>(query: string, parameters: SqlValue[] = []): Promise<Row[]> {
    const rows = database.selectObjects(query, parameters.length > 0 ? parameters : undefined);
    return rows.map((row) => ({ ...row }) as Row);
  }

  return {
    all,
    run: async (statement, parameters) => void (await all(statement, parameters)),
    async exec(script) {
      database.exec(script);
      if (/^(COMMIT|VACUUM)/.test(script)) {
        await set(FILE_NAME, capi.sqlite3_js_db_export(database));
      }
    },
  };
}
