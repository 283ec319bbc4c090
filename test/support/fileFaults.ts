import { listFilesOfDocument } from '@/db/storedFiles';
import { filesOfDraft } from '@/model/draft';
import type { OpenApp } from '@/store/openApp';

/** The stored files that nothing points at, and the ones pointed at that are not there. */
export async function fileFaults(app: OpenApp) {
  const wanted = filesOfDraft(app.scanStore.getState().draft);
  for (const { id } of await app.db.all<{ id: string }>('SELECT id FROM documents')) {
    wanted.push(...(await listFilesOfDocument(app.db, id)));
  }
  const stored = await app.services.files.list('');
  return {
    orphaned: stored.filter((path) => !wanted.includes(path)),
    missing: wanted.filter((path) => !stored.includes(path)),
  };
}

export const NO_FILE_FAULTS = { orphaned: [], missing: [] };
