import { findObstacle } from '@/capture/live/findObstacle';
import { FULL_FRAME } from '@/model/geometry';

import { frameOf, lyingOn, ON_DESK, type Scene } from '../../support/live/scenes';
import { blankSheet, typedSheet } from '../../support/live/sheets';

const sheet = typedSheet(1);

function obstacleIn(scene: Partial<Scene>) {
  return findObstacle(frameOf({ sheet, ...scene }), scene.corners ?? ON_DESK);
}

test('a sharp page on a black desk has nothing in its way', () => {
  expect(obstacleIn({ desk: [5, 5, 5] })).toBeNull();
});

test('a page in a dark room is too dark', () => {
  expect(obstacleIn({ light: [0.15, 0.15, 0.15] })).toBe('tooDark');
});

test('darkness is named when it hides the page', () => {
  expect(findObstacle(frameOf({ sheet, light: [0.1, 0.1, 0.1] }), null)).toBe('tooDark');
});

test('a page that is small in the frame is too far', () => {
  expect(obstacleIn({ corners: lyingOn({ x: 0.4, y: 0.4, w: 0.2, h: 0.22 }) })).toBe('tooFar');
});

test.each([
  ['out of focus', { across: 4, down: 4 }],
  ['shaken sideways', { across: 5, down: 1 }],
  ['shaken up and down', { across: 1, down: 5 }],
])('a frame that is %s is blurred', (_, blur) => {
  expect(obstacleIn({ blur })).toBe('blurred');
});

test('a blank page is judged by its border', () => {
  expect(obstacleIn({ sheet: blankSheet() })).toBeNull();
  expect(obstacleIn({ sheet: blankSheet(), blur: { across: 4, down: 4 } })).toBe('blurred');
});

test('a bare wall that the detector takes for paper is no page', () => {
  const wall = frameOf({ sheet: blankSheet(), corners: FULL_FRAME });

  expect(findObstacle(wall, FULL_FRAME)).toBe('noPage');
});
