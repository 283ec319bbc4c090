import { getDocument } from '@/db/documents';
import { documentFolder } from '@/model/paths';
import { PRESET_VAULT_IDS } from '@/model/vault';

import { DAY } from '../fakes/clock';
import { addDocument } from '../support/addDocument';
import { foundTitles, listedTitles, setVaultLock } from '../support/library';
import { openTestApp, restart, type TestApp } from '../support/testApp';

let app: TestApp;
let id: string;

beforeEach(async () => {
  app = await openTestApp({ pro: true });
  app.processingStore.getState().hold();
  ({ id } = await addDocument(app, { title: 'Gas bill', texts: ['Meter reading'] }));
  await app.libraryStore.getState().trashDocuments([id]);
});

async function openAfterDays(days: number): Promise<void> {
  app.services.clock.advance(days * DAY);
  await app.libraryStore.getState().tidyTrash();
}

async function openDailyFor(days: number): Promise<void> {
  for (let day = 0; day < days; day++) await openAfterDays(1);
}

async function isStored(): Promise<boolean> {
  return (await getDocument(app.db, id)) !== null;
}

test('a document in the trash is neither listed nor found', async () => {
  expect(await listedTitles(app)).toEqual([]);
  expect(await foundTitles(app, 'meter')).toEqual([]);
});

test('a restored document is listed and found again', async () => {
  await app.libraryStore.getState().restoreDocuments([id]);

  expect(await listedTitles(app)).toEqual(['Gas bill']);
  expect(await foundTitles(app, 'meter')).toEqual(['Gas bill']);
});

test('purging removes the document, its files and its index entries', async () => {
  await app.libraryStore.getState().purgeDocuments([id]);

  expect(await isStored()).toBe(false);
  expect(await app.services.files.list(documentFolder(id))).toEqual([]);
  expect(await app.db.all("SELECT rowid FROM searchIndex('meter')")).toEqual([]);
});

test('purging spares a document that was restored meanwhile', async () => {
  await app.libraryStore.getState().restoreDocuments([id]);

  await app.libraryStore.getState().purgeDocuments([id]);

  expect(await isStored()).toBe(true);
  expect(await app.services.files.list(documentFolder(id))).not.toEqual([]);
});

test('a document is purged on its thirtieth day in the trash, and no sooner', async () => {
  await openDailyFor(29);
  expect(await isStored()).toBe(true);

  await openAfterDays(1);
  expect(await isStored()).toBe(false);
});

test('a clock that jumps ahead purges nothing, not even after a restart', async () => {
  await openAfterDays(200);

  app = await restart(app);
  await openAfterDays(1);

  expect(await isStored()).toBe(true);
});

test('an overdue document goes two days after the app first saw it so', async () => {
  await openAfterDays(200);

  await openAfterDays(2);

  expect(await isStored()).toBe(false);
});

test('putting the clock right cancels the countdown', async () => {
  await openAfterDays(100);
  await openAfterDays(-100);

  await openAfterDays(200);

  expect(await isStored()).toBe(true);
});

test('a document that is deleted a second time gets its thirty days again', async () => {
  await openAfterDays(28);
  await app.libraryStore.getState().restoreDocuments([id]);
  await app.libraryStore.getState().trashDocuments([id]);

  await openAfterDays(29);

  expect(await isStored()).toBe(true);
});

test('a locked vault’s trash is not purged while nobody can see it', async () => {
  await setVaultLock(app, PRESET_VAULT_IDS.notes);

  await openDailyFor(40);

  expect(await isStored()).toBe(true);
});
