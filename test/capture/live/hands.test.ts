import { handCoversPage } from '@/capture/live/hands';

import { frameOf, ON_DESK, type Scene } from '../../support/live/scenes';
import { typedSheet, type Rgb } from '../../support/live/sheets';

const SKINS: [string, Rgb][] = [
  ['very pale', [245, 215, 200]],
  ['pink', [230, 175, 170]],
  ['olive', [195, 165, 120]],
  ['tan', [190, 140, 110]],
  ['brown', [140, 90, 55]],
  ['dark brown', [90, 60, 45]],
  ['very dark', [48, 38, 34]],
];
const TAN: Rgb = [190, 140, 110];
const WOOD: Rgb = [200, 155, 100];

const sheet = typedSheet(1);
const handOf = (skin: Rgb) => ({ skin, reach: 0.6, width: 0.25 });

function seesHand(scene: Partial<Scene>): boolean {
  return handCoversPage(frameOf({ sheet, ...scene }), ON_DESK);
}

describe.each<[string, Rgb]>([
  ['white light', [1, 1, 1]],
  ['a warm lamp', [1, 0.88, 0.7]],
  ['blue daylight', [0.93, 0.96, 1]],
])('under %s', (_, light) => {
  test.each(SKINS)('a %s hand on the text is seen', (_, skin) => {
    expect(seesHand({ light, hand: handOf(skin) })).toBe(true);
  });

  test('a bare page on a wooden desk has no hand on it', () => {
    expect(seesHand({ light, desk: WOOD })).toBe(false);
  });
});

test('one finger on the text is seen', () => {
  expect(seesHand({ hand: { skin: TAN, reach: 0.35, width: 0.07 } })).toBe(true);
});

test('a pale hand over half the page is not taken for the paper', () => {
  expect(seesHand({ hand: { skin: SKINS[0][1], reach: 0.95, width: 0.6 } })).toBe(true);
});

test('a hand is seen over a desk of its own colour', () => {
  expect(seesHand({ desk: TAN, hand: handOf(TAN) })).toBe(true);
});

test('a thumb may hold the margin', () => {
  expect(seesHand({ hand: { skin: TAN, reach: 0.13, width: 0.08 } })).toBe(false);
});

test('a shadow is no hand', () => {
  expect(seesHand({ shadow: 0.6 })).toBe(false);
});

test('a printed portrait is no hand', () => {
  const picture = { box: { x: 0.2, y: 0.2, w: 0.4, h: 0.4 }, colour: TAN };

  expect(seesHand({ desk: WOOD, sheet: { ...sheet, picture } })).toBe(false);
});

test('a warm picture that runs to the edge of the page is no hand', () => {
  const picture = { box: { x: 0, y: 0, w: 1, h: 0.35 }, colour: TAN };

  expect(seesHand({ sheet: { ...sheet, picture } })).toBe(false);
});

describe.each<[string, Rgb]>([
  ['pink', [240, 195, 205]],
  ['yellow', [235, 225, 140]],
  ['manila', [215, 185, 135]],
])('%s paper', (_, paper) => {
  test('is no hand', () => {
    expect(seesHand({ desk: WOOD, sheet: { ...sheet, paper } })).toBe(false);
  });

  test('does not hide a hand', () => {
    expect(seesHand({ hand: handOf(TAN), sheet: { ...sheet, paper } })).toBe(true);
  });
});
