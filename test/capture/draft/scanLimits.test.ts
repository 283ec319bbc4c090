import { listPages } from '@/db/pages';

import { cameraFile, capture, capturePages, draftPages, idsOf, scanOf } from '../../support/drafts';
import { openTestApp, setPro, type TestApp } from '../../support/testApp';

async function spendTodaysScans({ planStore, services }: TestApp): Promise<void> {
  for (let scan = 0; scan < 5; scan++) await planStore.getState().chargeScan(services.newId());
}

test('a second page needs Pro', async () => {
  const app = await openTestApp();
  await capture(app);

  await expect(capture(app)).rejects.toMatchObject({ allowance: 'pagesPerScan' });
});

test('a free user can retake their one page', async () => {
  const app = await openTestApp();

  const id = await capture(app, { retake: await capture(app) });

  expect(idsOf(draftPages(app))).toEqual([id]);
});

test('a retake of a page that does not exist is no way round the limit', async () => {
  const app = await openTestApp();
  await capture(app);

  await expect(capture(app, { retake: 'made up' })).rejects.toMatchObject({
    allowance: 'pagesPerScan',
  });
});

test('Undo is no way round the limit', async () => {
  const app = await openTestApp();
  await scanOf(app).removePage(await capture(app));
  await capture(app);

  await expect(scanOf(app).undoRemove()).rejects.toThrow('can no longer be brought back');
});

test('buying Pro during a scan lifts its limit', async () => {
  const app = await openTestApp();
  await capture(app);

  await setPro(app, true);
  await capture(app);

  expect(scanOf(app).pageLimit).toBe(50);
  expect(draftPages(app)).toHaveLength(2);
});

test('captures that overlap stop at 50 pages', async () => {
  const app = await openTestApp({ pro: true });
  const files = await Promise.all(Array.from({ length: 52 }, () => cameraFile(app)));

  const results = await Promise.allSettled(files.map((uri) => scanOf(app).addCapture(uri, {})));

  expect(draftPages(app)).toHaveLength(50);
  expect(results[50]).toMatchObject({
    reason: { message: expect.stringMatching(/^Page limit reached/) },
  });
});

test('with no scans left today, a capture is refused', async () => {
  const app = await openTestApp();
  await spendTodaysScans(app);

  await expect(capture(app)).rejects.toMatchObject({ allowance: 'scansPerDay' });
});

test('the Enhanced filter needs Pro', async () => {
  const app = await openTestApp();
  const id = await capture(app);

  await expect(scanOf(app).setFilter([id], 'enhanced')).rejects.toMatchObject({
    allowance: 'enhancedFilter',
  });
});

test.each([
  { pro: true, filter: 'enhanced' },
  { pro: false, filter: 'original' },
])(
  'with Enhanced as the default and Pro $pro, a page starts as $filter',
  async ({ pro, filter }) => {
    const app = await openTestApp({ pro });
    await app.settingsStore.getState().update({ defaultFilter: 'enhanced' });

    await capture(app);

    expect(draftPages(app)[0].filter).toBe(filter);
  },
);

test('a retake after Pro has lapsed does not inherit Enhanced', async () => {
  const app = await openTestApp({ pro: true });
  const id = await capture(app);
  await scanOf(app).setFilter([id], 'enhanced');
  await setPro(app, false);

  await capture(app, { retake: id });

  expect(draftPages(app)[0].filter).toBe('original');
});

test('a scan begun under Pro can be saved whole after Pro lapses', async () => {
  const app = await openTestApp({ pro: true });
  await spendTodaysScans(app);
  await scanOf(app).setFilter(await capturePages(app, 2), 'enhanced');
  await setPro(app, false);

  const documentId = await scanOf(app).save();

  expect(await listPages(app.db, documentId)).toMatchObject([
    { filter: 'enhanced' },
    { filter: 'enhanced' },
  ]);
});
