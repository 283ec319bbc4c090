import isEqual from 'fast-deep-equal';

import { listAnnotatedPages, replaceAnnotations } from '@/db/annotations';
import type { Reader, Transaction } from '@/db/Database';
import { deleteDocument, getDocument, putDocument } from '@/db/documents';
import { replacePages } from '@/db/pages';
import { markPdfPublishedElsewhere, markPdfUnpublished } from '@/db/sync/publishedPdfs';
import type { AnnotatedPage } from '@/model/annotation';
import type { BundleContent, BundlePage } from '@/model/bundle';
import type { ScanDocument } from '@/model/document';
import type { Page } from '@/model/page';
import { fileNameOf } from '@/model/paths';

import { imagePath } from '../imagePath';
import { entriesOfDocument, mergeIntoLibrary, reviveVault } from '../library/libraryContent';

function toBundlePage({ annotations, ...page }: AnnotatedPage): BundlePage {
  const { documentId, originalImagePath, processedImagePath, thumbnailPath, ...fields } = page;
  return {
    ...fields,
    original: fileNameOf(originalImagePath),
    processed: processedImagePath && fileNameOf(processedImagePath),
    thumbnail: thumbnailPath && fileNameOf(thumbnailPath),
    annotations: annotations.map(({ pageId, ...annotation }) => annotation),
  };
}

function toPage(documentId: string, page: BundlePage): Page {
  const { original, processed, thumbnail, annotations, ...fields } = page;
  return {
    ...fields,
    documentId,
    originalImagePath: imagePath(documentId, original),
    processedImagePath: processed && imagePath(documentId, processed),
    thumbnailPath: thumbnail && imagePath(documentId, thumbnail),
  };
}

async function listBundlePages(reader: Reader, documentId: string): Promise<BundlePage[]> {
  const pages = await listAnnotatedPages(reader, documentId);
  return pages.map(toBundlePage);
}

export async function readDocumentContent(
  transaction: Transaction,
  documentId: string,
  now: number,
): Promise<BundleContent> {
  const stored = await getDocument(transaction, documentId);
  if (!stored) return { kind: 'purged' };

  const { id, pageIds, pdfPath, syncState, ...document } = stored;
  const entries = await entriesOfDocument(transaction, stored, now);
  return { kind: 'document', document, pages: await listBundlePages(transaction, id), entries };
}

export async function storeDocumentContent(
  transaction: Transaction,
  id: string,
  content: BundleContent,
  syncState: ScanDocument['syncState'],
  now: number,
): Promise<void> {
  if (content.kind !== 'document') return deleteDocument(transaction, id);
  const { document, pages, entries } = content;

  await mergeIntoLibrary(transaction, entries, now);
  await reviveVault(transaction, document.vaultId, entries);

  const stored = await getDocument(transaction, id);
  const looksTheSame = stored && isEqual(await listBundlePages(transaction, id), pages);
  const pdfPath = looksTheSame ? stored.pdfPath : null;

  await putDocument(transaction, { ...document, id, pdfPath, syncState });
  if (looksTheSame) return;

  if (stored) await markPdfUnpublished(transaction, id);
  else await markPdfPublishedElsewhere(transaction, id);

  await replacePages(
    transaction,
    id,
    pages.map((page) => toPage(id, page)),
  );
  for (const { id: pageId, annotations } of pages) {
    await replaceAnnotations(
      transaction,
      pageId,
      annotations.map((mark) => ({ ...mark, pageId })),
    );
  }
}
