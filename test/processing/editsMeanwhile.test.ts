import { deleteDocument } from '@/db/documents';
import { listPages, replacePages } from '@/db/pages';
import { documentFolder } from '@/model/paths';

import {
  afterNextWrite,
  drawOn,
  editPage,
  expectNoStrayFiles,
  saveScan,
  storedPdf,
} from '../support/savedScan';
import { openTestApp, type TestApp } from '../support/testApp';
import { layOutWords } from '../support/words';

let app: TestApp;
beforeEach(async () => {
  app = await openTestApp();
});

test('a page edited while it is rendered ends up as the edit asked', async () => {
  const scan = await saveScan(app);
  afterNextWrite(app, '.jpg', () => editPage(app, scan.pages[0], { filter: 'bw' }));

  await scan.process();

  const [page] = await listPages(app.db, scan.id);
  expect(page).toMatchObject({ filter: 'bw', processedImagePath: expect.stringMatching(/png$/) });
  await expectNoStrayFiles(app);
});

test('words read from a page that was edited meanwhile are thrown away', async () => {
  const scan = await saveScan(app);
  app.services.ocr.text = 'after the edit';
  app.services.ocr.recognise.mockImplementationOnce(async () => {
    await editPage(app, scan.pages[0], { rotation: 90 });
    return layOutWords('before the edit');
  });

  await scan.process();

  const [page] = await listPages(app.db, scan.id);
  expect(page).toMatchObject({ rotation: 90, ocrText: 'after the edit' });
});

test('a failure is not laid on a page that was edited meanwhile', async () => {
  const scan = await saveScan(app);
  app.services.ocr.recognise.mockImplementationOnce(async () => {
    await editPage(app, scan.pages[0], { rotation: 90 });
    throw new Error('The file is gone.');
  });

  await scan.process();

  expect((await listPages(app.db, scan.id))[0].stage).toBe('done');
});

test('a page deleted while it is rendered stays deleted', async () => {
  const scan = await saveScan(app, 2);
  const kept = scan.pages[1];
  afterNextWrite(app, '.jpg', () =>
    app.db.write((transaction) => replacePages(transaction, scan.id, [kept])),
  );

  await scan.process();

  expect((await listPages(app.db, scan.id)).map((page) => page.id)).toEqual([kept.id]);
});

test('a document deleted while it is rendered leaves no file and no notice', async () => {
  const { files, cache } = app.services;
  const scan = await saveScan(app);
  afterNextWrite(app, '.jpg', async () => {
    await app.db.write((transaction) => deleteDocument(transaction, scan.id));
    await files.remove(documentFolder(scan.id));
  });

  await scan.process();

  expect([...(await files.list('')), ...(await cache.list(''))]).toEqual([]);
  expect(app.messageStore.getState().notice).toBeNull();
});

test('a mark made while the PDF is written is in the PDF that is kept', async () => {
  const scan = await saveScan(app);
  afterNextWrite(app, '.pdf', () => drawOn(app, scan.pages[0]));

  await scan.process();

  const [image] = (await storedPdf(app, scan.id)).pages[0].images;
  expect(image.colourAt({ x: 0.5, y: 0.5 })).toEqual([0, 0, 0]);
  await expectNoStrayFiles(app);
});
