import { useNavigation } from 'expo-router';
import { usePreventRemove, useRoute } from 'expo-router/react-navigation';

import { hasUnsavedWork } from '@/capture/draft/draftChanges';
import { useApp } from '@/hooks/useApp';
import { useAttempt } from '@/hooks/useAttempt';
import { useMessages } from '@/hooks/useMessages';
import { isEdit, type Draft } from '@/model/draft';
import { countOf } from '@/rules/plural';
import type { Question } from '@/store/messageStore';

import { useDraft } from './useDraft';

function discardQuestion(draft: Draft): Question {
  const buttons = { confirmLabel: 'Discard', cancelLabel: 'Keep', destructive: true };
  if (isEdit(draft)) {
    return { title: 'Discard your changes?', message: 'The document stays as it was.', ...buttons };
  }
  const message = `${countOf(draft.pages.length, 'page')} will be lost.`;
  return { title: 'Discard this scan?', message, ...buttons };
}

/** Asks first if anything would be lost, and resolves with whether the draft is gone. */
export function useDiscardDraft(): () => Promise<boolean> {
  const { scanStore } = useApp();
  const { confirm, dismissNotice } = useMessages();
  const attempt = useAttempt();

  return async () => {
    const { draft, discard } = scanStore.getState();
    if (draft && hasUnsavedWork(draft) && !(await confirm(discardQuestion(draft)))) return false;
    // Undo has no draft to put a page back into after this.
    dismissNotice();
    return attempt(discard);
  };
}

/** Makes Close and Android's back button discard the draft, or stay if the user keeps it. */
export function useDiscardOnLeaving(): void {
  const navigation = useNavigation();
  const { key } = useRoute();
  const discard = useDiscardDraft();

  usePreventRemove(useDraft() !== null, async ({ data }) => {
    if (!(await discard())) return;
    // The second half of a double tap may have closed it meanwhile.
    const isOpen = navigation.getState()?.routes.some((route) => route.key === key);
    if (isOpen) navigation.dispatch(data.action);
  });
}
