import type { AnnotatedPage } from '@/model/annotation';
import { imageFormatOf } from '@/model/paths';
import type { Services } from '@/services/Services';

import { SMALL_PAGE_BYTES } from './compressImage';
import { areAllBlack } from './flattenPage';

type Measuring = Pick<Services, 'files' | 'skia'>;

/** Bytes that a PDF spends beside its images. */
const OVERHEAD = { file: 2000, page: 600, word: 16 };
/** How much a one-bit page grows when a coloured mark makes it a JPEG. */
const JPEG_OVER_ONE_BIT = 10;

async function imageBytes({ files, skia }: Measuring, page: AnnotatedPage, smaller: boolean) {
  const path = page.processedImagePath;
  if (path === null) return 0;
  const stored = (await files.size(path)) ?? 0;
  const isOneBit = imageFormatOf(path) === 'png';
  if (isOneBit && areAllBlack(skia, page.annotations)) return stored;
  const asJpeg = isOneBit ? stored * JPEG_OVER_ONE_BIT : stored;
  return smaller ? Math.min(asJpeg, SMALL_PAGE_BYTES) : asJpeg;
}

/** Worked out from the stored pages, since the PDF itself is only built when it is shared. */
export async function estimateSize(
  services: Measuring,
  pages: AnnotatedPage[],
  smaller: boolean,
): Promise<number> {
  let total = OVERHEAD.file;
  for (const page of pages) {
    const text = OVERHEAD.page + OVERHEAD.word * page.ocrBlocks.length;
    total += text + (await imageBytes(services, page, smaller));
  }
  return total;
}
