export const DOCUMENTS_FOLDER = 'documents';

export function documentFolder(documentId: string): string {
  return `${DOCUMENTS_FOLDER}/${documentId}`;
}

/**
 * A stored file is written once under a fresh id and never changed. So a half-written file is
 * never one that the database points at, and no image cache or cloud copy goes stale.
 */
export function documentFilePath(
  documentId: string,
  fileId: string,
  extension: 'jpg' | 'png' | 'pdf',
): string {
  return `${documentFolder(documentId)}/${fileId}.${extension}`;
}

export function fileNameOf(path: string): string {
  return path.slice(path.lastIndexOf('/') + 1);
}

/** Only black and white pages are PNGs. */
export function imageFormatOf(path: string): 'jpg' | 'png' {
  return path.endsWith('.png') ? 'png' : 'jpg';
}
