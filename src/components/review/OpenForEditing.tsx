import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useEffect } from 'react';

import { hasUnsavedWork } from '@/capture/draft/draftChanges';
import { Button, EditorHeader, EmptyState, Loading, Screen } from '@/components/ui';
import { goBack } from '@/hooks/navigation';
import { useApp } from '@/hooks/useApp';
import { errorMessage } from '@/rules/errorMessage';

import { useDiscardDraft } from './useDiscardDraft';
import { useDraft } from './useDraft';

function showDraft(): void {
  router.setParams({ edit: undefined });
}

/** Makes a saved document the draft and hands over to Review, unless an unsaved scan is in the way. */
export function OpenForEditing({ documentId }: { documentId: string }) {
  const { beginEdit } = useApp().scanStore.getState();
  const draft = useDraft();
  const discard = useDiscardDraft();
  const { mutate: open, error } = useMutation({ mutationFn: beginEdit, onSuccess: showDraft });

  useEffect(() => open(documentId), [open, documentId]);

  async function discardAndOpen(): Promise<void> {
    if (await discard()) open(documentId);
  }

  return (
    <Screen>
      <EditorHeader title="Edit pages" onClose={goBack} />
      {error ? (
        <EmptyState
          icon="documents-outline"
          title="These pages cannot be edited yet"
          message={errorMessage(error)}
        >
          {draft && hasUnsavedWork(draft) && (
            <>
              <Button label="Go to that scan" onPress={showDraft} />
              <Button label="Discard it" variant="surface" onPress={discardAndOpen} />
            </>
          )}
        </EmptyState>
      ) : (
        <Loading />
      )}
    </Screen>
  );
}
