import { FILTERS } from '@/model/page';

import { grey, patch, photo, RIGHT_HALF, shadow, text, TEXT_AREA } from '../../support/paperScenes';
import { colourfulness, difference, scanScene } from '../../support/scanScene';

const BLANK = { x: 0.02, y: 0.65, w: 0.96, h: 0.3 };
const FIGURE = { x: 0.1, y: 0.65, w: 0.8, h: 0.25 };
const YELLOW_PAPER = [230, 220, 120];

describe('Original', () => {
  test('turns near-white paper white', async () => {
    const page = await scanScene({ paper: [205, 190, 170], layers: [text()] }, 'original');

    expect(Math.min(...page.colour(BLANK))).toBeGreaterThan(248);
  });

  test.each([
    ['yellow', YELLOW_PAPER],
    ['pink', [235, 180, 195]],
    ['green', [190, 230, 190]],
    ['blue', [170, 205, 235]],
  ])('keeps %s paper its colour, in and out of shadow', async (_, paper) => {
    const page = await scanScene({ paper, layers: [text(), shadow(RIGHT_HALF)] }, 'original');

    expect(difference(page.colour(BLANK), paper)).toBeLessThan(10);
  });
});

describe('Enhanced', () => {
  test('turns even coloured paper pure white', async () => {
    const page = await scanScene({ paper: YELLOW_PAPER, layers: [text()] }, 'enhanced');

    expect(page.colour(BLANK)).toEqual([255, 255, 255]);
  });

  test('turns grey print black', async () => {
    const page = await scanScene({ layers: [text(TEXT_AREA, grey(0.45))] }, 'enhanced');

    expect(page.ink(TEXT_AREA)).toBeLessThan(20);
  });

  test('makes colour more vivid than Original does', async () => {
    const scene = { layers: [text(), patch(FIGURE, [0.4, 0.55, 0.8])] };

    const [original, enhanced] = [await scanScene(scene), await scanScene(scene, 'enhanced')];

    expect(colourfulness(enhanced.colour(FIGURE))).toBeGreaterThan(
      1.2 * colourfulness(original.colour(FIGURE)),
    );
  });

  test('does not darken a photo as it does ink', async () => {
    const scene = { layers: [text(), photo(FIGURE)] };

    const [original, enhanced] = [await scanScene(scene), await scanScene(scene, 'enhanced')];

    expect(difference(enhanced.levels(FIGURE), original.levels(FIGURE))).toBeLessThan(20);
  });
});

describe('B&W', () => {
  test('leaves only black and white', async () => {
    const page = await scanScene({ layers: [text(), photo(FIGURE)] }, 'bw');

    expect(new Set(page.levels({ x: 0, y: 0, w: 1, h: 1 }))).toEqual(new Set([0, 255]));
  });

  test('leaves no speckle in a noisy shadow', async () => {
    const page = await scanScene(
      { layers: [text(), shadow(RIGHT_HALF, grey(0.25))], noise: 7 },
      'bw',
    );

    expect(page.darkest(BLANK)).toBe(255);
  });

  test('tells a picture’s dark tones from its middle tones', async () => {
    const dark = { ...FIGURE, w: 0.4 };
    const middle = { ...dark, x: 0.5 };

    const page = await scanScene(
      { layers: [text(), patch(dark, grey(0.3)), patch(middle, grey(0.55))] },
      'bw',
    );

    expect(page.level(dark)).toBeGreaterThan(25);
    expect(page.level(middle)).toBeGreaterThan(page.level(dark) + 60);
    expect(page.level(middle)).toBeLessThan(200);
  });

  test.each([
    ['highlighter', [1, 0.95, 0.4]],
    ['a shaded box', grey(0.8)],
  ])('drops %s from behind text', async (_, leaves) => {
    const page = await scanScene(
      { layers: [text(), patch({ x: 0.15, y: 0.2, w: 0.5, h: 0.7 }, leaves)] },
      'bw',
    );

    expect(page.level(BLANK)).toBe(255);
  });
});

describe.each(FILTERS)('faint marks under the %s filter', (filter) => {
  test('pencil beside black print survives', async () => {
    const page = await scanScene(
      { layers: [text(), text(FIGURE, grey(0.75)), shadow(RIGHT_HALF)] },
      filter,
    );

    expect(page.ink({ ...FIGURE, x: 0.6, w: 0.3 })).toBeLessThan(200);
  });

  test('a faded till receipt survives', async () => {
    const page = await scanScene({ layers: [text(TEXT_AREA, grey(0.85))] }, filter);

    expect(page.ink(TEXT_AREA)).toBeLessThan(210);
  });
});
