import { paperSizeFor } from '@/pdf/paperSize';

test.each([
  ['A4', { width: 1620, height: 2339 }, { width: 595.28, height: 841.89 }],
  ['landscape A4', { width: 2339, height: 1680 }, { width: 841.89, height: 595.28 }],
  ['Letter', { width: 1700, height: 2230 }, { width: 612, height: 792 }],
  ['Legal', { width: 1400, height: 2339 }, { width: 612, height: 1008 }],
])('a page shaped nearly like %s gets that paper', (_, image, paper) => {
  expect(paperSizeFor(image)).toEqual(paper);
});

test('a receipt gets a tall page as wide as a till roll', () => {
  expect(paperSizeFor({ width: 500, height: 2000 })).toEqual({ width: 226.77, height: 907.08 });
});

test('any other page keeps its shape and fits on A4', () => {
  expect(paperSizeFor({ width: 1000, height: 1000 })).toEqual({ width: 595.28, height: 595.28 });
});

test('a thin strip gets a page an inch tall', () => {
  expect(paperSizeFor({ width: 2000, height: 20 }).height).toBe(72);
});
