import type { TrashEntry } from '@/rules/trash';
import type { Visibility } from '@/rules/visibility';

import { FIRST_THUMBNAIL, type Card } from './cards';
import type { Reader, Transaction } from './Database';
import { inPlace } from './places';
import { select, sql } from './sql';

export type TrashCard = TrashEntry &
  Pick<Card, 'id' | 'title' | 'vaultId' | 'createdAt' | 'thumbnailPath'>;

/** The latest deletion first. */
export function listTrash(reader: Reader, visibility: Visibility): Promise<TrashCard[]> {
  return select(
    reader,
    sql`SELECT id, title, vaultId, createdAt, deletedAt, countdownFrom,
               ${FIRST_THUMBNAIL} AS thumbnailPath
        FROM documents WHERE ${inPlace('trash', visibility)} ORDER BY deletedAt DESC`,
  );
}

export function setCountdown(
  transaction: Transaction,
  id: string,
  countdownFrom: number | null,
): Promise<void> {
  const statement = 'UPDATE documents SET countdownFrom = ? WHERE id = ?';
  return transaction.run(statement, [countdownFrom, id]);
}
