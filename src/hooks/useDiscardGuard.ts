import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef } from 'react';

import { goBack } from './navigation';
import { useMessages } from './useMessages';

/**
 * Asks before unsaved work is left, whether by Close, Android's back button or a link. It returns a
 * way to leave without the question, for after Save.
 */
export function useDiscardGuard(
  hasUnsavedWork: boolean,
  question: { title: string; message: string },
): () => void {
  const navigation = useNavigation();
  const { confirm } = useMessages();
  const isSaved = useRef(false);

  usePreventRemove(hasUnsavedWork, async ({ data }) => {
    const answers = { confirmLabel: 'Discard', cancelLabel: 'Keep editing', destructive: true };
    if (isSaved.current || (await confirm({ ...question, ...answers }))) {
      navigation.dispatch(data.action);
    }
  });

  return () => {
    // A double tap on Save must not close the screen behind as well.
    if (isSaved.current) return;
    isSaved.current = true;
    goBack();
  };
}
