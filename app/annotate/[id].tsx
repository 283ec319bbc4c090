import { useLocalSearchParams } from 'expo-router';

import { Annotator } from '@/components/annotate/Annotator';
import { DocumentGate } from '@/components/locks/DocumentGate';
import { EditorHeader, Loaded, Screen } from '@/components/ui';
import { listAnnotatedPages } from '@/db/annotations';
import { goBack } from '@/hooks/navigation';
import { useLiveQuery } from '@/hooks/useLiveQuery';

function Annotate({ id, pageId }: { id: string; pageId?: string }) {
  const query = useLiveQuery(['annotatedPages', id], (reader) => listAnnotatedPages(reader, id));
  return (
    <Screen>
      {!query.data?.length && <EditorHeader title="Annotate" onClose={goBack} />}
      <Loaded query={query}>
        {(pages) => pages.length > 0 && <Annotator pages={pages} firstPageId={pageId} />}
      </Loaded>
    </Screen>
  );
}

export default function AnnotateScreen() {
  const { id, page } = useLocalSearchParams<{ id: string; page?: string }>();
  return (
    <DocumentGate documentIds={[id]}>
      <Annotate key={id} id={id} pageId={page} />
    </DocumentGate>
  );
}
