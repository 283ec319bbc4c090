import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef } from 'react';

import { EmptyState, LIST_PROPS, ListRow, Loaded, SectionTitle } from '@/components/ui';
import { useGrowingLimit } from '@/hooks/useGrowingLimit';
import { usePlan } from '@/hooks/usePlan';
import { useHasLockedVault, useVisibleQuery } from '@/hooks/useVisibility';
import { searchLibrary, type SearchResult } from '@/library/search';

import { ResultCard } from './ResultCard';

/** Names what was left out of the search, without a hint of whether it holds a match. */
function NoMatches() {
  const hasLockedVault = useHasLockedVault();
  const { historyDays } = usePlan();
  const sentences = [
    'Check the spelling, or try part of a word.',
    hasLockedVault && 'Locked vaults are not searched.',
    Number.isFinite(historyDays) && `The free plan searches the last ${historyDays} days.`,
  ];

  return (
    <EmptyState
      icon="search-outline"
      title="No matches"
      message={sentences.filter(Boolean).join(' ')}
    />
  );
}

export function SearchResults({ query }: { query: string }) {
  const { limit, loadMoreAfter } = useGrowingLimit(query);
  const search = useVisibleQuery(['search', query, limit], (reader, visibility) =>
    searchLibrary(reader, visibility, query, limit),
  );

  const list = useRef<FlashListRef<SearchResult>>(null);
  useEffect(() => list.current?.scrollToTop(), [query]);

  function renderResults(results: SearchResult[]) {
    if (results.length === 0) return <NoMatches />;
    return (
      <FlashList
        ref={list}
        {...LIST_PROPS}
        data={results}
        keyExtractor={(result) => result.id}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        onEndReached={() => loadMoreAfter(results.length)}
        renderItem={({ item, index }) => (
          <ListRow>
            {item.vaultId !== results[index - 1]?.vaultId && (
              <SectionTitle>{item.vaultName}</SectionTitle>
            )}
            <ResultCard result={item} />
          </ListRow>
        )}
      />
    );
  }

  return <Loaded query={search}>{renderResults}</Loaded>;
}
