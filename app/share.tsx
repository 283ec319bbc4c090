import { useLocalSearchParams } from 'expo-router';

import { DocumentGate } from '@/components/locks/DocumentGate';
import { ShareForm, ShareHeader } from '@/components/share/ShareForm';
import { Loaded, Screen } from '@/components/ui';
import { readShareable } from '@/export/shareable';
import { useLiveQuery } from '@/hooks/useLiveQuery';

function Share({ documentIds }: { documentIds: string[] }) {
  const query = useLiveQuery(['shareable', documentIds], (reader) =>
    readShareable(reader, documentIds),
  );
  return (
    <Screen>
      {!query.data && <ShareHeader />}
      <Loaded query={query}>
        {(shareable) => <ShareForm documentIds={documentIds} shareable={shareable} />}
      </Loaded>
    </Screen>
  );
}

export default function ShareScreen() {
  const { ids = '' } = useLocalSearchParams();
  const documentIds = [...new Set(String(ids).split(','))];
  return (
    <DocumentGate documentIds={documentIds}>
      <Share key={documentIds.join()} documentIds={documentIds} />
    </DocumentGate>
  );
}
