import type { OcrEngine } from '@/services/OcrEngine';

import { fetchBytes } from './files';
import { createTesseractOcr } from '../shared/tesseractOcr';

/** The addresses are links in dev/public. */
export const browserOcr: OcrEngine = createTesseractOcr({
  paths: { langPath: '/tessdata', workerPath: '/tesseract-worker.js', corePath: '/tesseract-core' },
  async load(uri) {
    const bytes = await fetchBytes(uri);
    return { bytes, image: new Blob([bytes]) };
  },
});
