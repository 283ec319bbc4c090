import { putDocument, type DocumentChanges } from '@/db/documents';
import { replacePages } from '@/db/pages';
import { disposing } from '@/imaging/disposing';
import { encodeJpeg, paintImage } from '@/imaging/images';
import type { ScanDocument } from '@/model/document';
import { FULL_FRAME } from '@/model/geometry';
import type { Page } from '@/model/page';
import { documentFilePath } from '@/model/paths';
import { PRESET_VAULT_IDS } from '@/model/vault';
import type { Services } from '@/services/Services';
import type { Core } from '@/store/Core';

import { layOutWords } from '../fakes/ocr';

const PAGE_SIZE = { width: 210, height: 297 };

async function storeBlankImage({ skia, files, newId }: Services, documentId: string) {
  const path = documentFilePath(documentId, newId(), 'jpg');
  const { bytes } = disposing((own) => {
    const blank = own(paintImage(skia, PAGE_SIZE, (canvas) => canvas.clear(skia.Color('white'))));
    return encodeJpeg(blank, 80);
  });
  await files.write(path, bytes);
  return path;
}

async function makePage(services: Services, documentId: string, text: string): Promise<Page> {
  return {
    id: services.newId(),
    documentId,
    originalImagePath: await storeBlankImage(services, documentId),
    processedImagePath: await storeBlankImage(services, documentId),
    thumbnailPath: await storeBlankImage(services, documentId),
    corners: FULL_FRAME,
    rotation: 0,
    filter: 'original',
    stage: 'done',
    ocrText: text,
    ocrBlocks: layOutWords(text).map(({ confidence, ...word }) => ({ ...word, lang: 'en' })),
    ...PAGE_SIZE,
  };
}

/** Stores a finished document without scanning it. `texts` holds the words of each page. */
export async function addDocument(
  { db, services }: Pick<Core, 'db' | 'services'>,
  { texts = ['A page of notes'], ...fields }: DocumentChanges & { texts?: string[] } = {},
): Promise<ScanDocument> {
  const id = services.newId();
  const pages = await Promise.all(texts.map((text) => makePage(services, id, text)));
  const record = {
    id,
    title: 'Untitled scan',
    vaultId: PRESET_VAULT_IDS.notes,
    filedBy: 'user' as const,
    tagIds: [],
    createdAt: services.clock.now(),
    updatedAt: services.clock.now(),
    pdfPath: null,
    ocrState: 'done' as const,
    syncState: 'local' as const,
    deletedAt: null,
    ...fields,
  };

  await db.write(async (transaction) => {
    await putDocument(transaction, record);
    await replacePages(transaction, id, pages);
  });
  return { ...record, pageIds: pages.map((page) => page.id) };
}
