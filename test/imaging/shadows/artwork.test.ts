import type { Box } from '@/model/geometry';

import {
  grey,
  patch,
  photo,
  RIGHT_HALF,
  shadow,
  text,
  TEXT_AREA,
  type Layer,
} from '../../support/paperScenes';
import { difference, scanScene, viewScene } from '../../support/scanScene';

const WHOLE_PAGE = { x: 0, y: 0, w: 1, h: 1 };
const FIGURE = { x: 0.1, y: 0.65, w: 0.35, h: 0.25 };

/** How far a box of the scanned page is from the same print on white paper in perfect light. */
async function errorIn(box: Box, print: Layer[], shadows: Layer[] = []): Promise<number> {
  const scanned = await scanScene({ layers: [...print, ...shadows] });
  const perfect = await viewScene({ layers: print, paper: [251, 251, 251], noise: 0 });
  return Math.max(
    difference(scanned.levels(box), perfect.levels(box)),
    difference(scanned.colour(box), perfect.colour(box)),
  );
}

test('a photo beside a shadow keeps its tones', async () => {
  expect(await errorIn(FIGURE, [text(), photo(FIGURE)], [shadow(RIGHT_HALF)])).toBeLessThan(6);
});

test('a photo within a shadow is brightened with the paper round it', async () => {
  const leftSide = shadow({ x: -1, y: -1, w: 1.6, h: 3 });

  expect(await errorIn(FIGURE, [text(), photo(FIGURE)], [leftSide])).toBeLessThan(12);
});

test('a photo that reaches three edges of the page is not bleached', async () => {
  const foot = { x: 0, y: 0.62, w: 1, h: 0.38 };

  expect(await errorIn(foot, [text(), photo(foot)])).toBeLessThan(6);
});

test('a black band from edge to edge is not taken for a shadow', async () => {
  const band = { x: 0, y: 0.7, w: 1, h: 0.12 };

  expect(await errorIn(band, [text(), patch(band, grey(0.15))])).toBeLessThan(6);
});

test('a small dark picture at the edge is not taken for a shadow, however soft', async () => {
  const picture = shadow({ x: 0.4, y: 0.94, w: 0.1, h: 1 }, grey(0.15));

  const page = await scanScene({ layers: [text(), picture] });

  expect(page.level({ x: 0.44, y: 0.98, w: 0.02, h: 0.015 })).toBeLessThan(50);
});

test('the pale shading of a table row is kept', async () => {
  const row = { x: 0.08, y: 0.2, w: 0.84, h: 0.1 };

  expect(await errorIn(row, [text(), patch(row, grey(0.88))])).toBeLessThan(6);
});

test.each([
  ['yellow', [1, 0.98, 0.45]],
  ['pink', [1, 0.7, 0.85]],
])('%s highlighter keeps its colour', async (_, leaves) => {
  const marked = { x: 0.15, y: 0.2, w: 0.3, h: 0.15 };

  expect(await errorIn(marked, [text(), patch(marked, leaves)], [shadow(RIGHT_HALF)])).toBeLessThan(
    6,
  );
});

test('a red stamp in a shadow keeps its colour', async () => {
  const stamp = { x: 0.65, y: 0.7, w: 0.2, h: 0.1 };

  expect(
    await errorIn(stamp, [text(), text(stamp, [0.85, 0.25, 0.3])], [shadow(RIGHT_HALF)]),
  ).toBeLessThan(8);
});

test.each([
  ['an ID card', 317],
  ['a banknote', 440],
])('%s keeps its pastel ground', async (_, width) => {
  const pastel = [215, 228, 240];
  const portrait = photo({ x: 0.05, y: 0.2, w: 0.3, h: 0.6 });
  const details = text({ x: 0.45, y: 0.1, w: 0.5, h: 0.5 });

  const card = await scanScene({
    paper: pastel,
    layers: [portrait, details],
    size: { width, height: 200 },
  });

  expect(difference(card.colour({ x: 0.45, y: 0.7, w: 0.5, h: 0.2 }), pastel)).toBeLessThan(4);
});

test('a cover that is all picture is left as it is', async () => {
  const cover = { layers: [photo(WHOLE_PAGE)] };

  const [before, after] = [await viewScene(cover), await scanScene(cover)];

  expect(difference(after.levels(WHOLE_PAGE), before.levels(WHOLE_PAGE))).toBe(0);
});

test('a dark card with light print is left as it is', async () => {
  const card = { paper: [30, 45, 90], layers: [text(TEXT_AREA, [8, 5.3, 2.7])] };

  const [before, after] = [await viewScene(card), await scanScene(card)];

  expect(difference(after.levels(WHOLE_PAGE), before.levels(WHOLE_PAGE))).toBeLessThan(8);
});
