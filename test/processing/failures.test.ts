import { getDocument } from '@/db/documents';
import { listPages } from '@/db/pages';

import {
  afterNextWrite,
  drawOn,
  expectNoStrayFiles,
  processedScan,
  saveScan,
  stagesOf,
  storedPdf,
} from '../support/savedScan';
import { openTestApp, settle, type TestApp } from '../support/testApp';

let app: TestApp;
beforeEach(async () => {
  app = await openTestApp();
  app.services.ocr.text = 'Tulips arrive';
});

test('a page that cannot be read goes into the PDF without text, and the document has failed', async () => {
  app.services.ocr.recognise.mockRejectedValueOnce(new Error('Unreadable'));

  const { id } = await processedScan(app, 2);

  expect((await storedPdf(app, id)).pages.map((page) => page.text)).toEqual(['', 'Tulips arrive']);
  expect((await getDocument(app.db, id)).ocrState).toBe('failed');
});

test('Retry reads only the page that failed', async () => {
  app.services.ocr.recognise.mockRejectedValueOnce(new Error('Unreadable'));
  const { id } = await processedScan(app, 3);
  app.services.ocr.recognise.mockClear();

  await app.processingStore.getState().retry(id);
  await settle(app);

  expect(app.services.ocr.recognise).toHaveBeenCalledTimes(1);
  expect((await getDocument(app.db, id)).ocrState).toBe('done');
});

test.each([
  ['missing', (path: string) => app.services.files.remove(path)],
  ['damaged', (path: string) => app.services.files.write(path, Uint8Array.of(1, 2, 3))],
])('a %s photo fails only its own page', async (_, spoil) => {
  const scan = await saveScan(app, 3);
  await spoil(scan.pages[1].originalImagePath);

  await scan.process();

  expect(await stagesOf(app, scan.id)).toEqual(['done', 'renderFailed', 'done']);
  expect((await storedPdf(app, scan.id)).pages).toHaveLength(2);
});

test('a finished image that has gone missing is made again from the photo', async () => {
  const { id, pages } = await processedScan(app, 2);
  await app.services.files.remove(pages[1].processedImagePath);

  await drawOn(app, pages[0]);
  await settle(app);

  expect((await storedPdf(app, id)).pages).toHaveLength(2);
});

test('a page is still read after the system has emptied the cache', async () => {
  const scan = await saveScan(app);
  afterNextWrite(app, '.jpg', () => app.services.cache.remove(''));

  await scan.process();

  expect((await listPages(app.db, scan.id))[0].ocrText).toBe('Tulips arrive');
});

test('a step that breaks as the app goes to the background is done again on return', async () => {
  const scan = await saveScan(app);
  jest.spyOn(app.services.edgeDetector, 'removeShadows').mockImplementationOnce(() => {
    app.services.lifecycle.enter('background');
    throw new Error('The GPU is gone.');
  });
  await scan.process();

  app.services.lifecycle.enter('active');
  await settle(app);

  expect(await stagesOf(app, scan.id)).toEqual(['done']);
});

test('a page is drawn again for as long as the app keeps leaving during it', async () => {
  const { edgeDetector, lifecycle } = app.services;
  const { removeShadows } = edgeDetector;
  const scan = await saveScan(app);
  const drawing = jest.spyOn(edgeDetector, 'removeShadows').mockImplementation((page) => {
    if (drawing.mock.calls.length <= 4) lifecycle.enter('background');
    lifecycle.enter('active');
    return removeShadows(page);
  });

  await scan.process();
  await settle(app);

  expect(drawing).toHaveBeenCalledTimes(5);
  expect(await stagesOf(app, scan.id)).toEqual(['done']);
});

describe('on a full disk', () => {
  const NO_SPACE = new Error('ENOSPC: no space left on device');
  const notice = () => app.messageStore.getState().notice;

  test('each page is tried once, and the user is told why they failed', async () => {
    const scan = await saveScan(app, 2);
    const write = jest.spyOn(app.services.files, 'write').mockRejectedValue(NO_SPACE);

    await scan.process();

    expect(write).toHaveBeenCalledTimes(2);
    expect(notice().text).toMatch(/out of space/);
  });

  test('a half-stored page takes up no room', async () => {
    const scan = await saveScan(app);
    afterNextWrite(app, '.jpg', () => Promise.reject(NO_SPACE));

    await scan.process();

    await expectNoStrayFiles(app);
  });

  test('Retry finishes the scan once there is room', async () => {
    const scan = await saveScan(app, 2);
    jest.spyOn(app.services.files, 'write').mockRejectedValueOnce(NO_SPACE);
    await scan.process();

    await app.processingStore.getState().retry(scan.id);
    await settle(app);

    expect(await stagesOf(app, scan.id)).toEqual(['done', 'done']);
  });

  test('a PDF that does not fit holds up no other document', async () => {
    const large = await saveScan(app);
    afterNextWrite(app, '.pdf', () => Promise.reject(NO_SPACE));
    await large.process();

    const small = await processedScan(app, 1, { createdAt: 0 });

    expect((await getDocument(app.db, large.id)).pdfPath).toBeNull();
    expect((await getDocument(app.db, small.id)).pdfPath).not.toBeNull();
  });

  test('the notice’s Retry writes the PDF that did not fit', async () => {
    const scan = await saveScan(app);
    afterNextWrite(app, '.pdf', () => Promise.reject(NO_SPACE));
    await scan.process();

    notice().action.onPress();
    await settle(app);

    expect((await storedPdf(app, scan.id)).text).toBe('Tulips arrive');
    expect(app.processingStore.getState().stalledDocumentIds).toEqual([]);
  });

  test('a document is set aside when the database cannot even note the failure', async () => {
    const scan = await saveScan(app, 2);
    jest.spyOn(app.services.sql, 'run').mockRejectedValue(new Error('database or disk is full'));

    await scan.process();

    expect(app.processingStore.getState().stalledDocumentIds).toEqual([scan.id]);
    expect(notice().text).toMatch(/out of space/);
  });
});
