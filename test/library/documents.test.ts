import { getDocument } from '@/db/documents';
import { fileByWords } from '@/library/fileByWords';
import { PRESET_VAULT_IDS } from '@/model/vault';

import { addDocument } from '../support/addDocument';
import { listedTitles, setVaultLock } from '../support/library';
import { openTestApp, restart, type TestApp } from '../support/testApp';

const { ids, invoices, notes, receipts } = PRESET_VAULT_IDS;

let app: TestApp;
beforeEach(async () => {
  app = await openTestApp({ pro: true });
  app.processingStore.getState().hold();
});

function readFirstPage(id: string, text: string) {
  return app.db.write((transaction) =>
    fileByWords(transaction, id, text, app.services.clock.now()),
  );
}

test('a new scan files itself by its words, and says where it went', async () => {
  const { id } = await addDocument(app, { filedBy: 'nobody' });

  expect(await readFirstPage(id, 'Invoice 12')).toMatchObject({ name: 'Invoices' });
  expect(await getDocument(app.db, id)).toMatchObject({ vaultId: invoices, filedBy: 'words' });
});

test('words never override a vault that the user chose before they were read', async () => {
  const { id } = await addDocument(app, { filedBy: 'nobody' });
  await app.libraryStore.getState().moveDocuments([id], receipts);

  expect(await readFirstPage(id, 'Invoice 12')).toBeNull();
  expect(await getDocument(app.db, id)).toMatchObject({ vaultId: receipts });
});

test('reading a page again does not move a scan that stayed in Notes', async () => {
  const { id } = await addDocument(app, { filedBy: 'nobody' });
  await readFirstPage(id, 'lnv0ice');

  await readFirstPage(id, 'Invoice');

  expect(await getDocument(app.db, id)).toMatchObject({ vaultId: notes });
});

test('a rename counts as an edit for sync', async () => {
  const { id, updatedAt } = await addDocument(app, { syncState: 'synced' });

  await app.libraryStore.getState().renameDocument(id, ' Lease ');

  const renamed = await getDocument(app.db, id);
  expect(renamed).toMatchObject({ title: 'Lease', syncState: 'local' });
  expect(renamed!.updatedAt).toBeGreaterThan(updatedAt);
});

test('nothing moves out of a locked vault without the owner', async () => {
  const { id } = await addDocument(app, { vaultId: ids });
  await setVaultLock(app, ids);
  app.services.biometrics.authenticate.mockResolvedValue(false);

  const moving = app.libraryStore.getState().moveDocuments([id], notes);

  await expect(moving).rejects.toThrow('Nothing was changed');
  expect(await getDocument(app.db, id)).toMatchObject({ vaultId: ids });
});

test('moving into a locked vault asks for nothing', async () => {
  const { id } = await addDocument(app);
  await setVaultLock(app, ids);

  await app.libraryStore.getState().moveDocuments([id], ids);

  expect(await getDocument(app.db, id)).toMatchObject({ vaultId: ids });
  expect(app.services.biometrics.authenticate).not.toHaveBeenCalled();
});

test.each([
  ['newest', ['apple', 'Zebra', 'Étude']],
  ['oldest', ['Étude', 'Zebra', 'apple']],
  ['nameAscending', ['apple', 'Étude', 'Zebra']],
  ['nameDescending', ['Zebra', 'Étude', 'apple']],
] as const)('the order %s lists %j', async (order, titles) => {
  await addDocument(app, { title: 'Zebra', createdAt: 2 });
  await addDocument(app, { title: 'Étude', createdAt: 1 });
  await addDocument(app, { title: 'apple', createdAt: 3 });

  expect(await listedTitles(app, { order })).toEqual(titles);
});

test('the chosen order outlasts a restart', async () => {
  await app.libraryStore.getState().sortBy('nameAscending');

  const restarted = await restart(app);

  expect(restarted.libraryStore.getState().order).toBe('nameAscending');
});
