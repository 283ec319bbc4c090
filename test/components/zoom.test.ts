import { fitInside, FITTED, keptInFrame, zoomAround } from '@/components/document/zoom';

const frame = { width: 400, height: 600 };

test('a tall receipt is fitted by its height', () => {
  expect(fitInside({ width: 500, height: 3000 }, frame)).toEqual({ width: 100, height: 600 });
});

test('zooming at a corner keeps that corner in place', () => {
  expect(zoomAround(FITTED, 2, { x: 0, y: 0 }, frame)).toEqual({ scale: 2, x: 200, y: 300 });
});

test('a page cannot be pinched smaller than it fits', () => {
  expect(zoomAround(FITTED, 0.5, { x: 10, y: 10 }, frame)).toEqual(FITTED);
});

test('a zoomed page is dragged only as far as it overhangs the frame', () => {
  const receipt = { width: 100, height: 600 };

  const dragged = keptInFrame({ scale: 2, x: 900, y: 900 }, receipt, frame);

  expect(dragged).toEqual({ scale: 2, x: 0, y: 300 });
});
