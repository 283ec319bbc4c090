import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

import { createTesseractOcr, type TesseractOcr } from '../shared/tesseractOcr';

const LANGUAGE_FOLDER = join(
  __dirname,
  '../../modules/text-recognition/android/src/main/assets/tessdata',
);

export function createNodeOcr(): TesseractOcr {
  return createTesseractOcr({
    paths: { langPath: LANGUAGE_FOLDER },
    async load(uri) {
      const bytes = await readFile(fileURLToPath(uri));
      return { bytes, image: bytes };
    },
  });
}
