import { deleteDocument, getDocument } from '@/db/documents';
import { listTrash, setCountdown } from '@/db/trash';
import { documentFolder } from '@/model/paths';
import { countdownStart, isDueForPurge } from '@/rules/trash';
import type { Visibility } from '@/rules/visibility';

import { editDocuments } from './documents';
import type { Library } from './Library';

export function trashDocuments(library: Library, ids: string[]): Promise<void> {
  return editDocuments(library, ids, { deletedAt: library.services.clock.now() });
}

export function restoreDocuments(library: Library, ids: string[]): Promise<void> {
  return editDocuments(library, ids, { deletedAt: null });
}

/**
 * Deletes documents for good, each in its own transaction so that the screens can read between
 * them. One that was restored meanwhile is spared.
 */
export async function purgeDocuments({ db, services }: Library, ids: string[]): Promise<void> {
  for (const id of ids) {
    const deleted = await db.write(async (transaction) => {
      const document = await getDocument(transaction, id);
      if (!document || document.deletedAt === null) return false;
      await deleteDocument(transaction, id);
      return true;
    });
    if (deleted) await services.files.remove(documentFolder(id));
  }
}

/** Starts countdowns and purges what is due. A locked vault's trash waits until it can be seen. */
export async function tidyTrash(library: Library, visibility: Visibility): Promise<void> {
  const now = library.services.clock.now();

  for (const entry of await listTrash(library.db, visibility)) {
    const start = countdownStart(entry, now);
    if (isDueForPurge(entry, now)) {
      await purgeDocuments(library, [entry.id]);
    } else if (start !== entry.countdownFrom) {
      await library.db.write((transaction) => setCountdown(transaction, entry.id, start));
    }
  }
}
