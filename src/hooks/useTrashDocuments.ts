import { countOf } from '@/rules/plural';

import { useAttempt } from './useAttempt';
import { useLibraryActions } from './useLibrary';
import { useMessages } from './useMessages';

/** What every Delete does. It asks nothing, because Undo and the Trash both bring documents back. */
export function useTrashDocuments(): (ids: string[]) => Promise<boolean> {
  const { trashDocuments, restoreDocuments } = useLibraryActions();
  const { notify } = useMessages();
  const attempt = useAttempt();

  return (ids) =>
    attempt(async () => {
      await trashDocuments(ids);
      notify(`${countOf(ids.length, 'document')} moved to the Trash.`, {
        label: 'Undo',
        onPress: () => attempt(() => restoreDocuments(ids)),
      });
    });
}
