import { dragBox, gripAt } from '@/rules/marks/markGrip';

const PAGE = { x: 0, y: 0, width: 1000, height: 1000 };
const BOX = { x: 0.25, y: 0.25, w: 0.25, h: 0.125 };

test('a mark cannot be dragged off the page', () => {
  expect(dragBox(BOX, 'body', { x: 5000, y: -5000 }, PAGE)).toEqual({ ...BOX, x: 0.75, y: 0 });
});

test('the handle resizes a mark from its opposite corner, and keeps its shape', () => {
  expect(dragBox(BOX, 'handle', { x: 250, y: 125 }, PAGE)).toEqual({ ...BOX, w: 0.5, h: 0.25 });
});

test.each([
  ['body', { x: 300, y: 300 }],
  ['handle', { x: 515, y: 390 }],
  [null, { x: 100, y: 100 }],
])('the grip is %s for a finger at %j', (grip, finger) => {
  expect(gripAt(finger, BOX, PAGE)).toBe(grip);
});
