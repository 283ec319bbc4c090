import { disposing } from '@/imaging/disposing';
import { encodeJpeg, paintImage, type EncodedImage } from '@/imaging/images';
import { encodeOneBitPng } from '@/imaging/oneBitPng';
import type { SkiaApi } from '@/imaging/skia';
import type { OcrBlock } from '@/model/page';
import { writePdf } from '@/pdf/writePdf';

import { loadSkia } from '../../dev/node/skia';
import { readPdf } from '../support/pdf/readPdf';
import { fromTheRight, storedWords } from '../support/words';

const PRO = { title: 'Lease', watermark: false };
const FREE = { title: 'Lease', watermark: true };

let skia: SkiaApi;
beforeAll(async () => {
  skia = await loadSkia();
});

/** A white A4 page whose top left quarter is black. */
function makeImage(format: 'jpg' | 'png' = 'jpg'): EncodedImage {
  return disposing((own) => {
    const image = own(
      paintImage(skia, { width: 210, height: 297 }, (canvas) => {
        canvas.clear(skia.Color('white'));
        canvas.drawRect(skia.XYWHRect(0, 0, 105, 148), own(skia.Paint()));
      }),
    );
    return format === 'jpg' ? encodeJpeg(image, 90) : encodeOneBitPng(image);
  });
}

async function readBack(words: OcrBlock[], options = PRO) {
  return readPdf(await writePdf([{ image: makeImage(), words }], options)).pages[0];
}

describe('the text layer', () => {
  test.each([
    ['Latin', 'Größe der Straße\nà côté del niño'],
    ['Cyrillic', 'Договор аренды квартиры\nномер 42'],
    ['Devanagari', 'किराया समझौता पत्र\nनई दिल्ली'],
    ['Korean', '임대차 계약서\n서울 특별시'],
    ['characters beyond 16 bits', '𠮷野家'],
    ['PDF syntax', ') Tj ET \\ <00> (endstream'],
  ])('gives back %s as it was read', async (_, text) => {
    expect((await readBack(storedWords(text))).text).toBe(text);
  });

  test('gives back Arabic in reading order', async () => {
    const text = 'عقد إيجار شقة\nرقم 2041 في القاهرة';

    expect((await readBack(fromTheRight(storedWords(text)))).text).toBe(text);
  });

  test('puts no spaces between Chinese or Japanese words', async () => {
    const words = ['賃貸', '契約', 'です'].map((text, index) => {
      return {
        text,
        lang: 'ja',
        line: 0,
        box: { x: 0.1 + index * 0.07, y: 0.1, w: 0.06, h: 0.02 },
      };
    });

    expect((await readBack(words)).text).toBe('賃貸契約です');
  });

  test('holds hundreds of different characters', async () => {
    const text = Array.from({ length: 300 }, (_, index) => String.fromCharCode(0x4e00 + index));
    const box = { x: 0.1, y: 0.1, w: 0.8, h: 0.02 };

    const page = await readBack([{ text: text.join(''), lang: 'zh', line: 0, box }]);

    expect(page.text).toBe(text.join(''));
  });

  test('puts a word at its box', async () => {
    const box = { x: 0.3, y: 0.6, w: 0.25, h: 0.03 };

    const { runs } = await readBack([{ text: 'Total', lang: 'en', line: 0, box }]);

    expect(runs[0].box).toEqual({
      x: expect.closeTo(box.x),
      y: expect.closeTo(box.y),
      w: expect.closeTo(box.w),
      h: expect.closeTo(box.h),
    });
  });

  test('keeps short and tall words of one line in one run', async () => {
    const { runs } = await readBack([
      { text: 'Play', lang: 'en', line: 0, box: { x: 0.1, y: 0.1, w: 0.06, h: 0.02 } },
      { text: 'on', lang: 'en', line: 0, box: { x: 0.17, y: 0.106, w: 0.03, h: 0.009 } },
    ]);

    expect(runs.map((run) => run.text)).toEqual(['Play on']);
  });

  test('keeps each page’s words on that page, and none on an unread one', async () => {
    const pages = ['first', '', 'third'].map((text) => ({
      image: makeImage(),
      words: storedWords(text),
    }));

    const pdf = readPdf(await writePdf(pages, PRO));

    expect(pdf.pages.map((page) => page.text)).toEqual(['first', '', 'third']);
  });
});

describe('the image', () => {
  test.each(['jpg', 'png'] as const)('shows the pixels of a %s page', async (format) => {
    const bytes = await writePdf([{ image: makeImage(format), words: [] }], PRO);

    const [image] = readPdf(bytes, { images: true }).pages[0].images;

    expect(image.colourAt({ x: 0.25, y: 0.25 })).toEqual([0, 0, 0]);
    expect(image.colourAt({ x: 0.75, y: 0.25 })).toEqual([255, 255, 255]);
    expect(image.colourAt({ x: 0.25, y: 0.75 })).toEqual([255, 255, 255]);
  });

  test('is the stored JPEG, byte for byte', async () => {
    const image = makeImage('jpg');

    const bytes = await writePdf([{ image, words: [] }], PRO);

    expect(Buffer.from(bytes).includes(Buffer.from(image.bytes))).toBe(true);
  });
});

describe('the watermark', () => {
  const lastLine = { text: 'end', lang: 'en', line: 0, box: { x: 0.4, y: 0.98, w: 0.2, h: 0.02 } };

  test('lies below the lowest point of the scan', async () => {
    const [word, mark] = (await readBack([lastLine], FREE)).runs;

    expect(mark.text).toBe('Scanned with Flatleaf');
    expect(mark.box.y).toBeGreaterThan(word.box.y + word.box.h);
  });

  test('leaves the paper size as it is', async () => {
    expect(await readBack([], FREE)).toMatchObject({ width: 595.28, height: 841.89 });
  });
});

test('the only metadata are the title and the producer', async () => {
  const title = 'Miete (März) \\ 家賃';

  const pdf = await writePdf([{ image: makeImage(), words: [] }], { title, watermark: false });

  const texts = Object.entries(readPdf(pdf).info).filter(([, value]) => value);
  expect(Object.fromEntries(texts)).toEqual({
    PDFFormatVersion: '1.7',
    Title: title,
    Producer: 'Flatleaf',
  });
});
