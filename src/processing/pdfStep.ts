import { onGpu } from '@/async/onGpu';
import { yieldToScreen } from '@/async/yieldToScreen';
import { listAnnotations } from '@/db/annotations';
import { getDocument, updateDocument } from '@/db/documents';
import { listPages } from '@/db/pages';
import { ocrStateOf } from '@/db/processing/pageStages';
import { flattenPage } from '@/export/flattenPage';
import { redoLostImages } from '@/library/redoLostImages';
import type { Page } from '@/model/page';
import { documentFilePath, documentFolder } from '@/model/paths';
import { readStoredPdfPage } from '@/pdf/storedPdfPage';
import { writePdf, type PdfPage } from '@/pdf/writePdf';

import type { QueueContext } from './QueueContext';
import { storeFiles } from './storeFiles';

/** A page that could not be rendered has no image, and is left out. */
async function flattenPages({ db, services }: QueueContext, pages: Page[]): Promise<PdfPage[]> {
  const flattened: PdfPage[] = [];
  for (const page of pages.filter(({ processedImagePath }) => processedImagePath !== null)) {
    const annotations = await listAnnotations(db, page.id);
    const stored = await readStoredPdfPage(services.files, page);
    flattened.push(flattenPage(services, stored, { annotations, masks: [] }));
    if (annotations.length > 0) await yieldToScreen();
  }
  return flattened;
}

/** Writes the document's own PDF: every page with its annotations, and no watermark. */
export async function pdfStep(context: QueueContext, documentId: string): Promise<void> {
  const { db } = context;
  const { files, lifecycle, newId } = context.services;
  const document = await getDocument(db, documentId);
  if (!document || (await redoLostImages(context, documentId))) return;

  const pages = await listPages(db, documentId);
  const options = { title: document.title, watermark: false };
  const flattened = await onGpu(lifecycle, () => flattenPages(context, pages));
  const bytes = await writePdf(flattened, options);
  const pdfPath = documentFilePath(documentId, newId(), 'pdf');
  const stored = await files.list(documentFolder(documentId));
  const replaced = stored.filter((path) => path.endsWith('.pdf'));

  await storeFiles(files, { added: [{ path: pdfPath, bytes }], replaced }, () =>
    db.write(async (transaction) => {
      const current = await getDocument(transaction, documentId);
      if (current?.updatedAt !== document.updatedAt) return false;
      const ocrState = await ocrStateOf(transaction, documentId);
      await updateDocument(transaction, documentId, { pdfPath, ocrState });
      return true;
    }),
  );
}
