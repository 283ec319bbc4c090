import { getDocument } from '@/db/documents';
import { listPages } from '@/db/pages';
import { PRESET_VAULT_IDS } from '@/model/vault';

import { INSET_CORNERS } from '../../fakes/edgeDetector';
import { capture, capturePages, scanOf } from '../../support/drafts';
import { fileFaults, NO_FILE_FAULTS } from '../../support/fileFaults';
import { openTestApp, scansLeft, settle, type TestApp } from '../../support/testApp';

/** The page queue is held, so what is stored is Save's own work. */
async function openHeldApp(options?: { pro: boolean }): Promise<TestApp> {
  const app = await openTestApp(options);
  app.processingStore.getState().hold();
  return app;
}

async function saveDocument(app: TestApp) {
  return getDocument(app.db, await scanOf(app).save());
}

test('Save straight after 50 captures stores every page in order, with its corners', async () => {
  const app = await openHeldApp({ pro: true });
  const ids = await capturePages(app, 50);

  const pages = await listPages(app.db, await scanOf(app).save());

  expect(pages).toMatchObject(ids.map((id) => ({ id, corners: INSET_CORNERS, stage: 'toRender' })));
});

test('Save ends the draft', async () => {
  const app = await openHeldApp();
  await capture(app);

  await scanOf(app).save();

  expect(scanOf(app).draft).toBeNull();
});

test('Save removes the draft’s working copies', async () => {
  const app = await openHeldApp();
  await capture(app);

  await scanOf(app).save();

  expect(await fileFaults(app)).toEqual(NO_FILE_FAULTS);
});

test('a double tap on Save is charged once', async () => {
  const app = await openHeldApp();
  await capture(app);

  await Promise.allSettled([scanOf(app).save(), scanOf(app).save()]);

  expect(scansLeft(app)).toBe(4);
});

test('the title is the local date and time', async () => {
  const app = await openHeldApp();
  app.services.clock.zone = 'Asia/Tokyo';
  await capture(app);

  expect(await saveDocument(app)).toMatchObject({ title: 'Scan 10 Mar 2027, 21:00' });
});

test('a scan goes to the vault that was open when it began', async () => {
  const app = await openHeldApp();
  app.libraryStore.setState({ openVaultId: PRESET_VAULT_IDS.receipts });
  await capture(app);
  app.libraryStore.setState({ openVaultId: null });

  expect(await saveDocument(app)).toMatchObject({
    vaultId: PRESET_VAULT_IDS.receipts,
    filedBy: 'user',
  });
});

test.each([
  ['no vault was open', null],
  ['its vault has been deleted', '00000000-0000-4000-8000-00000000dead'],
])('a scan waits in Notes to be filed if %s', async (_case, openVaultId) => {
  const app = await openHeldApp();
  app.libraryStore.setState({ openVaultId });
  await capture(app);

  expect(await saveDocument(app)).toMatchObject({
    vaultId: PRESET_VAULT_IDS.notes,
    filedBy: 'nobody',
  });
});

test('a new scan is kept in view, in case its vault is locked', async () => {
  const app = await openHeldApp();
  await capture(app);

  const documentId = await scanOf(app).save();

  expect(app.lockStore.getState().keptDocumentId).toBe(documentId);
});

test('a photo that could not be converted at first gets another try at Save', async () => {
  const app = await openHeldApp();
  jest
    .spyOn(app.services.photos, 'toUprightJpeg')
    .mockRejectedValueOnce(new Error('Out of memory'));
  await capture(app);
  await settle(app);

  const pages = await listPages(app.db, await scanOf(app).save());

  expect(pages).toMatchObject([{ corners: INSET_CORNERS }]);
});

test('a Save that the background interrupts goes on when the user returns', async () => {
  const app = await openHeldApp();
  await capture(app);
  app.services.lifecycle.enter('background');
  const saving = scanOf(app).save();
  await settle(app);
  expect(scanOf(app).draft).not.toBeNull();

  app.services.lifecycle.enter('active');

  expect(await listPages(app.db, await saving)).toMatchObject([{ corners: INSET_CORNERS }]);
});
