import type { Database } from '@/db/Database';
import {
  hasDocuments,
  listFilesOfDocument,
  listFoldersToSweep,
  markFoldersSwept,
} from '@/db/storedFiles';
import { filesOfDraft, type Draft } from '@/model/draft';
import { documentFolder, DOCUMENTS_FOLDER } from '@/model/paths';
import type { Files } from '@/services/Files';

/** Keeps launch quick after a sync of thousands of documents. The rest wait for later launches. */
const FOLDERS_PER_LAUNCH = 40;

/**
 * Removes the files that a kill left with nothing pointing at them. A file that is being written
 * looks the same, so this runs at launch, before anything else can write.
 */
export async function sweepOrphans(db: Database, files: Files, draft: Draft | null): Promise<void> {
  async function sweepFolder(documentId: string): Promise<void> {
    const folder = documentFolder(documentId);
    const ofDraft = draft?.documentId === documentId ? filesOfDraft(draft) : [];
    const wanted = new Set([...ofDraft, ...(await listFilesOfDocument(db, documentId))]);
    if (wanted.size === 0) return files.remove(folder);

    for (const path of await files.list(folder)) {
      if (!wanted.has(path)) await files.remove(path);
    }
  }

  // Delete all data erases the list of folders too, so a kill during it leaves no other trace.
  if (!draft && !(await hasDocuments(db))) await files.remove(DOCUMENTS_FOLDER);

  const documentIds = await listFoldersToSweep(db, FOLDERS_PER_LAUNCH);
  if (draft) documentIds.push(draft.documentId);
  for (const documentId of documentIds) await sweepFolder(documentId);
  await db.writeQuietly((transaction) => markFoldersSwept(transaction, documentIds));
}
