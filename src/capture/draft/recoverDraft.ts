import type { Database } from '@/db/Database';
import { getDocument } from '@/db/documents';
import { deleteDraft } from '@/db/draft';
import { sweepOrphans } from '@/library/sweepOrphans';
import { isEdit } from '@/model/draft';
import type { Services } from '@/services/Services';

import { hasUnsavedWork } from './draftChanges';
import type { DraftKeeper } from './draftKeeper';

/** Changes to a purged document could never be saved, and would stand in the way of new scans. */
export async function endEditOfPurgedDocument(db: Database, keeper: DraftKeeper): Promise<void> {
  const draft = keeper.current();
  if (!draft || !isEdit(draft)) return;
  const isPurged = (await getDocument(db, draft.documentId)) === null;
  if (isPurged && keeper.current()?.id === draft.id) await keeper.end();
}

/** At launch, clears away what a kill left half done. Every counted page stays. */
export async function recoverDraft(
  db: Database,
  keeper: DraftKeeper,
  { files, photos }: Pick<Services, 'files' | 'photos'>,
): Promise<void> {
  const draft = keeper.current();
  // The row of a damaged draft would keep its document from sync.
  if (!draft) await db.writeQuietly(deleteDraft);
  else if (!hasUnsavedWork(draft)) await keeper.end();
  await endEditOfPurgedDocument(db, keeper);
  await photos.releaseAll();
  await sweepOrphans(db, files, keeper.current());
}
