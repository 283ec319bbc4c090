import { flattenPage } from '@/export/flattenPage';
import type { Drawing } from '@/imaging/annotations/typedText';
import { disposing } from '@/imaging/disposing';
import { encodeJpeg } from '@/imaging/images';
import { encodeOneBitPng } from '@/imaging/oneBitPng';
import type { Annotation } from '@/model/annotation';
import type { Box } from '@/model/geometry';
import type { PdfPage } from '@/pdf/writePdf';

import { loadSkia, loadSkiaFonts } from '../../dev/node/skia';
import { highlight, penStroke, printSheet, textBox } from '../support/marks';

const WORDS = [
  { text: 'PIN', box: { x: 0.1, y: 0.1, w: 0.1, h: 0.04 }, line: 0, lang: 'en' },
  { text: '4821', box: { x: 0.3, y: 0.1, w: 0.2, h: 0.04 }, line: 0, lang: 'en' },
];
const ACROSS_THE_NUMBER = [0.3, 0.12, 0.5, 0.12];

let drawing: Drawing;
beforeAll(async () => {
  drawing = { skia: await loadSkia(), skiaFonts: await loadSkiaFonts() };
});

function makePage(format: 'jpg' | 'png' = 'jpg'): PdfPage {
  return disposing((own) => {
    const sheet = own(printSheet(drawing, '', { width: 200, height: 200 }, 0.03));
    return {
      image: format === 'png' ? encodeOneBitPng(sheet) : encodeJpeg(sheet, 80),
      words: WORDS,
    };
  });
}

function flatten(annotations: Annotation[], masks: Box[] = [], page = makePage()): PdfPage {
  return flattenPage(drawing, page, { annotations, masks });
}

const textOf = (page: PdfPage) => page.words.map((word) => word.text).join(' ');

test('a word under pen leaves the text layer', () => {
  expect(textOf(flatten([penStroke(ACROSS_THE_NUMBER)]))).toBe('PIN');
});

test('a word with a single dot of pen on it leaves the text layer', () => {
  expect(textOf(flatten([penStroke([0.48, 0.12])]))).toBe('PIN');
});

test('an underlined word stays searchable', () => {
  const underline = penStroke([0.3, 0.145, 0.5, 0.14], { strokeWidth: 0.005 });

  expect(textOf(flatten([underline]))).toBe('PIN 4821');
});

test('a highlighted word stays searchable', () => {
  expect(textOf(flatten([highlight(ACROSS_THE_NUMBER)]))).toBe('PIN 4821');
});

test('a word leaves the text layer when a mask covers only its last digit', () => {
  expect(textOf(flatten([], [{ x: 0.47, y: 0.09, w: 0.1, h: 0.06 }]))).toBe('PIN');
});

test('text typed over pen is searchable', () => {
  const whiteOut = penStroke([0, 0.52, 1, 0.52], { color: '#FFFFFF' });

  expect(textOf(flatten([whiteOut, textBox('Оплачено')]))).toBe('PIN 4821 Оплачено');
});

test('typed text that is then crossed out is not searchable', () => {
  expect(textOf(flatten([textBox('Oops'), penStroke([0, 0.52, 1, 0.52])]))).toBe('PIN 4821');
});

test('Arabic starts at the right of its box', () => {
  const [, , first, second] = flatten([textBox('تم الدفع')]).words;

  expect(first.box.x + first.box.w).toBeCloseTo(0.9);
  expect(second.box.x).toBeLessThan(first.box.x);
});

test('a black and white page stays one bit a pixel under masks and black ink', () => {
  const flat = flatten([penStroke(ACROSS_THE_NUMBER)], [WORDS[0].box], makePage('png'));

  expect(flat.image.format).toBe('png');
});

test('a black and white page turns to colour for a highlight', () => {
  expect(flatten([highlight(ACROSS_THE_NUMBER)], [], makePage('png')).image.format).toBe('jpg');
});
