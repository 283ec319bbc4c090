import type { Page } from '@/model/page';

import type { Reader } from './Database';

export type PageState = Pick<Page, 'id' | 'stage'>;

/** In order, and without the words, which would make a progress list slow to follow. */
export function listPageStates(reader: Reader, documentId: string): Promise<PageState[]> {
  const query = 'SELECT id, stage FROM pages WHERE documentId = ? ORDER BY position';
  return reader.all<PageState>(query, [documentId]);
}

export async function listAnnotatedPageIds(reader: Reader, documentId: string): Promise<string[]> {
  const rows = await reader.all<{ id: string }>(
    `SELECT id FROM pages
     WHERE documentId = ? AND EXISTS (SELECT 1 FROM annotations WHERE pageId = pages.id)`,
    [documentId],
  );
  return rows.map((row) => row.id);
}
