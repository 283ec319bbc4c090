import { useIsFocused } from 'expo-router';
import { useEffect, useRef, useState } from 'react';
import type { TextInput } from 'react-native';

import { SearchResults } from '@/components/search/SearchResults';
import { EmptyState, Field, LargeHeader, ListRow, Screen } from '@/components/ui';

/** Keeps a pasted page from holding up the database. */
const MAX_QUERY_LENGTH = 200;

export default function SearchScreen() {
  const [query, setQuery] = useState('');
  const isBlank = query.trim() === '';

  // The tab stays mounted, so `autoFocus` would only work on the first visit.
  const field = useRef<TextInput>(null);
  const isFocused = useIsFocused();
  useEffect(() => {
    if (!isFocused) field.current?.blur();
    else if (isBlank) field.current?.focus();
  }, [isFocused, isBlank]);

  return (
    <Screen clear={['top']}>
      <LargeHeader title="Search" />
      <ListRow>
        <Field
          ref={field}
          label="Search"
          hideLabel
          icon="search"
          placeholder="Title, tag, text"
          value={query}
          onChangeText={setQuery}
          maxLength={MAX_QUERY_LENGTH}
          clearable
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="search"
        />
      </ListRow>
      {isBlank ? (
        <EmptyState
          icon="search-outline"
          title="Find any scan"
          message="Type part of a title or a tag, or any word that is printed on a page."
        />
      ) : (
        <SearchResults query={query} />
      )}
    </Screen>
  );
}
