import { placeInView } from '@/capture/live/placeInView';
import { createOutlineSteadier, movement } from '@/capture/live/steadyOutline';
import { FULL_FRAME } from '@/model/geometry';
import { mapCorners, startingAt } from '@/rules/geometry/corners';

import { ON_DESK } from '../../support/live/scenes';

const FRAME = { width: 240, height: 320 };
const movedBy = (shift: number) => mapCorners(ON_DESK, ({ x, y }) => ({ x: x + shift, y }));

function steadierOnPage() {
  const steady = createOutlineSteadier();
  steady(ON_DESK, 0);
  return steady;
}

test('jitter is damped', () => {
  const outline = steadierOnPage()(movedBy(0.003), 100);

  expect(movement(ON_DESK, outline!)).toBeLessThan(0.001);
});

test('a real move is followed without lag', () => {
  const outline = steadierOnPage()(movedBy(0.05), 100);

  expect(movement(movedBy(0.05), outline!)).toBeCloseTo(0);
});

test('the outline does not spin when the detector starts from another corner', () => {
  expect(steadierOnPage()(startingAt(ON_DESK, 1), 100)).toEqual(ON_DESK);
});

test('the outline outlasts one missed frame', () => {
  expect(steadierOnPage()(null, 100)).toEqual(ON_DESK);
});

test('the outline goes when the page stays away', () => {
  expect(steadierOnPage()(null, 500)).toBeNull();
});

test('in a tall view the frame spans the width and is centred', () => {
  const [topLeft, , bottomRight] = placeInView(FULL_FRAME, FRAME, { width: 360, height: 600 });

  expect(topLeft).toEqual({ x: 0, y: 60 });
  expect(bottomRight).toEqual({ x: 360, y: 540 });
});

test('in a wide view the frame spans the height and is centred', () => {
  const [topLeft, , bottomRight] = placeInView(FULL_FRAME, FRAME, { width: 1000, height: 640 });

  expect(topLeft).toEqual({ x: 260, y: 0 });
  expect(bottomRight).toEqual({ x: 740, y: 640 });
});
