import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { DocumentDialog, type DialogRequest } from '@/components/library/DocumentDialog';
import { Filing } from '@/components/library/Filing';
import { DetailHeader, EmptyState, IconButton, Text } from '@/components/ui';
import type { Card } from '@/db/cards';
import type { ShownPage } from '@/db/pages';
import { goBack } from '@/hooks/navigation';
import { useTrashDocuments } from '@/hooks/useTrashDocuments';
import { space } from '@/theme';

import { DocumentActions } from './DocumentActions';
import { Pager } from './Pager';
import { PageText } from './PageText';
import { PageThumbnails } from './PageThumbnails';
import { ProcessingStatus } from './ProcessingStatus';

interface DocumentViewProps {
  card: Card;
  pages: ShownPage[];
  firstPageId?: string;
}

export function DocumentView({ card, pages, firstPageId }: DocumentViewProps) {
  const [pageId, setPageId] = useState(firstPageId);
  const [showsText, setShowsText] = useState(false);
  const [dialog, setDialog] = useState<DialogRequest | null>(null);
  const trashDocuments = useTrashDocuments();

  // A link may name any page, and Edit pages may delete the one in view.
  const foundIndex = pages.findIndex((page) => page.id === pageId);
  const index = Math.max(foundIndex, 0);
  const paging = { pages, index, onIndexChange: (next: number) => setPageId(pages[next].id) };
  const openDialog = (kind: DialogRequest['kind']) => setDialog({ kind, cards: [card] });

  function leaveAndDelete(): void {
    goBack();
    void trashDocuments([card.id]);
  }

  return (
    <>
      <DetailHeader title={card.title} onTitlePress={() => openDialog('rename')}>
        <IconButton icon="trash-outline" label="Delete" variant="danger" onPress={leaveAndDelete} />
      </DetailHeader>
      {pages.length === 0 ? (
        <EmptyState icon="document-outline" title="No pages" message="You can delete this scan." />
      ) : (
        <>
          <ProcessingStatus documentId={card.id} pages={pages} />
          <View style={styles.page}>
            {showsText ? <PageText pages={pages} index={index} /> : <Pager {...paging} />}
          </View>
          <View style={styles.caption}>
            <Text
              variant="label"
              colour="secondary"
              aria-live="polite"
              inBar
              style={styles.counter}
            >
              Page {index + 1} of {pages.length}
            </Text>
            <ScrollView horizontal showsHorizontalScrollIndicator={false} style={styles.filing}>
              <Filing card={card} />
            </ScrollView>
          </View>
          {pages.length > 1 && <PageThumbnails {...paging} />}
          <DocumentActions
            documentId={card.id}
            pageId={pages[index].id}
            showsText={showsText}
            onToggleText={() => setShowsText(!showsText)}
            onDialog={openDialog}
          />
        </>
      )}
      {dialog && <DocumentDialog request={dialog} onChange={setDialog} />}
    </>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  counter: { flexShrink: 0 },
  filing: { flexGrow: 0 },
  caption: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
  },
});
