import { getDocument } from '@/db/documents';
import { listPages } from '@/db/pages';
import { turnWords } from '@/processing/reading/turns';
import { openApp } from '@/store/openApp';

import { addDocument } from '../support/addDocument';
import { killAtWrite } from '../support/killAtWrite';
import { editPage, expectNoStrayFiles, saveScan, stagesOf } from '../support/savedScan';
import { launch, openTestApp, settle, type TestApp } from '../support/testApp';
import { layOutWords } from '../support/words';

const TEXT = 'Tulips arrive on Monday morning';

/** Two pages that read as sideways. The queue turns the first; the user has rotated the second. */
async function saveUnprocessedScan() {
  const app = await openTestApp();
  app.services.ocr.recognise.mockResolvedValue(turnWords(layOutWords(TEXT), 90));
  const { id, pages } = await saveScan(app, 2);
  await editPage(app, pages[1], { rotation: 180 });
  return { id, services: app.services };
}

async function expectWholeFile(app: TestApp, path: string): Promise<void> {
  const content = Buffer.from(await app.services.files.read(path)).toString('latin1');
  expect(content.slice(-5)).toMatch(path.endsWith('.pdf') ? /%%EOF$/ : /\xff\xd9$/);
}

test('after a kill at any write, the next launch finishes the scan and leaves nothing over', async () => {
  let kills = 0;
  for (;;) {
    const { id, services } = await saveUnprocessedScan();

    const app = await killAtWrite(services, kills + 1, async () => {});
    if (!app) break;
    kills++;

    const document = await getDocument(app.db, id);
    const pages = await listPages(app.db, id);
    expect(document.ocrState).toBe('done');
    expect(pages).toMatchObject([
      { ocrText: TEXT, rotation: 270 },
      { ocrText: TEXT, rotation: 180 },
    ]);
    await expectWholeFile(app, document.pdfPath);
    for (const page of pages) await expectWholeFile(app, page.processedImagePath);
    await expectNoStrayFiles(app);
  }

  expect(kills).toBeGreaterThan(15);
});

test('a page that crashed the app three times is given up, and the next is read', async () => {
  const first = await openTestApp();
  const { services } = first;
  const { id } = await saveScan(first, 2);
  for (let launches = 0; launches < 3; launches++) {
    await new Promise<void>((crash) => {
      services.ocr.recognise.mockImplementationOnce(() => new Promise(() => crash()));
      void openApp(services);
    });
  }

  const app = await launch(services);
  await settle(app);

  expect(await stagesOf(app, id)).toEqual(['readFailed', 'done']);
});

describe('a PDF that crashed the app three times', () => {
  async function launchAfterCrashes() {
    const first = await openTestApp();
    const { services } = first;
    first.processingStore.getState().hold();
    const { id } = await addDocument(first);
    for (let launches = 0; launches < 3; launches++) {
      await new Promise<void>((crash) => {
        jest
          .spyOn(services.files, 'write')
          .mockImplementationOnce(() => new Promise(() => crash()));
        void openApp(services);
      });
    }
    const app = await launch(services);
    await settle(app);
    return { app, id };
  }

  test('is set aside at the next launch', async () => {
    const { app, id } = await launchAfterCrashes();

    expect(app.processingStore.getState().stalledDocumentIds).toEqual([id]);
  });

  test('is written when the user taps Retry', async () => {
    const { app, id } = await launchAfterCrashes();

    app.messageStore.getState().notice.action.onPress();
    await settle(app);

    expect((await getDocument(app.db, id)).pdfPath).not.toBeNull();
  });
});
