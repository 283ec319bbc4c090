import type { Page } from '@/model/page';

import type { Reader, Transaction } from './Database';
import { putRow } from './putRow';
import { indexPage } from './searchIndex';
import { execute, listOf, sql } from './sql';

type PageRow = Omit<Page, 'corners' | 'ocrBlocks'> & { corners: string; ocrBlocks: string };

const SELECT_PAGES = `
  SELECT id, documentId, originalImagePath, processedImagePath, thumbnailPath, corners, rotation,
         filter, stage, width, height, ocrText, ocrBlocks
  FROM pages`;

function fromRow(row: PageRow): Page {
  return { ...row, corners: JSON.parse(row.corners), ocrBlocks: JSON.parse(row.ocrBlocks) };
}

async function putPage(transaction: Transaction, page: Page, position: number): Promise<void> {
  await putRow(transaction, 'pages', {
    ...page,
    position,
    corners: JSON.stringify(page.corners),
    ocrBlocks: JSON.stringify(page.ocrBlocks),
  });
  await indexPage(transaction, page);
}

export async function listPages(reader: Reader, documentId: string): Promise<Page[]> {
  const query = `${SELECT_PAGES} WHERE documentId = ? ORDER BY position`;
  const rows = await reader.all<PageRow>(query, [documentId]);
  return rows.map(fromRow);
}

/** What it takes to show a page. The word boxes, which are most of a row, stay behind. */
export type ShownPage = Pick<
  Page,
  'id' | 'processedImagePath' | 'thumbnailPath' | 'stage' | 'width' | 'height' | 'ocrText'
>;

export function listShownPages(reader: Reader, documentId: string): Promise<ShownPage[]> {
  return reader.all<ShownPage>(
    `SELECT id, processedImagePath, thumbnailPath, stage, width, height, ocrText
     FROM pages WHERE documentId = ? ORDER BY position`,
    [documentId],
  );
}

export type PageState = Pick<Page, 'id' | 'stage'>;

/** In order, and without the words, which would make a progress list slow to follow. */
export function listPageStates(reader: Reader, documentId: string): Promise<PageState[]> {
  const query = 'SELECT id, stage FROM pages WHERE documentId = ? ORDER BY position';
  return reader.all<PageState>(query, [documentId]);
}

export async function getPage(reader: Reader, id: string): Promise<Page | null> {
  const [row] = await reader.all<PageRow>(`${SELECT_PAGES} WHERE id = ?`, [id]);
  return row ? fromRow(row) : null;
}

/** Stores a page in the place it has. One that was deleted meanwhile stays deleted. */
export async function updatePage(transaction: Transaction, page: Page): Promise<void> {
  const query = 'SELECT position FROM pages WHERE id = ?';
  const [stored] = await transaction.all<{ position: number }>(query, [page.id]);
  if (stored) await putPage(transaction, page, stored.position);
}

/** Makes these the document's pages, in this order. Those that stay keep their annotations. */
export async function replacePages(
  transaction: Transaction,
  documentId: string,
  pages: Page[],
): Promise<void> {
  const keptIds = listOf(pages.map((page) => page.id));
  await execute(
    transaction,
    sql`DELETE FROM pages WHERE documentId = ${documentId} AND id NOT IN ${keptIds}`,
  );
  for (const [position, page] of pages.entries()) await putPage(transaction, page, position);
}
