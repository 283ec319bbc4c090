import { fitFrame, panFrame, toPage, zoomFrame } from '@/rules/geometry/pageView';

const STAGE = { width: 424, height: 424 };
const FITTED = fitFrame({ width: 1000, height: 1000 }, STAGE);
const FINGERS = { x: 112, y: 212 };

test('a page zooms about the point between the fingers', () => {
  const zoomed = zoomFrame(FITTED, 2, FINGERS, FITTED);

  expect(toPage(zoomed, FINGERS)).toEqual({ x: 0.25, y: 0.5 });
});

test('a page cannot be dragged out of view', () => {
  const zoomed = zoomFrame(FITTED, 2, FINGERS, FITTED);

  expect(panFrame(zoomed, { x: 5000, y: 5000 }, STAGE)).toMatchObject({ x: 12, y: 12 });
});
