import type { Place, PlacedDocument, Visibility } from '@/rules/visibility';

import type { Reader } from './Database';
import { listOf, select, sql, type Sql } from './sql';

/** No query lists or counts what is locked. */
type OpenPlace = Exclude<Place, 'locked'>;

/** `placeOf` as a condition on the documents table. Every list, count and search includes it. */
export function inPlace(place: OpenPlace, { readableVaultIds, historyStart }: Visibility): Sql {
  const conditions = {
    library: sql`deletedAt IS NULL AND createdAt >= ${historyStart}`,
    pastHistory: sql`deletedAt IS NULL AND createdAt < ${historyStart}`,
    trash: sql`deletedAt IS NOT NULL`,
  };
  // The plus keeps SQLite on the index that gives a list its order, so that it can stop early.
  return sql`+vaultId IN ${listOf(readableVaultIds)} AND ${conditions[place]}`;
}

/** Those of the documents that exist, with no more than `placeOf` needs. */
export function listPlacedDocuments(reader: Reader, ids: string[]): Promise<PlacedDocument[]> {
  return select(
    reader,
    sql`SELECT id, vaultId, createdAt, deletedAt FROM documents WHERE id IN ${listOf(ids)}`,
  );
}

/** A null `vaultId` counts in every readable vault. */
export async function countDocuments(
  reader: Reader,
  visibility: Visibility,
  place: OpenPlace,
  vaultId: string | null = null,
): Promise<number> {
  const [{ count }] = await select<{ count: number }>(
    reader,
    sql`SELECT count(*) AS count FROM documents
        WHERE ${inPlace(place, visibility)} AND ${inVault(vaultId)}`,
  );
  return count;
}

export function inVault(vaultId: string | null): Sql {
  return vaultId === null ? sql`TRUE` : sql`vaultId = ${vaultId}`;
}

/** By the id of a vault or tag. One with no visible document is left out. */
export type Counts = Partial<Record<string, number>>;

async function selectCounts(reader: Reader, query: Sql): Promise<Counts> {
  const rows = await select<{ id: string; count: number }>(reader, query);
  return Object.fromEntries(rows.map(({ id, count }) => [id, count]));
}

export function countByVault(reader: Reader, visibility: Visibility): Promise<Counts> {
  return selectCounts(
    reader,
    sql`SELECT vaultId AS id, count(*) AS count FROM documents
        WHERE ${inPlace('library', visibility)} GROUP BY vaultId`,
  );
}

export function countByTag(reader: Reader, visibility: Visibility): Promise<Counts> {
  return selectCounts(
    reader,
    sql`SELECT tagId AS id, count(*) AS count
        FROM documentTags JOIN documents ON documents.id = documentId
        WHERE ${inPlace('library', visibility)} GROUP BY tagId`,
  );
}
