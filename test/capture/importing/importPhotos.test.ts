import { withStoredImage } from '@/capture/withStoredImage';

import {
  capture,
  capturePages,
  draftPages,
  idsOf,
  importFiles,
  scanOf,
  tinyPhoto,
} from '../../support/drafts';
import { noticeText, openTestApp, settle, type TestApp } from '../../support/testApp';

const photoOfWidth = (app: TestApp, width: number) =>
  tinyPhoto(app.services.skia, { width, height: 8 });

function pageWidths(app: TestApp): Promise<number[]> {
  return Promise.all(
    draftPages(app).map((page) =>
      withStoredImage(app.services, page.photoPath, (photo) => photo.width()),
    ),
  );
}

test('photos become pages in the order they were picked, with nothing to report', async () => {
  const app = await openTestApp({ pro: true });

  await importFiles(app, { 'b.jpg': photoOfWidth(app, 20), 'a.jpg': photoOfWidth(app, 10) });

  expect(await pageWidths(app)).toEqual([20, 10]);
  expect(noticeText(app)).toBeUndefined();
});

test('bad files are left out by name, and the rest are added', async () => {
  const app = await openTestApp({ pro: true });

  const added = await importFiles(app, {
    'a.jpg': '',
    'b.jpg': photoOfWidth(app, 10),
    'c.txt': 'Hello',
  });

  expect(added).toBe(1);
  expect(noticeText(app)?.split('\n')).toEqual([
    'Left out 2 of 3 photos.',
    '“a.jpg” is empty.',
    '“c.txt” is not a picture that Flatleaf can read.',
  ]);
});

test('a bad file leaves the scan in progress as it was', async () => {
  const app = await openTestApp({ pro: true });
  const id = await capture(app);

  await importFiles(app, { 'a.jpg': '' });

  expect(idsOf(draftPages(app))).toEqual([id]);
});

test('a free user gets the first good photo, and is told why not the others', async () => {
  const app = await openTestApp();

  await importFiles(app, {
    'a.jpg': '',
    'b.jpg': photoOfWidth(app, 10),
    'c.jpg': photoOfWidth(app, 20),
  });

  expect(await pageWidths(app)).toEqual([10]);
  expect(noticeText(app)).toContain('Without Pro, a scan holds 1 page.');
});

test('an import stops at 50 pages, and says so', async () => {
  const app = await openTestApp({ pro: true });
  await capturePages(app, 49);

  await importFiles(app, { 'a.jpg': photoOfWidth(app, 10), 'b.jpg': photoOfWidth(app, 20) });

  expect(noticeText(app)).toBe('Left out 1 of 2 photos.\nA scan holds 50 pages.');
});

test('the picker’s copy of every photo is released, used or not', async () => {
  const app = await openTestApp();
  const release = jest.spyOn(app.services.photos, 'release');

  await importFiles(app, {
    'a.jpg': '',
    'b.jpg': photoOfWidth(app, 10),
    'c.jpg': photoOfWidth(app, 20),
  });
  await settle(app);

  expect(release.mock.calls.map(([uri]) => uri.split('/').pop())).toEqual([
    'a.jpg',
    'b.jpg',
    'c.jpg',
  ]);
  expect(await app.services.cache.list('')).toEqual([]);
});

test('cancelling the picker starts no scan', async () => {
  const app = await openTestApp();

  await importFiles(app, {});

  expect(scanOf(app).draft).toBeNull();
});
