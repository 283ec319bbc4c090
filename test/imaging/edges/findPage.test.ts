import { cropPage } from '@/imaging/cropPage';
import { createEdgeDetector } from '@/imaging/EdgeDetector';
import { paintImage } from '@/imaging/images';
import { FULL_FRAME } from '@/model/geometry';

import { loadEdgeModel } from '../../../dev/node/edgeModel';
import { loadSkia } from '../../../dev/node/skia';
import {
  a4Corners,
  drawPrint,
  liveFrameOf,
  photographSheet,
  tonesWithin,
  worstError,
} from '../../support/edges/edgeScenes';
import { fillBox } from '../../support/paint';

let skia;
let detector;
beforeAll(async () => {
  skia = await loadSkia();
  detector = createEdgeDetector(skia, await loadEdgeModel());
});

const SLANTED = a4Corners({ pitch: 25, yaw: 10, roll: 8, range: 380 });

const shadeLowerHalf = (canvas) =>
  fillBox(skia, canvas, { x: -100, y: 170, w: 400, h: 200 }, 'rgba(0, 0, 0, 0.4)');

describe('in a live frame', () => {
  test('a page is outlined clockwise from its top left', async () => {
    const frame = liveFrameOf(skia, photographSheet(skia, { corners: SLANTED }));

    expect(worstError(await detector.findInFrame(frame), SLANTED)).toBeLessThan(0.02);
  });

  test('a bare desk has no page', async () => {
    const frame = liveFrameOf(skia, photographSheet(skia, { corners: null }));

    expect(await detector.findInFrame(frame)).toBeNull();
  });
});

describe('in a photo', () => {
  test.each([
    { page: 'a slanted page', corners: SLANTED },
    { page: 'a page lying askew', corners: a4Corners({ roll: -35, range: 420 }) },
    { page: 'a small page', corners: a4Corners({ roll: 5, range: 1000 }) },
    { page: 'a page on a pale desk', corners: SLANTED, desk: [205, 205, 205] },
    { page: 'a page half in shadow', corners: SLANTED, decorate: shadeLowerHalf },
    { page: 'a page with corners cut off', corners: a4Corners({ roll: 20, range: 270 }) },
  ])('the corners of $page are found to within 1%', async (scene) => {
    const found = await detector.findInPhoto(photographSheet(skia, scene));

    expect(worstError(found, scene.corners)).toBeLessThan(0.01);
  });

  test('the crop shows no sliver of desk', async () => {
    const photo = photographSheet(skia, { corners: SLANTED });

    const corners = await detector.findInPhoto(photo);
    const page = cropPage(skia, photo, { corners, rotation: 0 }, 800);

    const margins = [
      { x: 0, y: 0, w: 1, h: 0.02 },
      { x: 0, y: 0.98, w: 1, h: 0.02 },
      { x: 0, y: 0, w: 0.02, h: 1 },
      { x: 0.98, y: 0, w: 0.02, h: 1 },
    ];
    const darkest = Math.min(...margins.map((margin) => tonesWithin(page, margin).darkest));
    expect(darkest).toBeGreaterThan(190);
  });

  test('a page that runs off the bottom keeps all that the photo shows of it', async () => {
    const photo = photographSheet(skia, { corners: a4Corners({ roll: 6, drop: 130 }) });

    const [, , bottomRight, bottomLeft] = await detector.findInPhoto(photo);

    expect(Math.min(bottomRight.y, bottomLeft.y)).toBeCloseTo(1);
  });

  test('a bare desk has no page', async () => {
    expect(await detector.findInPhoto(photographSheet(skia, { corners: null }))).toBeNull();
  });

  test('a single pixel is not cropped', async () => {
    const photo = photographSheet(skia, { corners: null, size: { width: 1, height: 1 } });

    expect((await detector.findInPhoto(photo)) ?? FULL_FRAME).toEqual(FULL_FRAME);
  });
});

describe('the whole frame is kept', () => {
  test('when it is all paper, even with a shadow across it', async () => {
    const photo = photographSheet(skia, { corners: FULL_FRAME, decorate: shadeLowerHalf });

    expect(await detector.findInPhoto(photo)).toEqual(FULL_FRAME);
  });

  test('for a scan with a boxed table on it', async () => {
    const decorate = (canvas) => {
      fillBox(skia, canvas, { x: 20, y: 70, w: 170, h: 160 }, 'black');
      fillBox(skia, canvas, { x: 22, y: 72, w: 166, h: 156 }, 'white');
      drawPrint(skia, canvas, { x: 30, y: 80, w: 150, h: 140 });
    };
    const scan = photographSheet(skia, { corners: FULL_FRAME, decorate });

    expect(await detector.findInPhoto(scan)).toEqual(FULL_FRAME);
  });

  test('for a screenshot of a white card on a coloured screen', async () => {
    const screenshot = paintImage(skia, { width: 390, height: 840 }, (canvas) => {
      canvas.clear(skia.Color('#1450c8'));
      canvas.scale(3, 3);
      drawPrint(skia, canvas, { x: 10, y: 10, w: 110, h: 36 }, 'white');
      drawPrint(skia, canvas, { x: 10, y: 230, w: 110, h: 48 }, 'white');
      fillBox(skia, canvas, { x: 10, y: 50, w: 110, h: 170 }, 'white');
      drawPrint(skia, canvas, { x: 18, y: 60, w: 94, h: 150 });
    });

    expect(await detector.findInPhoto(screenshot)).toEqual(FULL_FRAME);
  });
});
