import type { Page } from '@/model/page';
import { foldText } from '@/rules/text/foldText';

import type { Transaction } from './Database';

/** Brings the index up to date with a page. It is left alone if the text has not changed. */
export async function indexPage(transaction: Transaction, page: Page): Promise<void> {
  const row = [page.id, page.documentId, foldText(page.ocrText)];
  await transaction.run(
    'DELETE FROM searchTexts WHERE pageId = ? AND (documentId, text) <> (?, ?)',
    row,
  );
  if (page.ocrText === '') return;
  await transaction.run(
    'INSERT INTO searchTexts (pageId, documentId, text) VALUES (?, ?, ?) ON CONFLICT DO NOTHING',
    row,
  );
}
