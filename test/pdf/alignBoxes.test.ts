import { alignBoxes } from '@/pdf/alignBoxes';
import { centreOf, contains } from '@/rules/geometry/boxes';

test('on a slanting line each word still covers its printed middle', () => {
  const boxes = [0.1, 0.3, 0.5, 0.7].map((x) => ({ x, y: 0.2 + x / 10, w: 0.15, h: 0.02 }));

  const aligned = alignBoxes(boxes);

  expect(aligned.every((box, index) => contains(box, centreOf(boxes[index])))).toBe(true);
});

test('a drop capital does not make its line reach into the next', () => {
  const capital = { x: 0.1, y: 0.2, w: 0.05, h: 0.08 };
  const words = [0.2, 0.3, 0.4].map((x) => ({ x, y: 0.2, w: 0.08, h: 0.02 }));

  const heights = alignBoxes([capital, ...words]).map((box) => box.h);

  expect(Math.max(...heights)).toBeLessThan(0.03);
});

test('the words of a line that runs down the page keep their boxes', () => {
  const boxes = [0.05, 0.15].map((h, row) => ({ x: 0.1, y: 0.1 + row / 10, w: 0.02, h }));

  expect(alignBoxes(boxes)).toEqual(boxes);
});
