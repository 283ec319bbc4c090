import { flagsOf, nextFlagged } from '@/capture/review/pageFlags';
import { disposing } from '@/imaging/disposing';
import { encodeJpeg, paintImage } from '@/imaging/images';
import { TileMode } from '@/imaging/skia';
import { FULL_FRAME } from '@/model/geometry';

import { INSET_CORNERS } from '../../fakes/edgeDetector';
import { cameraFile, draftPages, review, scanOf } from '../../support/drafts';
import { seededRandom } from '../../support/seededRandom';
import { openTestApp, type TestApp } from '../../support/testApp';

let app: TestApp;
beforeEach(async () => {
  app = await openTestApp({ pro: true });
});

/** Lines of word-sized bars. Pages with the same seed carry the same words. */
function printedPage({ seed = 1, lines = 34, blur = [0, 0], upsideDown = false } = {}): Uint8Array {
  const { skia } = app.services;
  const size = { width: 450, height: 640 };
  const random = seededRandom(seed);
  const page = paintImage(skia, size, (canvas, own) => {
    const [ink, lens] = [own(skia.Paint()), own(skia.Paint())];
    canvas.clear(skia.Color('#ddd'));
    if (blur[0] > 0) {
      lens.setImageFilter(own(skia.ImageFilter.MakeBlur(blur[0], blur[1], TileMode.Decal)));
    }
    canvas.saveLayer(lens);
    if (upsideDown) canvas.rotate(180, size.width / 2, size.height / 2);
    for (let line = 0; line < lines; line++) {
      for (let x = 50; x < 370;) {
        const width = 8 + 24 * random();
        canvas.drawRect(skia.XYWHRect(x, 70 + 15 * line, width, 5), ink);
        x += width + 6;
      }
    }
    canvas.restore();
  });
  return disposing((own) => encodeJpeg(own(page), 90).bytes);
}

async function flagsFor(...photos: Uint8Array[]) {
  for (const photo of photos) await scanOf(app).addCapture(await cameraFile(app, photo), {});
  await review(app);
  return flagsOf(draftPages(app));
}

test('sharp pages with different words are not flagged', async () => {
  expect(await flagsFor(printedPage({ seed: 1 }), printedPage({ seed: 2 }))).toEqual([null, null]);
});

test('a blank page is flagged', async () => {
  expect(await flagsFor(printedPage({ lines: 0 }))).toEqual(['blank']);
});

test('a page with a single line is neither blank nor like the blank page before it', async () => {
  const [, flag] = await flagsFor(printedPage({ lines: 0 }), printedPage({ lines: 1 }));

  expect(flag).toBeNull();
});

test.each([
  ['out of focus', [1.5, 1.5]],
  ['shaken sideways', [2, 0]],
])('a page that is %s is flagged as blurred', async (_kind, blur) => {
  expect(await flagsFor(printedPage({ blur }))).toEqual(['blurred']);
});

test.each([{ upsideDown: false }, { upsideDown: true }])(
  'the second photo of a page is flagged (upside down: $upsideDown)',
  async (pose) => {
    expect(await flagsFor(printedPage(), printedPage(pose))).toEqual([null, 'repeat']);
  },
);

test('deleting the first of two photos of a page clears the flag', async () => {
  await flagsFor(printedPage(), printedPage());

  await scanOf(app).removePage(draftPages(app)[0].id);

  expect(flagsOf(draftPages(app))).toEqual([null]);
});

test('a photo with no page in it keeps its full frame, and is flagged', async () => {
  app.services.edgeDetector.corners = null;

  expect(await flagsFor(printedPage())).toEqual(['noEdges']);
  expect(draftPages(app)[0].corners).toEqual(FULL_FRAME);
});

test('setting the corners by hand clears that flag', async () => {
  app.services.edgeDetector.corners = null;
  await flagsFor(printedPage());

  await scanOf(app).setCorners(draftPages(app)[0].id, INSET_CORNERS);

  expect(await flagsFor()).toEqual([null]);
});

test('a damaged photo is flagged, and the pages after it are still inspected', async () => {
  expect(await flagsFor(Uint8Array.of(1, 2, 3), printedPage({ lines: 0 }))).toEqual([
    'unreadable',
    'blank',
  ]);
});

test('stepping through the flags goes round to the first', () => {
  const steps = [0, 1, 3].map((index) => nextFlagged([null, 'blank', null, 'blurred'], index));

  expect(steps).toEqual([1, 3, 1]);
});
