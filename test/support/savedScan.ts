import { editDocument, getDocument, type DocumentChanges } from '@/db/documents';
import { listPages, replacePages, updatePage } from '@/db/pages';
import { UNRENDERED, type Page } from '@/model/page';

import { addDocument } from './addDocument';
import { fileFaults, NO_FILE_FAULTS } from './fileFaults';
import { annotate, penStroke } from './marks';
import { readPdf } from './pdf/readPdf';
import type { TestApp } from './testApp';

/** Small enough to render in no time. */
const PHOTO_LONG_SIDE = 48;

/** Stores a document as Save leaves it. The queue is held until `process` is called. */
export async function saveScan(app: TestApp, pageCount = 1, fields: DocumentChanges = {}) {
  const { files, photos } = app.services;
  const release = app.processingStore.getState().hold();
  const texts = new Array(pageCount).fill('');
  const { id } = await addDocument(app, { texts, ocrState: 'pending', ...fields });

  const finished = await listPages(app.db, id);
  for (const page of finished) {
    const tiny = await photos.toUprightJpeg(files.uri(page.originalImagePath), PHOTO_LONG_SIDE);
    await files.moveIn(tiny.uri, page.originalImagePath);
    await files.remove(page.processedImagePath);
    await files.remove(page.thumbnailPath);
  }
  const pages = finished.map((page) => ({ ...page, ...UNRENDERED }));
  await app.db.write((transaction) => replacePages(transaction, id, pages));

  function process(): Promise<void> {
    release();
    return app.processingStore.getState().whenIdle();
  }
  return { id, pages, process };
}

export async function processedScan(app: TestApp, pageCount = 1, fields: DocumentChanges = {}) {
  const scan = await saveScan(app, pageCount, fields);
  await scan.process();
  return { id: scan.id, pages: await listPages(app.db, scan.id) };
}

/** What Edit pages does to a page. */
export function editPage(app: TestApp, page: Page, changes: Partial<Page>): Promise<void> {
  return app.db.write(async (transaction) => {
    await updatePage(transaction, { ...page, ...changes, stage: 'toRender' });
    await editDocument(transaction, page.documentId, app.services.clock.now(), { pdfPath: null });
  });
}

/** Draws a thick black line across the middle of a page. */
export function drawOn(app: TestApp, page: Page): Promise<void> {
  const line = penStroke([0.1, 0.5, 0.9, 0.5], { strokeWidth: 0.1 });
  return annotate(app, { id: page.documentId, pageIds: [page.id] }, [line]);
}

/** Does something just after the queue has written its next file of this kind. */
export function afterNextWrite(app: TestApp, extension: string, action: () => unknown): void {
  const { files } = app.services;
  const { write } = files;
  files.write = async (path, bytes) => {
    await write(path, bytes);
    if (!path.endsWith(extension)) return;
    files.write = write;
    await action();
  };
}

export async function stagesOf(app: TestApp, documentId: string) {
  return (await listPages(app.db, documentId)).map((page) => page.stage);
}

export async function storedPdf(app: TestApp, documentId: string) {
  const { pdfPath } = await getDocument(app.db, documentId);
  return readPdf(await app.services.files.read(pdfPath), { images: true });
}

/** Checks that the rows and the files on disk match, and that the cache is empty. */
export async function expectNoStrayFiles(app: TestApp): Promise<void> {
  expect(await fileFaults(app)).toEqual(NO_FILE_FAULTS);
  expect(await app.services.cache.list('')).toEqual([]);
}
