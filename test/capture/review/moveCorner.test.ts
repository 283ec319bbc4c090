import { moveCorner } from '@/capture/review/moveCorner';
import { FULL_FRAME, type Corners } from '@/model/geometry';
import { isConvex } from '@/rules/geometry/corners';

import { seededRandom } from '../../support/seededRandom';

test('a corner goes where it is dragged', () => {
  expect(moveCorner(FULL_FRAME, 0, { x: 0.2, y: 0.1 })[0]).toEqual({ x: 0.2, y: 0.1 });
});

test('a corner stops at the edge of the photo', () => {
  expect(moveCorner(FULL_FRAME, 2, { x: 1.4, y: 0.8 })[2]).toEqual({ x: 1, y: 0.8 });
});

test('a corner that the photo cut off stays outside it while another is dragged', () => {
  const corners: Corners = [{ x: -0.05, y: 0 }, FULL_FRAME[1], FULL_FRAME[2], FULL_FRAME[3]];

  expect(moveCorner(corners, 2, { x: 0.9, y: 0.9 })[0]).toEqual({ x: -0.05, y: 0 });
});

test('no run of drags makes the sides cross or fold in', () => {
  const random = seededRandom(1);
  let corners = FULL_FRAME;

  for (let drag = 0; drag < 1000; drag++) {
    corners = moveCorner(corners, drag % 4, { x: random(), y: random() });
    expect(isConvex(corners)).toBe(true);
  }
});
