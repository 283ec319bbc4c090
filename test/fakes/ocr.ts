import { LANGUAGES } from '@/model/language';
import type { OcrEngine } from '@/services/OcrEngine';

import { layOutWords } from '../support/words';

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
