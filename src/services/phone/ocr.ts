import { Platform } from 'react-native';

import { LANGUAGES } from '@/model/language';

import {
  requireTesseract,
  requireVision,
  type TesseractModule,
  type VisionModule,
} from '../../../modules/text-recognition';
import { wordsOfLines } from '../ocr/recognisedLines';
import { TESSERACT_CODES, tesseractVariables } from '../ocr/tesseract';
import { visionLanguages, visionTags } from '../ocr/vision';
import type { OcrEngine } from '../OcrEngine';

function createVisionOcr(vision: VisionModule): OcrEngine {
  return {
    languages: async () => visionLanguages(await vision.supportedLanguages()),

    async recognise(imageUri, languages) {
      const tags = visionTags(languages, await vision.supportedLanguages());
      return wordsOfLines(await vision.recognise(imageUri, tags));
    },
  };
}

function createTesseractOcr(tesseract: TesseractModule): OcrEngine {
  return {
    languages: async () => LANGUAGES,

    async recognise(imageUri, languages) {
      const codes = languages.map((language) => TESSERACT_CODES[language]);
      return wordsOfLines(
        await tesseract.recognise(imageUri, codes, tesseractVariables(languages)),
      );
    },
  };
}

export const phoneOcr: OcrEngine =
  Platform.OS === 'ios' ? createVisionOcr(requireVision()) : createTesseractOcr(requireTesseract());
