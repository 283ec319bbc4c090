import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';

import { disposing } from '@/imaging/disposing';
import { encodeJpeg, paintImage } from '@/imaging/images';
import type { SkiaApi } from '@/imaging/skia';
import type { Language } from '@/model/language';
import { turnJpeg } from '@/processing/reading/pageImage';
import { readText } from '@/processing/reading/readText';
import { turnWords } from '@/processing/reading/turns';
import { joinWords } from '@/rules/text/textLines';
import type { OcrEngine, RecognisedWord } from '@/services/OcrEngine';

import { createNodeFiles } from '../../dev/node/files';
import { createNodeOcr } from '../../dev/node/ocr';
import { loadSkia } from '../../dev/node/skia';
import { createFakeOcr } from '../fakes/ocr';
import { makeTemporaryFolder } from '../support/cleanUp';
import { fromTheRight, layOutWords } from '../support/words';

const FONT_FILE = join(__dirname, '../../assets/fonts/Inter-Regular.ttf');
const TEXT = [
  'Minutes of the garden club meeting',
  'Tulips arrive on Monday morning',
  'Please bring gloves and a spade',
  'The shed key is with the caretaker',
].join('\n');

let skia: SkiaApi;
let fontFile: Uint8Array;
beforeAll(async () => {
  skia = await loadSkia();
  fontFile = new Uint8Array(await readFile(FONT_FILE));
});

function printPage(text: string): Uint8Array {
  return disposing((own) => {
    const typeface = own(skia.Typeface.MakeFreeTypeFaceFromData(skia.Data.fromBytes(fontFile)));
    const [font, black] = [own(skia.Font(typeface, 28)), own(skia.Paint())];
    const page = paintImage(skia, { width: 600, height: 300 }, (canvas) => {
      canvas.clear(skia.Color('white'));
      text
        .split('\n')
        .forEach((line, row) => canvas.drawText(line, 60, 80 + 48 * row, black, font));
    });
    return encodeJpeg(own(page), 90).bytes;
  });
}

function read(ocr: OcrEngine, jpeg = printPage(TEXT), languages: Language[] = ['en']) {
  const cache = createNodeFiles(makeTemporaryFolder());
  return readText({ skia, ocr, cache, newId: randomUUID }, jpeg, languages);
}

/** An engine that gives these readings in turn, and then keeps to the last. */
function engineReading(...readings: RecognisedWord[][]) {
  const ocr = createFakeOcr();
  for (const words of readings) ocr.recognise.mockResolvedValueOnce(words);
  ocr.recognise.mockResolvedValue(readings.at(-1));
  return ocr;
}

function withConfidence(confidence: number, text: string): RecognisedWord[] {
  return layOutWords(text).map((word) => ({ ...word, confidence }));
}

describe('with Tesseract', () => {
  const tesseract = createNodeOcr();
  afterAll(() => tesseract.close());
  afterEach(() => jest.restoreAllMocks());

  test.each([
    { lying: 0, turn: 0, passes: 1 },
    { lying: 90, turn: 270, passes: 1 },
    { lying: 180, turn: 180, passes: 2 },
    { lying: 270, turn: 90, passes: 2 },
  ] as const)('a page lying at $lying° is read upright', async ({ lying, turn, passes }) => {
    const recognise = jest.spyOn(tesseract, 'recognise');

    const text = await read(tesseract, turnJpeg(skia, printPage(TEXT), lying));

    expect(joinWords(text.words)).toBe(TEXT);
    expect(text.turn).toBe(turn);
    expect(text.words[0].box).toMatchObject({
      x: expect.closeTo(0.1, 1),
      y: expect.closeTo(0.2, 1),
    });
    expect(recognise).toHaveBeenCalledTimes(passes);
  });

  test('a blank page takes one pass', async () => {
    const recognise = jest.spyOn(tesseract, 'recognise');

    expect(await read(tesseract, printPage(''))).toEqual({ turn: 0, words: [] });
    expect(recognise).toHaveBeenCalledTimes(1);
  });

  test('a sideways page is turned with Korean on, which hides sideways lines', async () => {
    const text = await read(tesseract, turnJpeg(skia, printPage(TEXT), 270), ['en', 'ko']);

    expect(text.turn).toBe(90);
  });
});

describe('with an engine that reads at any angle, as Vision does', () => {
  test.each([
    [90, 270],
    [180, 180],
    [270, 90],
  ] as const)('the direction of the lines shows a page lying at %d°', async (lying, turn) => {
    const ocr = engineReading(turnWords(layOutWords(TEXT), lying));

    expect((await read(ocr)).turn).toBe(turn);
    expect(ocr.recognise).toHaveBeenCalledTimes(1);
  });

  test('a page that it is unsure of is turned too', async () => {
    const words = withConfidence(0.5, TEXT);

    const text = await read(engineReading(turnWords(words, 90), turnWords(words, 180)));

    expect(text.turn).toBe(270);
  });

  test.each([
    ['text', 'عقد إيجار شقة رقم 2041 في القاهرة'],
    ['table of numbers', 'كشف حساب\n10 20 30 40\n50 60 70 80'],
  ])('an Arabic %s that runs from right to left is upright', async (_, text) => {
    const words = fromTheRight(layOutWords(text));

    expect((await read(engineReading(words))).turn).toBe(0);
  });

  test('a note up the margin does not turn the page', async () => {
    const note = turnWords(layOutWords('Printed on recycled paper in 2027'), 270);
    const words = [...layOutWords(TEXT), ...note.map((word) => ({ ...word, line: 9 }))];

    expect((await read(engineReading(words))).turn).toBe(0);
  });
});

test('a page that reads badly every way up stays as it lies', async () => {
  const scribble = withConfidence(0.3, 'wnnl ruell lmme nnnw vvrn');

  expect((await read(engineReading(scribble))).turn).toBe(0);
});

test('doubtful words are dropped, unless they could be a number to mask', async () => {
  const words = [...withConfidence(0.9, 'Cardholder'), ...withConfidence(0.02, '~~ 4111 P<UTO')];

  const text = await read(engineReading(words));

  expect(joinWords(text.words)).toBe('Cardholder 4111 P<UTO');
});

test.each([
  { chosen: ['hi', 'de'], used: ['de'] },
  { chosen: ['hi'], used: ['en'] },
])('an engine without Hindi reads $chosen as $used', async ({ chosen, used }) => {
  const ocr = createFakeOcr();
  ocr.languages.mockResolvedValue(['en', 'de']);

  await read(ocr, printPage(TEXT), chosen as Language[]);

  expect(ocr.recognise).toHaveBeenCalledWith(expect.any(String), used);
});
