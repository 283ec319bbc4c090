import type { Tag } from '@/model/tag';
import type { PlacedDocument, Visibility } from '@/rules/visibility';

import type { Reader } from './Database';
import { countDocuments, inPlace, inVault } from './places';
import { select, sql, type Sql } from './sql';

/** What a list shows of a document. */
export interface Card extends PlacedDocument {
  title: string;
  vaultName: string;
  pageCount: number;
  thumbnailPath: string | null;
  tags: Tag[];
}

/** What a list reads at first: more than the largest screen shows. */
export const ROWS_PER_LOAD = 30;

export const SORT_ORDERS = ['newest', 'oldest', 'nameAscending', 'nameDescending'] as const;
export type SortOrder = (typeof SORT_ORDERS)[number];

const ORDERINGS: Record<SortOrder, Sql> = {
  newest: sql`createdAt DESC, rowid DESC`,
  oldest: sql`createdAt, rowid`,
  nameAscending: sql`foldedTitle, rowid`,
  nameDescending: sql`foldedTitle DESC, rowid DESC`,
};

/** A column for any query on the documents table. */
export const FIRST_THUMBNAIL = sql`
  (SELECT thumbnailPath FROM pages WHERE documentId = documents.id ORDER BY position LIMIT 1)`;

async function selectCards(reader: Reader, clauses: Sql): Promise<Card[]> {
  const rows = await select<Omit<Card, 'tags'> & { tags: string }>(
    reader,
    sql`SELECT id, title, vaultId, createdAt, deletedAt,
               ${FIRST_THUMBNAIL} AS thumbnailPath,
               (SELECT name FROM vaults WHERE vaults.id = vaultId) AS vaultName,
               (SELECT count(*) FROM pages WHERE documentId = documents.id) AS pageCount,
               (SELECT json_group_array(
                         json_object('id', tags.id, 'name', name, 'color', color)
                         ORDER BY foldedName)
                FROM documentTags JOIN tags ON tags.id = tagId
                WHERE documentId = documents.id) AS tags
        FROM documents ${clauses}`,
  );
  return rows.map((row) => ({ ...row, tags: JSON.parse(row.tags) }));
}

export interface CardRequest {
  /** Null is every readable vault. */
  vaultId: string | null;
  order: SortOrder;
  limit: number;
}

export function listCards(
  reader: Reader,
  visibility: Visibility,
  { vaultId, order, limit }: CardRequest,
): Promise<Card[]> {
  // Choosing the rows first spares the others their subqueries.
  const chosen = sql`
    SELECT rowid FROM documents WHERE ${inPlace('library', visibility)} AND ${inVault(vaultId)}
    ORDER BY ${ORDERINGS[order]} LIMIT ${limit}`;
  return selectCards(reader, sql`WHERE rowid IN (${chosen}) ORDER BY ${ORDERINGS[order]}`);
}

/** What the Library shows: cards, and how many more documents are past the plan's history. */
export async function readShelf(reader: Reader, visibility: Visibility, request: CardRequest) {
  return {
    cards: await listCards(reader, visibility, request),
    olderCount: await countDocuments(reader, visibility, 'pastHistory', request.vaultId),
    request,
  };
}
export type Shelf = Awaited<ReturnType<typeof readShelf>>;

/** Wherever the document is: for a screen behind DocumentGate. */
export async function getCard(reader: Reader, id: string): Promise<Card | null> {
  const [card] = await selectCards(reader, sql`WHERE id = ${id}`);
  return card ?? null;
}
