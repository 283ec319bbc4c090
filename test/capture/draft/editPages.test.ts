import { listAnnotations } from '@/db/annotations';
import { deleteDocument, getDocument } from '@/db/documents';
import { listPages, replacePages, updatePage } from '@/db/pages';

import { addDocument } from '../../support/addDocument';
import { capture, draftPages, idsOf, review, scanOf } from '../../support/drafts';
import { fileFaults, NO_FILE_FAULTS } from '../../support/fileFaults';
import { markPage } from '../../support/marks';
import { openTestApp, restart, scansLeft, settle } from '../../support/testApp';

/** A free user with a finished document of three pages open in Edit pages. */
async function editing() {
  const app = await openTestApp();
  const { id, pageIds } = await addDocument(app, { texts: ['one', 'two', 'three'] });
  await settle(app);
  const releaseQueue = app.processingStore.getState().hold();
  await scanOf(app).beginEdit(id);
  const storedPages = () => listPages(app.db, id);
  return { app, scan: scanOf(app), id, pageIds, storedPages, releaseQueue };
}

test('only the changed page is redone', async () => {
  const { scan, pageIds, storedPages } = await editing();
  const [first, , third] = await storedPages();
  await scan.setFilter([pageIds[1]], 'bw');

  await scan.save();

  expect(await storedPages()).toMatchObject([first, { filter: 'bw', stage: 'toRender' }, third]);
});

test('a new order redoes no page, but asks for a new PDF', async () => {
  const { app, scan, id, pageIds } = await editing();
  await scan.movePage(pageIds[0], 2);

  await scan.save();

  expect(await getDocument(app.db, id)).toMatchObject({
    pageIds: [pageIds[1], pageIds[2], pageIds[0]],
    ocrState: 'done',
    pdfPath: null,
  });
});

test('saving without a change leaves the document untouched', async () => {
  const { app, scan, id } = await editing();
  const before = await getDocument(app.db, id);
  await review(app);

  await scan.save();

  expect(await getDocument(app.db, id)).toEqual(before);
});

test('discarding the changes keeps every page and file of the document', async () => {
  const { app, scan, pageIds, storedPages } = await editing();
  await scan.removePage(pageIds[0]);
  await capture(app, { retake: pageIds[1] });

  await scan.discard();

  expect(idsOf(await storedPages())).toEqual(pageIds);
  expect(await fileFaults(app)).toEqual(NO_FILE_FAULTS);
});

test('deleted and retaken pages leave no file once saved', async () => {
  const { app, scan, pageIds, releaseQueue } = await editing();
  await scan.removePage(pageIds[0]);
  await capture(app, { retake: pageIds[1] });

  await scan.save();
  releaseQueue();
  await settle(app);

  expect(await fileFaults(app)).toEqual(NO_FILE_FAULTS);
});

test('adding a page needs Pro', async () => {
  const { app } = await editing();

  await expect(capture(app)).rejects.toMatchObject({ allowance: 'pagesPerScan' });
});

test('a retake counts as a scan', async () => {
  const { app, scan, pageIds } = await editing();
  await capture(app, { retake: pageIds[0] });

  await scan.save();

  expect(scansLeft(app)).toBe(4);
});

test('changes without a new photo are free', async () => {
  const { app, scan, pageIds } = await editing();
  await scan.rotate(pageIds[0]);

  await scan.save();

  expect(scansLeft(app)).toBe(5);
});

test('the last page cannot be deleted', async () => {
  const { scan, pageIds } = await editing();
  await scan.removePage(pageIds[0]);
  await scan.removePage(pageIds[1]);

  await expect(scan.removePage(pageIds[2])).rejects.toThrow('at least one page');
});

test('a rotation clears a page’s marks', async () => {
  const { app, scan, pageIds } = await editing();
  await markPage(app, pageIds[0]);

  await scan.rotate(pageIds[0]);
  await scan.save();

  expect(await listAnnotations(app.db, pageIds[0])).toHaveLength(0);
});

test('a page with a new filter keeps its marks, even when another is rotated', async () => {
  const { app, scan, pageIds } = await editing();
  const [turned, filtered] = pageIds;
  await markPage(app, filtered);

  await scan.rotate(turned);
  await scan.setFilter([filtered], 'bw');
  await scan.save();

  expect(await listAnnotations(app.db, filtered)).toHaveLength(1);
});

test('an unsaved scan is never replaced', async () => {
  const app = await openTestApp();
  const { id } = await addDocument(app);
  const pageId = await capture(app);

  await expect(scanOf(app).beginEdit(id)).rejects.toThrow('scan in progress');
  expect(idsOf(draftPages(app))).toEqual([pageId]);
});

test('a page that the queue turned upright meanwhile stays upright', async () => {
  const { app, scan, storedPages } = await editing();
  const [first] = await storedPages();
  await scan.setFilter([first.id], 'bw');
  await app.db.write((transaction) => updatePage(transaction, { ...first, rotation: 180 }));

  await scan.save();

  expect((await storedPages())[0]).toMatchObject({ filter: 'bw', rotation: 180 });
});

test('pages that another device added and deleted meanwhile stay that way', async () => {
  const { app, scan, id, storedPages } = await editing();
  const [first, second, third] = await storedPages();
  const arrived = { ...third, id: app.services.newId() };
  await scan.movePage(second.id, 0);
  await app.db.write((transaction) => replacePages(transaction, id, [first, second, arrived]));

  await scan.save();

  expect(idsOf(await storedPages())).toEqual(idsOf([second, first, arrived]));
});

test('unsaved changes come back after a restart', async () => {
  const { app, scan, id, pageIds } = await editing();
  await scan.rotate(pageIds[0]);

  const restarted = await restart(app);
  await scanOf(restarted).beginEdit(id);

  expect(draftPages(restarted)[0].rotation).toBe(90);
});

test('an edit with no changes is not offered after a restart', async () => {
  const { app } = await editing();

  expect(scanOf(await restart(app)).draft).toBeNull();
});

test('changes to a document that no longer exists are dropped at launch', async () => {
  const { app, scan, id, pageIds } = await editing();
  await scan.rotate(pageIds[0]);
  await app.db.write((transaction) => deleteDocument(transaction, id));

  expect(scanOf(await restart(app)).draft).toBeNull();
});

test('changes to a document are dropped as soon as it is deleted for good', async () => {
  const { app, scan, id, pageIds } = await editing();
  await scan.rotate(pageIds[0]);

  await app.libraryStore.getState().trashDocuments([id]);
  await app.libraryStore.getState().purgeDocuments([id]);
  await settle(app);

  expect(scanOf(app).draft).toBeNull();
});

test('a page whose photo is lost cannot be changed, and so keeps its finished image', async () => {
  const { app, scan, pageIds, storedPages } = await editing();
  const before = await storedPages();
  await app.services.files.remove(before[1].originalImagePath);
  await scan.setFilter(pageIds, 'bw');

  await expect(scan.save()).rejects.toThrow('The photo of page 2 is missing');

  expect(await storedPages()).toEqual(before);
});
