import { grey, patch, RIGHT_HALF, shadow, text } from '../../support/paperScenes';
import { colourfulness, difference, scanScene } from '../../support/scanScene';

const BLANK = { x: 0.02, y: 0.65, w: 0.96, h: 0.3 };
const LIT_TEXT = { x: 0.1, y: 0.1, w: 0.35, h: 0.45 };
const SHADED_TEXT = { x: 0.62, y: 0.1, w: 0.28, h: 0.45 };

test('a hard shadow across the page leaves no halo at its edge', async () => {
  const page = await scanScene({ layers: [text(), shadow(RIGHT_HALF)] });

  expect(page.level(BLANK)).toBeGreaterThan(248);
  expect(page.darkest(BLANK)).toBeGreaterThan(235);
});

test('paper beside a shadow comes out no brighter than paper within it', async () => {
  const page = await scanScene({ layers: [text(), shadow(RIGHT_HALF, grey(0.6))] });

  const beside = page.level({ ...BLANK, x: 0.3, w: 0.2 });
  const within = page.level({ ...BLANK, x: 0.6, w: 0.2 });
  expect(Math.abs(beside - within)).toBeLessThan(1.5);
});

test('light that fades across the page is evened out', async () => {
  const page = await scanScene({ layers: [text(), shadow(RIGHT_HALF, grey(0.4), 1)] });

  expect(page.darkest(BLANK)).toBeGreaterThan(238);
});

test('a shadow on blank paper is removed', async () => {
  const page = await scanScene({ layers: [text(), shadow({ x: 0.3, y: 0.7, w: 0.4, h: 1 })] });

  expect(page.level({ x: 0.35, y: 0.75, w: 0.3, h: 0.2 })).toBeGreaterThan(248);
});

test('a shadow that lies wholly within the text is removed', async () => {
  const island = { x: 0.25, y: 0.15, w: 0.5, h: 0.35 };

  const page = await scanScene({ layers: [text(), shadow(island)] });

  expect(page.level({ x: 0.35, y: 0.33, w: 0.3, h: 0.015 })).toBeGreaterThan(245);
});

test('a shadow over most of the page is removed', async () => {
  const page = await scanScene({ layers: [text(), shadow({ ...RIGHT_HALF, x: 0.15 })] });

  expect(page.darkest(BLANK)).toBeGreaterThan(235);
});

test('the dark side of a fold is evened out', async () => {
  const page = await scanScene({ layers: [text(), patch(RIGHT_HALF, grey(0.7))] });

  expect(page.level({ x: 0.6, y: 0.65, w: 0.35, h: 0.3 })).toBeGreaterThan(248);
});

test('a tinted shadow leaves no tint', async () => {
  const page = await scanScene({ layers: [text(), shadow(RIGHT_HALF, [0.35, 0.4, 0.55])] });

  expect(colourfulness(page.colour(SHADED_TEXT))).toBeLessThan(3);
});

test('ink that glare made pale in a deep shadow comes out as dark as the rest', async () => {
  const page = await scanScene({ layers: [text(), shadow(RIGHT_HALF, grey(0.15))], glare: 22 });

  expect(Math.abs(page.ink(SHADED_TEXT) - page.ink(LIT_TEXT))).toBeLessThan(15);
});

test('pages shot in different light match in tone', async () => {
  const underLamp = await scanScene({ layers: [text()], paper: [160, 145, 122] });
  const byWindow = await scanScene({ layers: [text()], paper: [215, 225, 245] });

  expect(difference(underLamp.colour(BLANK), byWindow.colour(BLANK))).toBeLessThan(2);
  expect(Math.abs(underLamp.ink(LIT_TEXT) - byWindow.ink(LIT_TEXT))).toBeLessThan(5);
});

test('a blank sheet comes out white', async () => {
  const page = await scanScene({ layers: [] });

  expect(page.level(BLANK)).toBeGreaterThan(248);
});

test('a page of a few pixels keeps its size', async () => {
  const page = await scanScene({ layers: [], size: { width: 3, height: 5 } });

  expect(page).toMatchObject({ width: 3, height: 5 });
});
