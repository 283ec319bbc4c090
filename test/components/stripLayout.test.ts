import { edgeScrollSpeed, slotDuringDrag } from '@/components/review/strip/stripLayout';

const slots = (from: number, to: number) =>
  [0, 1, 2, 3].map((index) => slotDuringDrag(index, from, to));

test('pages step back to make room for one that is dragged later', () => {
  expect(slots(0, 2)).toEqual([2, 0, 1, 3]);
});

test('pages step on to make room for one that is dragged earlier', () => {
  expect(slots(3, 1)).toEqual([0, 2, 3, 1]);
});

test('a drag scrolls the strip only near its ends, and towards that end', () => {
  const directions = [5, 200, 395].map((fingerX) => Math.sign(edgeScrollSpeed(fingerX, 400)));

  expect(directions).toEqual([-1, 0, 1]);
});
