import type { Visibility } from '@/rules/visibility';

import { FIRST_THUMBNAIL } from './cards';
import type { Reader } from './Database';
import { inPlace } from './places';
import { select, sql, type Sql } from './sql';

/** A document that holds the term. The page is the first that does, if any. */
export interface MatchRow {
  id: string;
  title: string;
  createdAt: number;
  vaultId: string;
  vaultName: string;
  tagName: string | null;
  pageId: string | null;
  pageNumber: number | null;
  pageText: string | null;
  thumbnailPath: string | null;
}

const TRIGRAM_LENGTH = 3;

/** A condition on searchTexts. A term that is too short for the index is looked for page by page. */
function holdsTerm(term: string): Sql {
  if ([...term].length < TRIGRAM_LENGTH) return sql`instr(text, ${term})`;
  // Inside FTS5's double quotes, only a double quote has a meaning.
  const phrase = `"${term.replaceAll('"', '""')}"`;
  // Without the plus, SQLite would go through every hit again for each document.
  return sql`+searchTexts.id IN (SELECT rowid FROM searchIndex WHERE text MATCH ${phrase})`;
}

/** Visible documents with a folded term in their title, tags or text: by vault, newest first. */
export async function findMatches(
  reader: Reader,
  visibility: Visibility,
  term: string,
  limit: number,
): Promise<MatchRow[]> {
  const taggedIds = sql`
    SELECT documentId FROM documentTags
    WHERE tagId IN (SELECT id FROM tags WHERE instr(foldedName, ${term}))`;
  const matchingTexts = sql`
    SELECT 1 FROM searchTexts
    WHERE documentId = documents.id AND ${holdsTerm(term)}`;

  // CROSS JOIN makes SQLite walk the documents in the order of the results, and stop at the limit.
  const chosen = sql`
    SELECT documents.rowid FROM vaults CROSS JOIN documents ON vaultId = vaults.id
    WHERE ${inPlace('library', visibility)}
      AND (instr(foldedTitle, ${term}) OR documents.id IN (${taggedIds}) OR EXISTS (${matchingTexts}))
    ORDER BY sortOrder, vaults.id, createdAt DESC LIMIT ${limit}`;

  const firstTag = sql`
    SELECT name FROM documentTags JOIN tags ON tags.id = tagId
    WHERE documentId = documents.id AND instr(foldedName, ${term}) ORDER BY foldedName LIMIT 1`;
  const firstPageId = sql`
    SELECT pageId FROM pages JOIN searchTexts ON pageId = pages.id
    WHERE pages.documentId = documents.id AND instr(text, ${term}) ORDER BY position LIMIT 1`;

  return select(
    reader,
    sql`SELECT documents.id, title, createdAt, vaultId, vaults.name AS vaultName,
               (${firstTag}) AS tagName,
               page.id AS pageId, page.position + 1 AS pageNumber, page.ocrText AS pageText,
               coalesce(page.thumbnailPath, ${FIRST_THUMBNAIL}) AS thumbnailPath
        FROM documents
        CROSS JOIN vaults ON vaults.id = vaultId
        LEFT JOIN pages AS page ON page.id = (${firstPageId})
        WHERE documents.rowid IN (${chosen})
        ORDER BY sortOrder, vaults.id, createdAt DESC, documents.rowid DESC`,
  );
}
