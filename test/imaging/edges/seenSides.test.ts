import { seenSides } from '@/imaging/edges/seenSides';
import { rectangle } from '@/rules/geometry/corners';

const SMALL = rectangle(0.3, 0.3, 0.7, 0.7);
const LARGE = rectangle(0.1, 0.1, 0.9, 0.9);
const NEARLY_WHOLE = rectangle(0, 0.05, 1, 1);

const seen = (corners, clarity) => seenSides({ corners, clarity, isSure: true });

test('a large outline with no clear edge is only a block of print', () => {
  expect(seen(LARGE, [0.4, 0.5, 0.3, 0.4])).toEqual([false, false, false, false]);
});

test('a small page is believed even when its edges are faint', () => {
  expect(seen(SMALL, [0.4, 0.5, 0.3, 0.4])).toEqual([true, true, true, true]);
});

test('one faint side among clear ones is believed, as on a stack of paper', () => {
  expect(seen(LARGE, [0.8, 0.8, 0.4, 0.8])).toEqual([true, true, true, true]);
});

test('a faint side is not believed when the paper runs off the photo elsewhere', () => {
  expect(seen(LARGE, [0, 0.8, 0.4, 0.8])).toEqual([false, true, false, true]);
});

test('a lone edge near the border is taken for a printed banner', () => {
  expect(seen(NEARLY_WHOLE, [0.8, 0, 0, 0])).toEqual([false, false, false, false]);
});
