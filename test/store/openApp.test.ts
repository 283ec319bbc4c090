import { listPages } from '@/db/pages';
import { isDocumentBusy } from '@/db/sync/syncRecords';

import { addDocument } from '../support/addDocument';
import { capture, capturePages, draftPages, idsOf, scanOf } from '../support/drafts';
import { fileFaults, NO_FILE_FAULTS } from '../support/fileFaults';
import { foundTitles, listedTitles } from '../support/library';
import { openTestApp, restart, settle, type TestApp } from '../support/testApp';

let app: TestApp;
let documentId: string;

beforeEach(async () => {
  app = await openTestApp({ pro: true });
  ({ id: documentId } = await addDocument(app, { title: 'Lease', texts: ['Rent is due'] }));
  await settle(app);
});

async function damageDraft(content: string): Promise<void> {
  await settle(app);
  await app.services.sql.run('UPDATE draft SET content = ?', [content]);
}

test.each([
  ['settings', 'preferences'],
  ['sorting', 'preferences'],
  ['quota', 'preferences'],
  ['entitlement', 'secrets'],
] as const)('the library opens although the record of the %s is damaged', async (key, store) => {
  await app.services[store].setItem(key, '{"cut off');

  app = await restart(app);

  expect(await listedTitles(app)).toEqual(['Lease']);
});

test.each(['{"cut off', '{"pages": 7}', 'null', ''])(
  'a draft stored as %j gives way to a new scan',
  async (content) => {
    await capture(app);
    await damageDraft(content);

    app = await restart(app);
    const pageId = await capture(app);

    expect(idsOf(draftPages(app))).toEqual([pageId]);
  },
);

test('a damaged draft of Edit pages takes no file of its document with it', async () => {
  await scanOf(app).beginEdit(documentId);
  await damageDraft('');

  app = await restart(app);

  expect(await fileFaults(app)).toEqual(NO_FILE_FAULTS);
});

test('a damaged draft of Edit pages does not keep its document from sync', async () => {
  await scanOf(app).beginEdit(documentId);
  await damageDraft('');

  app = await restart(app);

  expect(await isDocumentBusy(app.db, documentId)).toBe(false);
});

test('a document whose files are all gone is still found by its words', async () => {
  await app.services.files.remove('');

  app = await restart(app);

  expect(await foundTitles(app, 'rent')).toEqual(['Lease']);
});

test('a draft that has lost one photo is saved with its other pages', async () => {
  await capturePages(app, 2);
  await settle(app);
  await app.services.files.remove(draftPages(app)[0].photoPath);

  app = await restart(app);
  const savedId = await scanOf(app).save();
  await settle(app);

  expect(await listPages(app.db, savedId)).toMatchObject([
    { stage: 'renderFailed' },
    { stage: 'done' },
  ]);
});
