import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { createEdgeDetector } from '@/imaging/EdgeDetector';
import { writePdf, type PdfPage } from '@/pdf/writePdf';
import { countOf } from '@/rules/plural';

import { parseScanOptions, type ScanOptions } from './scanOptions';
import { maskPage, scanPhoto, type ScanServices } from './scanPhoto';
import { listEarlierResults, RESULTS } from './scanResults';
import { loadEdgeModel } from '../node/edgeModel';
import { createNodeFiles } from '../node/files';
import { createNodeOcr } from '../node/ocr';
import { createNodePhotos } from '../node/photos';
import { loadSkia } from '../node/skia';

async function scan(services: ScanServices, options: ScanOptions): Promise<void> {
  for (const file of listEarlierResults(options.out)) await rm(file, { force: true });
  const out = createNodeFiles(options.out);
  const outlines: (number[][] | null)[] = [];
  const pdfPages: PdfPage[] = [];

  for (const [index, file] of options.photoFiles.entries()) {
    const { corners, page } = await scanPhoto(services, file, options);
    outlines.push(corners?.map(({ x, y }) => [x, y]) ?? null);
    if (!page) continue;
    await out.write(`${RESULTS.pages}/${index + 1}.${page.image.format}`, page.image.bytes);
    if (options.stopAfter === 'pdf') pdfPages.push(options.mask ? maskPage(services, page) : page);
  }

  await out.write(RESULTS.corners, Buffer.from(JSON.stringify(outlines)));
  if (options.stopAfter === 'pdf') {
    await out.write(RESULTS.pdf, await writePdf(pdfPages, { title: 'Scan', watermark: false }));
  }
  console.log(`Scanned ${countOf(outlines.length, 'photo')} into ${options.out}`);
}

async function main(): Promise<void> {
  const options = parseScanOptions(process.argv.slice(2));
  const skia = await loadSkia();
  const edgeDetector = createEdgeDetector(skia, await loadEdgeModel());
  const cache = createNodeFiles(await mkdtemp(join(tmpdir(), 'flatleaf-')));
  const photos = createNodePhotos(skia, cache);
  const ocr = createNodeOcr();
  try {
    await scan({ skia, edgeDetector, cache, photos, ocr, newId: randomUUID }, options);
  } finally {
    await ocr.close();
    await cache.remove('');
  }
}

main().catch((error: unknown) => {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
});
