import { getDocument } from '@/db/documents';
import { listPages } from '@/db/pages';
import { PRESET_VAULT_IDS } from '@/model/vault';

import { readUri } from '../../dev/node/files';
import {
  afterNextWrite,
  drawOn,
  editPage,
  expectNoStrayFiles,
  processedScan,
  saveScan,
  stagesOf,
  storedPdf,
} from '../support/savedScan';
import { openTestApp, settle, type TestApp } from '../support/testApp';
import { layOutWords } from '../support/words';

let app: TestApp;
beforeEach(async () => {
  app = await openTestApp();
});

/** Takes a look each time a page is being read, and collects what it saw. */
function lookWhileReading<Seen>(look: (imageUri: string) => Promise<Seen>): Seen[] {
  const seen: Seen[] = [];
  app.services.ocr.recognise.mockImplementation(async (imageUri) => {
    seen.push(await look(imageUri));
    return layOutWords(app.services.ocr.text);
  });
  return seen;
}

test('a saved scan becomes a searchable PDF without a watermark', async () => {
  app.services.ocr.text = 'Tulips arrive\non Monday';

  const { id } = await processedScan(app, 2);

  const texts = (await storedPdf(app, id)).pages.map((page) => page.text);
  expect(texts).toEqual(['Tulips arrive\non Monday', 'Tulips arrive\non Monday']);
});

test('the document is running while its pages are read, and then done', async () => {
  const scan = await saveScan(app);
  const seen = lookWhileReading(() => getDocument(app.db, scan.id));

  await scan.process();

  expect(seen[0].ocrState).toBe('running');
  expect((await getDocument(app.db, scan.id)).ocrState).toBe('done');
});

test('every page is rendered before the first is read, and they are read in order', async () => {
  const scan = await saveScan(app, 2);
  const seen = lookWhileReading(() => stagesOf(app, scan.id));

  await scan.process();

  expect(seen).toEqual([
    ['toRead', 'toRead'],
    ['done', 'toRead'],
  ]);
});

test('rendering goes ahead of another document’s reading', async () => {
  const earlier = await processedScan(app, 1, { createdAt: 0 });
  const scan = await saveScan(app, 2);
  const seen = lookWhileReading(async () => {
    if (seen.length === 0) await editPage(app, earlier.pages[0], { filter: 'bw' });
    return (await stagesOf(app, earlier.id))[0];
  });

  await scan.process();

  expect(seen.slice(0, 2)).toEqual(['toRender', 'toRead']);
});

test('the store names the page being worked on', async () => {
  const scan = await saveScan(app, 2);
  const seen = lookWhileReading(async () => app.processingStore.getState().activePageId);

  await scan.process();

  expect(seen).toEqual(scan.pages.map((page) => page.id));
  expect(app.processingStore.getState().activePageId).toBeNull();
});

test('a black and white page is read from the same image as a colour one', async () => {
  const images = lookWhileReading(readUri);
  const { pages } = await processedScan(app);

  await editPage(app, pages[0], { filter: 'bw' });
  await settle(app);

  expect(images[1]).toEqual(images[0]);
});

test('a page is rendered only once on its way', async () => {
  const removeShadows = jest.spyOn(app.services.edgeDetector, 'removeShadows');

  await processedScan(app);

  expect(removeShadows).toHaveBeenCalledTimes(1);
});

test('an edit leaves no old image or PDF behind', async () => {
  const { pages } = await processedScan(app, 2);

  await editPage(app, pages[1], { filter: 'bw' });
  await settle(app);

  await expectNoStrayFiles(app);
});

test('the stored PDF shows the annotations', async () => {
  const { id, pages } = await processedScan(app);

  await drawOn(app, pages[0]);
  await settle(app);

  const [image] = (await storedPdf(app, id)).pages[0].images;
  expect(image.colourAt({ x: 0.5, y: 0.5 })).toEqual([0, 0, 0]);
});

describe('pausing', () => {
  test('no step starts until every hold is released', async () => {
    const releaseOther = app.processingStore.getState().hold();
    const scan = await saveScan(app);

    await scan.process();
    expect(await stagesOf(app, scan.id)).toEqual(['toRender']);

    releaseOther();
    await settle(app);
    expect(await stagesOf(app, scan.id)).toEqual(['done']);
  });

  test('in the background it finishes its step, and goes on when the app returns', async () => {
    const scan = await saveScan(app, 2);
    afterNextWrite(app, '.jpg', () => app.services.lifecycle.enter('background'));

    await scan.process();
    expect(await stagesOf(app, scan.id)).toEqual(['toRead', 'toRender']);

    app.services.lifecycle.enter('active');
    await settle(app);
    expect(await stagesOf(app, scan.id)).toEqual(['done', 'done']);
  });
});

describe('reading again', () => {
  test('uses the languages chosen since', async () => {
    const { id } = await processedScan(app);
    await app.settingsStore.getState().update({ ocrLanguages: ['en', 'ru'] });
    app.services.ocr.text = 'Договор lease';

    await app.processingStore.getState().rerunOcr(id);
    await settle(app);

    const [page] = await listPages(app.db, id);
    expect(page.ocrBlocks.map(({ text, lang }) => [text, lang])).toEqual([
      ['Договор', 'ru'],
      ['lease', 'en'],
    ]);
  });

  test('keeps the earlier text if it fails', async () => {
    const { id, pages } = await processedScan(app);
    app.services.ocr.failing = true;

    await app.processingStore.getState().rerunOcr(id);
    await settle(app);

    expect(await listPages(app.db, id)).toEqual([{ ...pages[0], stage: 'readFailed' }]);
  });
});

describe('filing', () => {
  const INVOICE = 'Invoice\nInvoice number 2041\nPayment due in thirty days';

  test('the first page’s words choose the vault, and the user is told', async () => {
    app.services.ocr.text = INVOICE;

    const { id } = await processedScan(app, 1, { filedBy: 'nobody' });

    expect((await getDocument(app.db, id)).vaultId).toBe(PRESET_VAULT_IDS.invoices);
    expect(app.messageStore.getState().notice.text).toBe('Filed in Invoices');
  });

  test('a later page has no say, even if the first could not be read', async () => {
    app.services.ocr.text = INVOICE;
    app.services.ocr.recognise.mockRejectedValueOnce(new Error('Unreadable'));

    const { id } = await processedScan(app, 2, { filedBy: 'nobody' });

    expect((await getDocument(app.db, id)).vaultId).toBe(PRESET_VAULT_IDS.notes);
  });
});
