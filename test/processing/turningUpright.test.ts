import { listPages } from '@/db/pages';
import { turnWords } from '@/processing/reading/turns';

import { scanOf } from '../support/drafts';
import {
  afterNextWrite,
  drawOn,
  editPage,
  expectNoStrayFiles,
  processedScan,
  saveScan,
} from '../support/savedScan';
import { openTestApp, settle, type TestApp } from '../support/testApp';
import { layOutWords } from '../support/words';

const UPRIGHT = layOutWords('Tulips arrive on Monday morning');
const SIDEWAYS = turnWords(UPRIGHT, 90);

let app: TestApp;
beforeEach(async () => {
  app = await openTestApp();
  app.services.ocr.recognise.mockResolvedValue(SIDEWAYS);
});

test('a sideways page is stored upright, with its words in their new places', async () => {
  const { pages } = await processedScan(app);

  expect(pages[0]).toMatchObject({ rotation: 270, stage: 'done' });
  expect(pages[0].width).toBeGreaterThan(pages[0].height);
  expect(pages[0].ocrBlocks[0].box).toEqual(UPRIGHT[0].box);
  await expectNoStrayFiles(app);
});

test('a page that the user rotated stays so, with its words where they lie', async () => {
  const scan = await saveScan(app);
  await editPage(app, scan.pages[0], { rotation: 90 });

  await scan.process();

  const [page] = await listPages(app.db, scan.id);
  expect(page.rotation).toBe(90);
  expect(page.ocrBlocks[0].box).toEqual(SIDEWAYS[0].box);
});

test('a page that the user turns back is not turned again', async () => {
  const { id, pages } = await processedScan(app);

  await editPage(app, pages[0], { rotation: 0 });
  await settle(app);

  expect((await listPages(app.db, id))[0]).toMatchObject({ rotation: 0, stage: 'done' });
});

test('a page that the user rotated, and later rotates back, is not turned', async () => {
  const { id, pages, process } = await saveScan(app);
  await editPage(app, pages[0], { rotation: 270 });
  await process();

  await scanOf(app).beginEdit(id);
  await scanOf(app).rotate(pages[0].id);
  await scanOf(app).save();
  await settle(app);

  expect((await listPages(app.db, id))[0]).toMatchObject({ rotation: 0, stage: 'done' });
});

test('a page is not turned under a mark, even one made at the last moment', async () => {
  const scan = await saveScan(app);
  app.services.ocr.recognise.mockImplementationOnce(async () => {
    afterNextWrite(app, '.jpg', () => drawOn(app, scan.pages[0]));
    return SIDEWAYS;
  });

  await scan.process();

  expect((await listPages(app.db, scan.id))[0]).toMatchObject({ rotation: 0, stage: 'done' });
});
