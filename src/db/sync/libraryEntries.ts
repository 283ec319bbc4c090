import type { LibraryEntry } from '@/model/bundle';

import type { Reader, Transaction } from '../Database';
import { putRow } from '../putRow';
import { listOf, select, sql } from '../sql';

export async function listLibraryEntries(reader: Reader): Promise<LibraryEntry[]> {
  const rows = await reader.all<{ entry: string }>('SELECT entry FROM libraryEntries ORDER BY id');
  return rows.map(({ entry }) => JSON.parse(entry));
}

export async function getLibraryEntries(reader: Reader, ids: string[]): Promise<LibraryEntry[]> {
  const query = sql`SELECT entry FROM libraryEntries WHERE id IN ${listOf(ids)}`;
  const rows = await select<{ entry: string }>(reader, query);
  return rows.map(({ entry }) => JSON.parse(entry));
}

export function putLibraryEntry(transaction: Transaction, entry: LibraryEntry): Promise<void> {
  return putRow(transaction, 'libraryEntries', { id: entry.id, entry: JSON.stringify(entry) });
}
