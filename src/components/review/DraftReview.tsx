import { router } from 'expo-router';

import { Button, EditorHeader, EmptyState, Screen } from '@/components/ui';
import { goBack } from '@/hooks/navigation';
import type { Draft } from '@/model/draft';

import { PageEditor } from './PageEditor';
import { useDiscardOnLeaving } from './useDiscardDraft';
import { useDraft } from './useDraft';

export function DraftReview({ onSave }: { onSave(draft: Draft): void }) {
  const draft = useDraft();
  useDiscardOnLeaving();

  if (draft && draft.pages.length > 0) {
    return <PageEditor draft={draft} onSave={() => onSave(draft)} />;
  }

  return (
    <Screen>
      <EditorHeader title="Review" onClose={goBack} />
      <EmptyState icon="scan-outline" title="No pages" message="Scan a page to see it here.">
        <Button
          label="Scan a page"
          icon="camera-outline"
          onPress={() => router.navigate('/camera')}
        />
      </EmptyState>
    </Screen>
  );
}
