import type { Page } from '@/model/page';

import type { Reader, Transaction } from './Database';

/** Whether the page queue has turned this page before. A retaken page starts afresh. */
export async function wasTurned(reader: Reader, page: Page): Promise<boolean> {
  const query = 'SELECT 1 FROM turnedPhotos WHERE pageId = ? AND originalImagePath = ?';
  const rows = await reader.all(query, [page.id, page.originalImagePath]);
  return rows.length > 0;
}

export function noteTurned(transaction: Transaction, page: Page): Promise<void> {
  return transaction.run('REPLACE INTO turnedPhotos (pageId, originalImagePath) VALUES (?, ?)', [
    page.id,
    page.originalImagePath,
  ]);
}
