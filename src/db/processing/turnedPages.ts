import type { Reader, Transaction } from '../Database';

/** By the page queue, or by the user in Edit pages. A retake is a new page, and starts afresh. */
export async function wasTurned(reader: Reader, pageId: string): Promise<boolean> {
  const rows = await reader.all('SELECT 1 FROM turnedPages WHERE pageId = ?', [pageId]);
  return rows.length > 0;
}

export function noteTurned(transaction: Transaction, pageId: string): Promise<void> {
  return transaction.run('REPLACE INTO turnedPages SELECT id FROM pages WHERE id = ?', [pageId]);
}
