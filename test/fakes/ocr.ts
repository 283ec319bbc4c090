/// <reference types="jest" />
import { LANGUAGES } from '@/model/language';
import type { OcrEngine, RecognisedWord } from '@/services/OcrEngine';

const MARGIN = 0.08;
const LETTER_WIDTH = 0.016;
const LINE_HEIGHT = 0.02;

/** Sets text from the top left of a page, as a typewriter would. */
export function layOutWords(text: string): RecognisedWord[] {
  return text.split('\n').flatMap((row, line) =>
    [...row.matchAll(/\S+/g)].map((match) => ({
      text: match[0],
      line,
      confidence: 0.95,
      box: {
        x: MARGIN + match.index * LETTER_WIDTH,
        y: MARGIN + line * 2 * LINE_HEIGHT,
        w: match[0].length * LETTER_WIDTH,
        h: LINE_HEIGHT,
      },
    })),
  );
}

/** Reads `text` on every page, or fails. */
export interface FakeOcr extends jest.Mocked<OcrEngine> {
  text: string;
  failing: boolean;
}

export function createFakeOcr(): FakeOcr {
  const ocr: FakeOcr = {
    text: 'Minutes of the garden club meeting\nTulips arrive on Monday morning',
    failing: false,
    languages: jest.fn(async () => LANGUAGES),
    recognise: jest.fn(async (_imageUri, _languages) => {
      if (ocr.failing) throw new Error('Text recognition failed.');
      return layOutWords(ocr.text);
    }),
  };
  return ocr;
}
