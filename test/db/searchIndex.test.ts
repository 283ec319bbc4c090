import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { openDatabase } from '@/db/Database';
import { deleteDocument } from '@/db/documents';
import { listPages, replacePages, updatePage } from '@/db/pages';

import { openNodeSqlite } from '../../dev/node/sqlite';
import { addDocument } from '../support/addDocument';
import { makeTemporaryFolder } from '../support/cleanUp';
import { search } from '../support/library';
import { openTestApp } from '../support/testApp';
import { createTestServices } from '../support/testServices';

test('a page that is read again is found by its new words only', async () => {
  const app = await openTestApp();
  const { id } = await addDocument(app, { texts: ['tulips'] });
  const [page] = await listPages(app.db, id);

  await app.db.write((transaction) => updatePage(transaction, { ...page, ocrText: 'roses' }));

  expect(await search(app, 'roses')).toHaveLength(1);
  expect(await search(app, 'tulips')).toEqual([]);
});

test('search follows pages that are removed and moved', async () => {
  const app = await openTestApp();
  const { id } = await addDocument(app, { texts: ['tulips', 'roses'] });
  const [, second] = await listPages(app.db, id);

  await app.db.write((transaction) => replacePages(transaction, id, [second]));

  expect(await search(app, 'roses')).toMatchObject([{ pageNumber: 1 }]);
  expect(await search(app, 'tulips')).toEqual([]);
});

test('not even three letters of a deleted document stay in the database file', async () => {
  const file = join(makeTemporaryFolder(), 'library.db');
  const connection = openNodeSqlite(file);
  const core = { db: await openDatabase(connection), services: await createTestServices() };
  await addDocument(core, { texts: ['A page that stays'] });
  const { id } = await addDocument(core, { texts: ['zqxjzqxj'] });

  await core.db.write((transaction) => deleteDocument(transaction, id));
  connection.close();

  const contents = readFileSync(file, 'latin1');
  expect(contents.includes('that stays')).toBe(true);
  expect(contents.match(/zqx|qxj|xjz|jzq/)?.[0]).toBeUndefined();
});
