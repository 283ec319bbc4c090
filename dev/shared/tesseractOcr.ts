import type { Size } from '@/model/geometry';
import { LANGUAGES, type Language } from '@/model/language';
import { wordsOfLines, type RecognisedLine } from '@/services/ocr/recognisedLines';
import { TESSERACT_CODES, tesseractVariables } from '@/services/ocr/tesseract';
import type { OcrEngine } from '@/services/OcrEngine';
import { imageDimensionsFromData } from 'image-dimensions';
import {
  createWorker,
  OEM,
  type ImageLike,
  type Line,
  type Worker,
  type WorkerOptions,
} from 'tesseract.js';

export interface TesseractOcr extends OcrEngine {
  /** Ends the worker, which would otherwise keep Node running. */
  close(): Promise<void>;
}

interface Host {
  /** Where its parts lie. tesseract.js fetches any part that is not named from a CDN. */
  paths: Pick<WorkerOptions, 'langPath'> & Partial<Pick<WorkerOptions, 'workerPath' | 'corePath'>>;
  /** An image file's bytes, and the same in a form that tesseract.js takes on this host. */
  load(uri: string): Promise<{ bytes: Uint8Array; image: ImageLike }>;
}

function toLine(line: Line, { width, height }: Size): RecognisedLine {
  const words = line.words.map(({ text, confidence, bbox: { x0, y0, x1, y1 } }) => ({
    text,
    confidence: confidence / 100,
    box: { x: x0 / width, y: y0 / height, w: (x1 - x0) / width, h: (y1 - y0) / height },
  }));
  return { text: line.text, words };
}

/** Android's engine as WebAssembly, with the same language files and settings. */
export function createTesseractOcr({ paths, load }: Host): TesseractOcr {
  let running: { codes: string; worker: Worker } | undefined;

  async function close(): Promise<void> {
    await running?.worker.terminate();
    running = undefined;
  }

  async function workerFor(languages: Language[]): Promise<Worker> {
    const codes = languages.map((language) => TESSERACT_CODES[language]).join('+');
    if (running?.codes === codes) return running.worker;

    await close();
    const worker = await createWorker(codes, OEM.LSTM_ONLY, {
      ...paths,
      gzip: false,
      cacheMethod: 'none',
      // A failed job rejects its promise. Without a handler it is thrown a second time, uncaught.
      errorHandler: () => {},
    });
    await worker.setParameters({ ...tesseractVariables(languages), debug_file: '/dev/null' });
    running = { codes, worker };
    return worker;
  }

  return {
    close,
    languages: async () => LANGUAGES,

    async recognise(imageUri, languages) {
      const { bytes, image } = await load(imageUri);
      const size = imageDimensionsFromData(bytes);
      if (!size) throw new Error('The file is not an image.');

      const worker = await workerFor(languages);
      const { data } = await worker.recognize(image, {}, { text: false, blocks: true });
      const paragraphs = (data.blocks ?? []).flatMap((block) => block.paragraphs);
      const lines = paragraphs.flatMap((paragraph) => paragraph.lines);
      return wordsOfLines(lines.map((line) => toLine(line, size)));
    },
  };
}
