import { FlashList } from '@shopify/flash-list';
import { ScrollView, StyleSheet } from 'react-native';

import { LIST_PROPS, ListRow } from '@/components/ui';
import type { Card, Shelf } from '@/db/cards';

import { DocumentCard } from './DocumentCard';
import { EmptyLibrary } from './EmptyLibrary';
import { LibraryBanners } from './LibraryBanners';
import type { Selection } from './useSelection';

interface CardListProps {
  shelf: Shelf;
  selection: Selection;
  onMenu(card: Card): void;
  onEndReached(): void;
}

export function CardList({ shelf, selection, onMenu, onEndReached }: CardListProps) {
  const { cards, olderCount, request } = shelf;
  const banners = <LibraryBanners olderCount={olderCount} />;

  if (cards.length === 0) {
    return (
      <ScrollView contentContainerStyle={styles.fill}>
        {banners}
        <EmptyLibrary isVault={request.vaultId !== null} hasOlderDocuments={olderCount > 0} />
      </ScrollView>
    );
  }

  return (
    <FlashList
      // Another vault or order starts at the top.
      key={`${request.vaultId} ${request.order}`}
      {...LIST_PROPS}
      data={cards}
      keyExtractor={(card) => card.id}
      ListHeaderComponent={banners}
      onEndReached={onEndReached}
      renderItem={({ item }) => (
        <ListRow>
          <DocumentCard card={item} selection={selection} onMenu={() => onMenu(item)} />
        </ListRow>
      )}
    />
  );
}

const styles = StyleSheet.create({ fill: { flexGrow: 1 } });
