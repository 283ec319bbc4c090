import { router } from 'expo-router';
import { Text as NativeText } from 'react-native';

import { Thumbnail } from '@/components/library/Thumbnail';
import { ListCard, Text } from '@/components/ui';
import { useDateLabel } from '@/hooks/useDateLabel';
import type { SearchResult } from '@/library/search';
import type { Snippet } from '@/rules/text/snippet';
import { MATCH_HIGHLIGHT } from '@/theme/libraryColours';

/** For the inside of a Text, whose size and font it keeps. */
function Highlighted({ snippet: { before, match, after } }: { snippet: Snippet }) {
  return (
    <>
      {before}
      <NativeText style={MATCH_HIGHLIGHT}>{match}</NativeText>
      {after}
    </>
  );
}

export function ResultCard({ result }: { result: SearchResult }) {
  const dateLabel = useDateLabel();
  const { id, title, inTitle, inTag, inText, pageId, pageNumber } = result;
  const excerpt = inText ?? (inTag && { ...inTag, before: `Tag: ${inTag.before}` });
  const spokenExcerpt = excerpt && excerpt.before + excerpt.match + excerpt.after;
  const facts = [dateLabel(result.createdAt), ...(pageId ? [`Page ${pageNumber}`] : [])];

  return (
    <ListCard
      label={[title, ...facts, spokenExcerpt].filter(Boolean).join(', ')}
      onPress={() => router.navigate(pageId ? `/document/${id}?page=${pageId}` : `/document/${id}`)}
      leading={<Thumbnail path={result.thumbnailPath} />}
    >
      <Text variant="rowTitle" numberOfLines={2}>
        {inTitle ? <Highlighted snippet={inTitle} /> : title}
      </Text>
      {excerpt && (
        <Text variant="supporting" colour="secondary" numberOfLines={3}>
          <Highlighted snippet={excerpt} />
        </Text>
      )}
      <Text variant="caption" colour="muted">
        {facts.join(' · ')}
      </Text>
    </ListCard>
  );
}
