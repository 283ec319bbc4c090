import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { DocumentDialog, type DialogRequest } from '@/components/library/DocumentDialog';
import { BottomBar, DetailHeader, EmptyState, IconButton } from '@/components/ui';
import type { Card } from '@/db/cards';
import type { ShownPage } from '@/db/pages';
import { goBack } from '@/hooks/navigation';

import { DocumentActions } from './DocumentActions';
import { PageCaption } from './PageCaption';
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

  // A link may name any page, and Edit pages may delete the one in view.
  const foundIndex = pages.findIndex((page) => page.id === pageId);
  const index = Math.max(foundIndex, 0);
  const paging = { pages, index, onIndexChange: (next: number) => setPageId(pages[next].id) };
  const rename = () => setDialog({ kind: 'rename', cards: [card] });

  return (
    <>
      <DetailHeader title={card.title} onTitlePress={rename}>
        <IconButton icon="create-outline" label="Rename" onPress={rename} />
      </DetailHeader>
      {pages.length === 0 ? (
        <EmptyState icon="document-outline" title="No pages" message="You can delete this scan." />
      ) : (
        <>
          <ProcessingStatus documentId={card.id} pages={pages} />
          <View style={styles.page}>
            {showsText ? (
              <PageText pages={pages} index={index} />
            ) : (
              <Pager documentId={card.id} {...paging} />
            )}
          </View>
          <BottomBar>
            <PageCaption card={card} pageNumber={index + 1} />
            {pages.length > 1 && <PageThumbnails {...paging} />}
            <DocumentActions
              documentId={card.id}
              pageId={pages[index].id}
              showsText={showsText}
              onToggleText={() => setShowsText(!showsText)}
              onMore={() => setDialog({ kind: 'menu', cards: [card], onDelete: goBack })}
            />
          </BottomBar>
        </>
      )}
      {dialog && <DocumentDialog request={dialog} onChange={setDialog} />}
    </>
  );
}

const styles = StyleSheet.create({ page: { flex: 1 } });
