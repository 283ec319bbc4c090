import { openUnseenSides } from '@/imaging/edges/openUnseenSides';
import { inPixels, rectangle } from '@/rules/geometry/corners';
import { distance } from '@/rules/geometry/points';

import { a4Corners, SMALL_PHOTO, worstError } from '../../support/edges/edgeScenes';

const PAGE = rectangle(0.3, 0.2, 0.7, 0.8);

test('sides that were seen stay where they are', () => {
  const opened = openUnseenSides(PAGE, [true, true, true, true], SMALL_PHOTO);

  expect(worstError(opened, PAGE)).toBeCloseTo(0, 9);
});

test('a receipt with neither end in sight reaches from the top of the photo to the bottom', () => {
  const opened = openUnseenSides(PAGE, [false, true, false, true], SMALL_PHOTO);

  expect(worstError(opened, rectangle(0.3, 0, 0.7, 1))).toBeCloseTo(0, 9);
});

test('with one edge in sight, everything on its inner side is kept', () => {
  const opened = openUnseenSides(PAGE, [false, false, false, true], SMALL_PHOTO);

  expect(worstError(opened, rectangle(0.3, 0, 1, 1))).toBeCloseTo(0, 9);
});

test('a page lying askew stays a rectangle, so that its print is not slanted', () => {
  const askew = a4Corners({ roll: 12, range: 500 });

  const opened = openUnseenSides(askew, [true, true, false, true], SMALL_PHOTO);

  const [topLeft, topRight, bottomRight, bottomLeft] = inPixels(opened, SMALL_PHOTO);
  expect(distance(topLeft, bottomRight)).toBeCloseTo(distance(topRight, bottomLeft));
});
