import { randomUUID } from 'node:crypto';

import type { DocumentRecord } from '@/db/documents';
import { FULL_FRAME } from '@/model/geometry';
import type { Page } from '@/model/page';
import { documentFilePath } from '@/model/paths';
import { PRESET_VAULT_IDS } from '@/model/vault';

export const A4_AT_200_DPI = { width: 1654, height: 2339 };

export function finishedDocument(fields: Partial<DocumentRecord> = {}): DocumentRecord {
  return {
    id: randomUUID(),
    title: 'Untitled scan',
    vaultId: PRESET_VAULT_IDS.notes,
    filedBy: 'user',
    tagIds: [],
    createdAt: 0,
    updatedAt: 0,
    pdfPath: null,
    ocrState: 'done',
    syncState: 'local',
    deletedAt: null,
    ...fields,
  };
}

/** Only the record: its three images are the caller's to write. */
export function finishedPage(documentId: string, fields: Partial<Page> = {}): Page {
  return {
    id: randomUUID(),
    documentId,
    originalImagePath: documentFilePath(documentId, randomUUID(), 'jpg'),
    processedImagePath: documentFilePath(documentId, randomUUID(), 'jpg'),
    thumbnailPath: documentFilePath(documentId, randomUUID(), 'jpg'),
    corners: FULL_FRAME,
    rotation: 0,
    filter: 'original',
    stage: 'done',
    ocrText: '',
    ocrBlocks: [],
    ...A4_AT_200_DPI,
    ...fields,
  };
}

/** For a page that makes do with one file. */
export function allImagesAt(path: string): Partial<Page> {
  return { originalImagePath: path, processedImagePath: path, thumbnailPath: path };
}
