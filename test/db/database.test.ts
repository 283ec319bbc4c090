import { openDatabase } from '@/db/Database';
import { listTags, putTag } from '@/db/tags';
import { listVaults } from '@/db/vaults';

import { openNodeSqlite } from '../../dev/node/sqlite';

const tag = { id: 'tag', name: 'Tax', color: 'blue' };

test('a new database holds the five preset vaults', async () => {
  const vaults = await listVaults(await openDatabase(openNodeSqlite()));

  expect(vaults.map(({ name }) => name)).toEqual([
    'Invoices',
    'Receipts',
    'Contracts',
    'IDs',
    'Notes',
  ]);
});

test('a write that fails halfway stores nothing', async () => {
  const db = await openDatabase(openNodeSqlite());

  const write = db.write(async (transaction) => {
    await putTag(transaction, tag);
    throw new Error('Interrupted');
  });

  await expect(write).rejects.toThrow('Interrupted');
  expect(await listTags(db)).toEqual([]);
});

test('a read waits for the write that was asked for before it', async () => {
  const db = await openDatabase(openNodeSqlite());

  void db.write((transaction) => putTag(transaction, tag));

  expect(await listTags(db)).toEqual([tag]);
});

test('a library from a newer version is refused with a message', async () => {
  const connection = openNodeSqlite();
  await connection.exec('PRAGMA user_version = 999');

  await expect(openDatabase(connection)).rejects.toThrow('Update the app');
});
