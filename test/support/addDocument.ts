import { putDocument, type DocumentChanges } from '@/db/documents';
import { replacePages } from '@/db/pages';
import type { ScanDocument } from '@/model/document';
import type { Page } from '@/model/page';
import type { Services } from '@/services/Services';
import type { Core } from '@/store/Core';

import { paintJpeg } from './paint';
import { finishedDocument, finishedPage } from './records';
import { storedWords } from './words';

const PAGE_SIZE = { width: 210, height: 297 };

async function makePage(
  { skia, files }: Services,
  documentId: string,
  text: string,
): Promise<Page> {
  const page = finishedPage(documentId, {
    ...PAGE_SIZE,
    ocrText: text,
    ocrBlocks: storedWords(text),
  });
  const blank = paintJpeg(skia, PAGE_SIZE);
  for (const path of [page.originalImagePath, page.processedImagePath, page.thumbnailPath]) {
    await files.write(path, blank);
  }
  return page;
}

/** Stores a finished document without scanning it. `texts` holds the words of each page. */
export async function addDocument(
  { db, services }: Pick<Core, 'db' | 'services'>,
  { texts = ['A page of notes'], ...fields }: DocumentChanges & { texts?: string[] } = {},
): Promise<ScanDocument> {
  const id = services.newId();
  const pages = await Promise.all(texts.map((text) => makePage(services, id, text)));
  const now = services.clock.now();
  const record = finishedDocument({ id, createdAt: now, updatedAt: now, ...fields });
  await db.write(async (transaction) => {
    await putDocument(transaction, record);
    await replacePages(transaction, id, pages);
  });
  return { ...record, pageIds: pages.map((page) => page.id) };
}
