import { isScreenshotOrScan } from '@/imaging/edges/isScreenshotOrScan';
import { paintImage } from '@/imaging/images';

import { loadSkia } from '../../../dev/node/skia';
import { a4Corners, photographSheet, SMALL_PHOTO } from '../../support/edges/edgeScenes';
import { fillBox } from '../../support/paint';

let skia;
beforeAll(async () => {
  skia = await loadSkia();
});

const LEVEL = a4Corners({ range: 400 });
const HAND_HELD = a4Corners({ range: 400, roll: 2 });

function flatGround(colour, { heading }) {
  return paintImage(skia, SMALL_PHOTO, (canvas) => {
    canvas.clear(skia.Color(colour));
    if (heading) fillBox(skia, canvas, { x: 40, y: 40, w: 300, h: 20 }, 'grey');
  });
}

test('a level card under a heading on a dark screen is part of a screenshot', () => {
  expect(isScreenshotOrScan(skia, flatGround('black', { heading: true }), LEVEL)).toBe(true);
});

test('a level table alone on white paper is part of a scan', () => {
  expect(isScreenshotOrScan(skia, flatGround('white', { heading: false }), LEVEL)).toBe(true);
});

test('a table under a heading is part of a scan that was fed in askew', () => {
  expect(isScreenshotOrScan(skia, flatGround('white', { heading: true }), HAND_HELD)).toBe(true);
});

test('a level page alone on a desk that came out pure black is a photo', () => {
  expect(isScreenshotOrScan(skia, flatGround('black', { heading: false }), LEVEL)).toBe(false);
});

test('a level page on a desk with a grain is a photo', () => {
  expect(isScreenshotOrScan(skia, photographSheet(skia, { corners: LEVEL }), LEVEL)).toBe(false);
});
