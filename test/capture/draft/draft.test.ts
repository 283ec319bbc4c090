import { FULL_FRAME } from '@/model/geometry';

import { INSET_CORNERS } from '../../fakes/edgeDetector';
import {
  cameraFile,
  capture,
  capturePages,
  draftPages,
  idsOf,
  review,
  scanOf,
} from '../../support/drafts';
import { fileFaults, NO_FILE_FAULTS } from '../../support/fileFaults';
import { leaveAndReturn } from '../../support/library';
import { openTestApp, scansLeft, settle, type TestApp } from '../../support/testApp';

let app: TestApp;
beforeEach(async () => {
  app = await openTestApp({ pro: true });
});

test('captures that overlap keep the order they were taken in', async () => {
  const files = await Promise.all([1, 2, 3].map(() => cameraFile(app)));

  const ids = await Promise.all(files.map((uri) => scanOf(app).addCapture(uri, {})));

  expect(idsOf(draftPages(app))).toEqual(ids);
});

test('a capture does not wait for its photo to be converted', async () => {
  await capture(app);

  expect(draftPages(app)).toMatchObject([{ isUpright: false, thumbnailPath: null }]);
});

test('before Review opens, pages get thumbnails but no edges are looked for', async () => {
  await capture(app);
  await settle(app);

  expect(draftPages(app)).toMatchObject([{ thumbnailPath: expect.any(String), corners: null }]);
});

test('Review finds the corners of the page in view first, and then the others', async () => {
  const ids = await capturePages(app, 3);
  const found = new Set<string>();
  app.scanStore.subscribe(() => {
    for (const page of draftPages(app)) if (page.corners) found.add(page.id);
  });

  await review(app, ids[2]);

  expect([...found]).toEqual([ids[2], ids[0], ids[1]]);
});

test('corners that the user sets during detection are not overwritten', async () => {
  const id = await capture(app);
  jest.spyOn(app.services.edgeDetector, 'findInPhoto').mockImplementation(async () => {
    await scanOf(app).setCorners(id, FULL_FRAME);
    return INSET_CORNERS;
  });

  await review(app);

  expect(draftPages(app)[0].corners).toEqual(FULL_FRAME);
});

test('corners found while the app dipped into the background are found again', async () => {
  await capture(app);
  jest.spyOn(app.services.edgeDetector, 'findInPhoto').mockImplementationOnce(async () => {
    leaveAndReturn(app);
    return null;
  });

  await review(app);

  expect(draftPages(app)[0].corners).toEqual(INSET_CORNERS);
});

test('a retake takes its page’s place, filter and rotation', async () => {
  const [first, second, third] = await capturePages(app, 3);
  await scanOf(app).setFilter([second], 'bw');
  await scanOf(app).rotate(second);

  const id = await capture(app, { retake: second });

  expect(draftPages(app)).toMatchObject([
    { id: first },
    { id, filter: 'bw', rotation: 90 },
    { id: third },
  ]);
});

test('a retake leaves no file of the old photo', async () => {
  await capture(app, { retake: await capture(app) });
  await settle(app);

  expect(await fileFaults(app)).toEqual(NO_FILE_FAULTS);
});

test('inserted pages go before the chosen page, in the order they were taken', async () => {
  const [first, last] = await capturePages(app, 2);

  const second = await capture(app, { insertBefore: last });
  const third = await capture(app, { insertBefore: last });

  expect(idsOf(draftPages(app))).toEqual([first, second, third, last]);
});

test('Undo puts a deleted page back where it was, with its files', async () => {
  const ids = await capturePages(app, 3);
  await scanOf(app).removePage(ids[1]);

  await scanOf(app).undoRemove();
  await settle(app);

  expect(idsOf(draftPages(app))).toEqual(ids);
  expect(await fileFaults(app)).toEqual(NO_FILE_FAULTS);
});

test.each([
  [-1, [1, 0, 2]],
  [2, [0, 2, 1]],
  [9, [0, 2, 1]],
])('moving the middle page to place %i keeps it inside the scan', async (toIndex, order) => {
  const ids = await capturePages(app, 3);

  await scanOf(app).movePage(ids[1], toIndex);

  expect(idsOf(draftPages(app))).toEqual(order.map((index) => ids[index]));
});

test('two quick taps on Rotate make a half turn', async () => {
  const id = await capture(app);

  await Promise.all([scanOf(app).rotate(id), scanOf(app).rotate(id)]);

  expect(draftPages(app)[0].rotation).toBe(180);
});

test('discarding while pages are being prepared leaves no file', async () => {
  await capturePages(app, 2);

  await scanOf(app).discard();

  expect(await app.services.files.list('')).toEqual([]);
});

test('a discarded scan is not charged', async () => {
  const free = await openTestApp();
  await capture(free);

  await scanOf(free).discard();

  expect(scansLeft(free)).toBe(5);
});
