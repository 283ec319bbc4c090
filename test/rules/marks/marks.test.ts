import { boundsOf, markAt, placeMark, resizeBox, signatureMark } from '@/rules/marks/marks';

import { penStroke, textBox, zigzagSignature } from '../../support/marks';

const PAGE = { x: 0, y: 0, width: 1000, height: 1000 };
const BOX = { x: 0.25, y: 0.25, w: 0.25, h: 0.125 };

test('a stroke that is made twice as large gets a line twice as broad', () => {
  const stroke = penStroke([0.1, 0.1, 0.3, 0.1], { strokeWidth: 0.01 });

  const larger = placeMark(stroke, resizeBox(boundsOf(stroke, PAGE), 2, 'corner'), PAGE);

  expect(larger.strokeWidth).toBeCloseTo(0.02);
  expect(larger.points![2] - larger.points![0]).toBeCloseTo(0.4);
});

test('a mark cannot grow larger than the page', () => {
  expect(resizeBox(BOX, 100, 'centre')).toMatchObject({ x: 0, w: 1, h: 0.5 });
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
