import type { Page } from '@/model/page';
import { imageFormatOf } from '@/model/paths';
import { UserError } from '@/model/UserError';
import type { Files } from '@/services/Files';

import type { PdfPage } from './writePdf';

/** A page's processed image and words, as they are stored. */
export async function readStoredPdfPage(files: Files, page: Page): Promise<PdfPage> {
  const { processedImagePath: path, width, height } = page;
  if (path === null) throw new UserError('A page of this document is not ready yet.');
  const image = { format: imageFormatOf(path), bytes: await files.read(path), width, height };
  return { image, words: page.ocrBlocks };
}
