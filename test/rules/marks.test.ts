import { dragBox, gripAt } from '@/rules/markGrip';
import { boundsOf, markAt, placeMark, resizeBox, signatureMark } from '@/rules/marks';
import { fitFrame, panFrame, toPage, zoomFrame } from '@/rules/pageView';

import { penStroke, textBox, zigzagSignature } from '../support/marks';

const PAGE = { x: 0, y: 0, width: 1000, height: 1000 };
const BOX = { x: 0.25, y: 0.25, w: 0.25, h: 0.125 };

test('a stroke that is made twice as large gets a line twice as broad', () => {
  const stroke = penStroke([0.1, 0.1, 0.3, 0.1], { strokeWidth: 0.01 });

  const larger = placeMark(stroke, resizeBox(boundsOf(stroke, PAGE), 2, 'corner'), PAGE);

  expect(larger.strokeWidth).toBeCloseTo(0.02);
  expect(larger.points![2] - larger.points![0]).toBeCloseTo(0.4);
});

test('a mark cannot be dragged off the page', () => {
  expect(dragBox(BOX, 'body', { x: 5000, y: -5000 }, PAGE)).toEqual({ ...BOX, x: 0.75, y: 0 });
});

test('a mark cannot grow larger than the page', () => {
  expect(resizeBox(BOX, 100, 'centre')).toMatchObject({ x: 0, w: 1, h: 0.5 });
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

test('a tap inside a ring of ink selects the text there, not the ring', () => {
  const text = textBox('Paid', { rect: BOX });
  const ring = penStroke([0.1, 0.1, 0.9, 0.1, 0.9, 0.9, 0.1, 0.9, 0.1, 0.1]);

  expect(markAt([text, ring], { x: 0.3, y: 0.3 }, 16, PAGE)).toBe(text);
});

test('a signature has the same shape on a long receipt as on a square page', () => {
  const shapeOn = (page: { width: number; height: number }) => {
    const { rect } = signatureMark(zigzagSignature(), 'black', { x: 0.5, y: 0.5 }, page);
    return (rect!.w * page.width) / (rect!.h * page.height);
  };

  expect(shapeOn({ width: 500, height: 2300 })).toBeCloseTo(shapeOn(PAGE));
});

describe('a page on its stage', () => {
  const stage = { width: 424, height: 424 };
  const fitted = fitFrame(PAGE, stage);
  const fingers = { x: 112, y: 212 };

  test('zooms about the point between the fingers', () => {
    expect(toPage(zoomFrame(fitted, 2, fingers, fitted), fingers)).toEqual({ x: 0.25, y: 0.5 });
  });

  test('cannot be dragged out of view', () => {
    const zoomed = zoomFrame(fitted, 2, fingers, fitted);

    expect(panFrame(zoomed, { x: 5000, y: 5000 }, stage)).toMatchObject({ x: 12, y: 12 });
  });
});
