import { cropPage } from '@/imaging/cropPage';
import { paintImage, readRgba, sizeOf } from '@/imaging/images';
import { FULL_FRAME } from '@/model/geometry';

import { loadSkia } from '../../dev/node/skia';
import { a4Corners, photographSheet, tonesWithin } from '../support/edges/edgeScenes';
import { fillBox } from '../support/paint';

let skia;
beforeAll(async () => {
  skia = await loadSkia();
});

const SLANTED = a4Corners({ pitch: 25, yaw: 10, roll: 8, range: 380 });

const near = ({ x, y }) => ({ x: 0.03 + 0.87 * x, y: 0.03 + 0.87 * y, w: 0.07, h: 0.07 });

test.each([
  { rotation: 0, x: 0, y: 0 },
  { rotation: 90, x: 1, y: 0 },
  { rotation: 180, x: 1, y: 1 },
  { rotation: 270, x: 0, y: 1 },
])('turning by $rotation degrees puts the top left corner at $x, $y', ({ rotation, x, y }) => {
  const decorate = (canvas) => fillBox(skia, canvas, { x: 0, y: 0, w: 40, h: 40 }, 'black');
  const photo = photographSheet(skia, { corners: SLANTED, decorate });

  const page = cropPage(skia, photo, { corners: SLANTED, rotation }, 300);

  const blackCorners = FULL_FRAME.filter(
    (corner) => tonesWithin(page, near(corner)).lightest === 0,
  );
  expect(blackCorners).toEqual([{ x, y }]);
});

test('a slanted A4 sheet comes out as A4, at the long side asked for', () => {
  const photo = photographSheet(skia, { corners: SLANTED });

  const page = cropPage(skia, photo, { corners: SLANTED, rotation: 0 }, 297);

  expect(sizeOf(page)).toEqual({ width: 210, height: 297 });
});

test('a quarter turn swaps width and height', () => {
  const photo = photographSheet(skia, { corners: SLANTED });

  const page = cropPage(skia, photo, { corners: SLANTED, rotation: 90 }, 297);

  expect(sizeOf(page)).toEqual({ width: 297, height: 210 });
});

test('the full frame of a small photo is kept pixel for pixel, not enlarged', () => {
  const photo = photographSheet(skia, { corners: SLANTED, size: { width: 90, height: 120 } });

  const page = cropPage(skia, photo, { corners: FULL_FRAME, rotation: 0 }, 2000);

  expect(readRgba(page)).toEqual(readRgba(photo));
});

test('fine lines shrink to an even grey instead of breaking up', () => {
  const photo = paintImage(skia, { width: 900, height: 1200 }, (canvas) => {
    canvas.clear(skia.Color('white'));
    for (let y = 0; y < 1200; y += 3) fillBox(skia, canvas, { x: 0, y, w: 900, h: 1 }, 'black');
  });

  const page = cropPage(skia, photo, { corners: SLANTED, rotation: 0 }, 80);

  const { darkest, lightest } = tonesWithin(page, { x: 0, y: 0, w: 1, h: 1 });
  expect(lightest - darkest).toBeLessThan(40);
});

test('a corner that the photo missed is blank paper, not a smear of the print beside it', () => {
  const corners = a4Corners({ roll: 20, range: 215 });
  const decorate = (canvas) => fillBox(skia, canvas, { x: 130, y: 0, w: 80, h: 90 }, 'black');
  const photo = photographSheet(skia, { corners, decorate });

  const page = cropPage(skia, photo, { corners, rotation: 0 }, 300);

  const missedCorner = { x: 0.96, y: 0, w: 0.04, h: 0.03 };
  expect(tonesWithin(page, missedCorner)).toEqual({ darkest: 230, lightest: 230 });
});

test('corners that cross are refused', () => {
  const photo = photographSheet(skia, { corners: SLANTED });
  const [first, second, third, fourth] = SLANTED;

  const crop = { corners: [second, first, third, fourth], rotation: 0 };

  expect(() => cropPage(skia, photo, crop, 300)).toThrow('do not enclose a page');
});
