import { useLocalSearchParams } from 'expo-router';
import { useEffect } from 'react';

import { DocumentView } from '@/components/document/DocumentView';
import { DocumentGate } from '@/components/locks/DocumentGate';
import { DetailHeader, Loaded, Screen } from '@/components/ui';
import { getCard } from '@/db/cards';
import { listShownPages } from '@/db/pages';
import { useApp } from '@/hooks/useApp';
import { useLiveQuery } from '@/hooks/useLiveQuery';

type DocumentLink = { id: string; page?: string };

function OpenDocument({ id, page }: DocumentLink) {
  const document = useLiveQuery(['shownDocument', id], async (reader) => ({
    card: await getCard(reader, id),
    pages: await listShownPages(reader, id),
  }));

  return (
    <Screen>
      {document.isLoadingError && <DetailHeader title="Document" />}
      <Loaded query={document}>
        {({ card, pages }) => card && <DocumentView card={card} pages={pages} firstPageId={page} />}
      </Loaded>
    </Screen>
  );
}

export default function DocumentScreen() {
  const { id, page } = useLocalSearchParams<DocumentLink>();
  const { leaveDocument } = useApp().lockStore.getState();
  useEffect(() => () => leaveDocument(id), [leaveDocument, id]);

  return (
    <DocumentGate key={`${id} ${page}`} documentIds={[id]}>
      <OpenDocument id={id} page={page} />
    </DocumentGate>
  );
}
