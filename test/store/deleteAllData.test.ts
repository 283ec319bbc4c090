import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { getDocument } from '@/db/documents';
import { listVaults, putVault } from '@/db/vaults';
import { PRESET_VAULTS } from '@/model/vault';
import { deleteAllData } from '@/store/deleteAllData';

import { openNodeSqlite } from '../../dev/node/sqlite';
import { addDocument } from '../support/addDocument';
import { makeTemporaryFolder } from '../support/cleanUp';
import { openTestApp, restart, settle, type TestApp } from '../support/testApp';

const deleteAll = (app: TestApp) => deleteAllData(app, { cloudToo: false });

function bytesIn(folder: string): string {
  const files = readdirSync(folder, { withFileTypes: true }).filter((entry) => entry.isFile());
  return files.map(({ name }) => readFileSync(join(folder, name), 'latin1')).join('');
}

test('no image, PDF or export is left', async () => {
  const app = await openTestApp();
  const { files, cache } = app.services;
  await addDocument(app);
  await cache.write('exports/Letter.pdf', new Uint8Array(3));
  await settle(app);

  await deleteAll(app);

  expect([...(await files.list('')), ...(await cache.list(''))]).toEqual([]);
});

test('no part of a recognised word is left in the database’s file', async () => {
  const folder = makeTemporaryFolder();
  const app = await openTestApp({ sql: openNodeSqlite(join(folder, 'flatleaf.db')) });
  await addDocument(app, { texts: ['the password is zqxjkv'] });
  await settle(app);
  expect(bytesIn(folder)).toContain('zqxjkv');

  await deleteAll(app);

  expect(bytesIn(folder)).not.toMatch(/zqx|qxj|xjk|jkv/);
});

test('the vaults are the five presets again', async () => {
  const app = await openTestApp();
  await app.db.write((transaction) =>
    putVault(transaction, { ...PRESET_VAULTS[0], name: 'Bills' }),
  );

  await deleteAll(app);

  expect(await listVaults(app.db)).toEqual(PRESET_VAULTS);
});

test('today’s quota is kept', async () => {
  const app = await openTestApp();
  await app.planStore.getState().chargeScan('first');

  await deleteAll(app);

  expect((await restart(app)).planStore.getState().scansLeft).toBe(4);
});

test('Pro is kept', async () => {
  const app = await openTestApp({ pro: true });
  app.services.billing.offline = true;

  await deleteAll(app);

  expect((await restart(app)).planStore.getState().isPro).toBe(true);
});

test('sync is turned off', async () => {
  const app = await openTestApp({ pro: true });
  await app.settingsStore.getState().update({ syncEnabled: true });

  await deleteAll(app);

  expect(app.settingsStore.getState().syncEnabled).toBe(false);
});

test('nothing is deleted when authentication fails', async () => {
  const app = await openTestApp();
  const { id } = await addDocument(app);
  app.services.biometrics.authenticate.mockResolvedValue(false);

  await expect(deleteAll(app)).rejects.toThrow('Nothing was deleted');

  expect(await getDocument(app.db, id)).not.toBeNull();
});

test('the scans go even if the disk is too full to compact the database', async () => {
  const app = await openTestApp();
  await addDocument(app);
  jest.spyOn(app.db, 'compact').mockRejectedValue(new Error('database or disk is full'));

  await deleteAll(app).catch(() => {});

  expect(await app.services.files.list('')).toEqual([]);
});
