import { Mutex } from 'async-mutex';

import { createListeners, type Unsubscribe } from '@/async/listeners';
import type { Database, Transaction } from '@/db/Database';
import { deleteDraft, getDraft, putDraft } from '@/db/draft';
import { listFilesOfDocument } from '@/db/storedFiles';
import { filesOfDraft, type Draft } from '@/model/draft';
import { documentFilePath } from '@/model/paths';
import { discardFiles } from '@/services/Files';
import type { Services } from '@/services/Services';

/** Holds the draft. A change shows only once it is stored, and takes its unused files with it. */
export interface DraftKeeper {
  current(): Draft | null;
  onChange(listener: () => void): Unsubscribe;
  /** Ends any draft that there is, and starts this one. */
  begin(draft: Draft): Promise<void>;
  /** Does nothing if the draft has ended meanwhile. */
  change(edit: (draft: Draft) => Draft): Promise<void>;
  /** Ends the draft. `keep` runs in the same transaction, and may store it as a document. */
  end(keep?: (transaction: Transaction, draft: Draft) => Promise<void>): Promise<void>;
  /** Gives `work` a path to write to. The file is removed unless the draft then points at it. */
  withNewFile(draft: Draft, work: (path: string) => Promise<void>): Promise<void>;
}

export async function openDraftKeeper(
  db: Database,
  { files, newId }: Pick<Services, 'files' | 'newId'>,
): Promise<DraftKeeper> {
  const mutex = new Mutex();
  const changes = createListeners();
  let current = await getDraft(db);

  function show(draft: Draft | null): void {
    current = draft;
    changes.notify();
  }

  function removeUnused(candidates: string[], stillUsed: string[]): Promise<void> {
    const used = new Set(stillUsed);
    const unused = candidates.filter((path) => !used.has(path));
    return discardFiles(files, unused);
  }

  async function store(draft: Draft): Promise<void> {
    const before = filesOfDraft(current);
    await db.writeQuietly((transaction) => putDraft(transaction, draft));
    show(draft);
    await removeUnused(before, filesOfDraft(draft));
  }

  const end: DraftKeeper['end'] = async (keep) => {
    const draft = current;
    if (!draft) return;
    const { before, after } = await db.write(async (transaction) => {
      const before = await listFilesOfDocument(transaction, draft.documentId);
      await keep?.(transaction, draft);
      await deleteDraft(transaction);
      return { before, after: await listFilesOfDocument(transaction, draft.documentId) };
    });
    show(null);
    await removeUnused([...filesOfDraft(draft), ...before], after);
  };

  return {
    current: () => current,
    onChange: changes.add,
    end: (keep) => mutex.runExclusive(() => end(keep)),

    begin: (draft) =>
      mutex.runExclusive(async () => {
        await end();
        await store(draft);
      }),

    change: (edit) =>
      mutex.runExclusive(async () => {
        if (current) await store(edit(current));
      }),

    async withNewFile({ documentId }, work) {
      const path = documentFilePath(documentId, newId(), 'jpg');
      try {
        await work(path);
      } finally {
        await removeUnused([path], filesOfDraft(current));
      }
    },
  };
}
