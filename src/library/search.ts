import type { Reader } from '@/db/Database';
import { findMatches, type MatchRow } from '@/db/search';
import { foldQuery } from '@/rules/text/foldText';
import { snippetOf, type Snippet } from '@/rules/text/snippet';
import type { Visibility } from '@/rules/visibility';

/** At least one of its three snippets is there. */
export interface SearchResult extends Omit<MatchRow, 'tagName' | 'pageText'> {
  inTitle: Snippet | null;
  inTag: Snippet | null;
  inText: Snippet | null;
}

/** The first results for what the user typed: by vault, and newest first within each. */
export async function searchLibrary(
  reader: Reader,
  visibility: Visibility,
  query: string,
  limit: number,
): Promise<SearchResult[]> {
  const term = foldQuery(query);
  if (term === '') return [];

  const matches = await findMatches(reader, visibility, term, limit);
  return matches.map(({ tagName, pageText, ...match }) => ({
    ...match,
    inTitle: snippetOf(match.title, term),
    inTag: snippetOf(tagName ?? '', term),
    inText: snippetOf(pageText ?? '', term),
  }));
}
