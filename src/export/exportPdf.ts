import { yieldToScreen } from '@/async/yieldToScreen';
import type { Database } from '@/db/Database';
import { redoLostImages } from '@/library/redoLostImages';
import { UserError } from '@/model/UserError';
import { readStoredPdfPage } from '@/pdf/storedPdfPage';
import { writePdf, type PdfPage } from '@/pdf/writePdf';
import { applyMasking, type Masking } from '@/rules/masks/masking';
import { parsePageRange } from '@/rules/pageRange';
import { ProRequiredError, type Plan } from '@/rules/plans';
import type { Services } from '@/services/Services';

import { compressImage } from './compressImage';
import { storeExport } from './exportFiles';
import { flattenPage } from './flattenPage';
import { findExportObstacle } from './obstacles';
import { findRegions, maskedTitle, masksOn } from './planMasks';
import { readShareable, type SharedPage } from './shareable';

export interface Exporter {
  services: Pick<Services, 'skia' | 'skiaFonts' | 'files' | 'cache' | 'clock' | 'newId'>;
  db: Database;
  plan: Plan;
}

export interface ExportRequest {
  documentIds: string[];
  /** As it was typed. */
  pageRange: string;
  smaller: boolean;
  /** Null when auto-mask is off. */
  masking: Masking | null;
}

export interface ExportWatcher {
  /** From 0 to 1. */
  onProgress?(progress: number): void;
  signal?: AbortSignal;
}

function choosePages(all: SharedPage[], { pageRange, masking }: ExportRequest): SharedPage[] {
  const { pageNumbers, problem } = parsePageRange(pageRange, all.length);
  if (problem) throw new UserError(problem);
  const pages = pageNumbers.map((number) => all[number - 1]);
  const obstacle = findExportObstacle(pages, masking);
  if (obstacle) throw new UserError(obstacle.message);
  return pages;
}

/**
 * Builds a PDF and returns its address, or null if it was called off. It reads the pages and looks
 * for numbers itself, so nothing that a screen worked out earlier can be out of date.
 */
export async function exportPdf(
  { services, db, plan }: Exporter,
  request: ExportRequest,
  { onProgress, signal }: ExportWatcher = {},
): Promise<string | null> {
  const { documentIds, smaller, masking } = request;
  // Refused, rather than sent without the masks that were asked for.
  if (masking && !plan.autoMask) throw new ProRequiredError('autoMask');

  for (const id of documentIds) await redoLostImages({ db, services }, id);
  const shareable = await db.read((reader) => readShareable(reader, documentIds));
  const pages = choosePages(shareable.pages, request);
  const regions = masking ? applyMasking(masking, findRegions(services, shareable.pages)) : [];
  const title = masking ? maskedTitle(services, shareable, regions) : shareable.title;

  const finished: PdfPage[] = [];
  for (const page of pages) {
    if (signal?.aborted) return null;
    const stored = await readStoredPdfPage(services.files, page);
    const marks = { annotations: page.annotations, masks: masksOn(page, regions) };
    const { image, words } = flattenPage(services, stored, marks);
    finished.push({ image: smaller ? compressImage(services.skia, image) : image, words });
    // Writing the file counts as one step more.
    onProgress?.(finished.length / (pages.length + 1));
    await yieldToScreen();
  }

  const pdf = await writePdf(finished, { title, watermark: !plan.noWatermark });
  return signal?.aborted ? null : storeExport(services, title, pdf);
}
