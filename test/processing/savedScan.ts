import { editDocument, getDocument, type DocumentChanges } from '@/db/documents';
import { listPages, replacePages, updatePage } from '@/db/pages';
import type { Page } from '@/model/page';
import { addDocument } from '../support/addDocument';
import { annotate, penStroke } from '../support/marks';
import { readPdf } from '../support/pdf/readPdf';
import type { TestApp } from '../support/testApp';

/** Small enough to render in no time. */
const PHOTO_LONG_SIDE = 48;

const UNRENDERED: Partial<Page> = {
  stage: 'toRender',
  processedImagePath: null,
  thumbnailPath: null,
  ocrText: '',
  ocrBlocks: [],
  width: 0,
  height: 0,
};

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

/** Checks that the document's rows and the files on disk match, and that the cache is empty. */
export async function expectNoStrayFiles(app: TestApp, documentId: string): Promise<void> {
  const { pdfPath } = await getDocument(app.db, documentId);
  const pagePaths = (await listPages(app.db, documentId)).flatMap((page) => [
    page.originalImagePath,
    page.processedImagePath,
    page.thumbnailPath,
  ]);
  const wanted = [pdfPath, ...pagePaths].filter((path) => path !== null);

  expect((await app.services.files.list('')).sort()).toEqual(wanted.sort());
  expect(await app.services.cache.list('')).toEqual([]);
}
