import type { Files } from '@/services/Files';

export interface NewFile {
  path: string;
  bytes: Uint8Array;
}

/** A file that cannot be removed now is swept later, so that is no reason to fail a step. */
export async function discardFiles(files: Files, paths: string[]): Promise<void> {
  for (const path of paths) await files.remove(path).catch(() => {});
}

/**
 * Writes files, has `commit` point the database at them, and then removes those they replace.
 * If it fails or declines, the new files are removed instead. Says whether they were kept.
 */
export async function storeFiles(
  files: Files,
  { added, replaced }: { added: NewFile[]; replaced: string[] },
  commit: () => Promise<boolean>,
): Promise<boolean> {
  let isCommitted = false;
  try {
    for (const { path, bytes } of added) await files.write(path, bytes);
    isCommitted = await commit();
    return isCommitted;
  } finally {
    await discardFiles(files, isCommitted ? replaced : added.map((file) => file.path));
  }
}
