import type { Database } from '@/db/Database';
import { getDocument } from '@/db/documents';
import { isEdit, type Draft } from '@/model/draft';
import type { Services } from '@/services/Services';

import { hasUnsavedWork } from './draftChanges';
import type { DraftKeeper } from './draftKeeper';
import { sweepOrphans } from './sweepOrphans';

async function isWorthResuming(db: Database, draft: Draft): Promise<boolean> {
  if (isEdit(draft) && !(await getDocument(db, draft.documentId))) return false;
  return hasUnsavedWork(draft);
}

/** At launch, clears away what a kill left half done. Every counted page stays. */
export async function recoverDraft(
  db: Database,
  keeper: DraftKeeper,
  { files, photos }: Pick<Services, 'files' | 'photos'>,
): Promise<void> {
  const draft = keeper.current();
  if (draft && !(await isWorthResuming(db, draft))) await keeper.end();
  await photos.releaseAll();
  await sweepOrphans(db, files, keeper.current());
}
