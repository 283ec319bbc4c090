import { discardFiles, type Files } from '@/services/Files';

interface NewFile {
  path: string;
  bytes: Uint8Array;
}

/**
 * Writes files, has `commit` point the database at them, and then removes those they replace.
 * If it fails or declines, the new files are removed instead.
 */
export async function storeFiles(
  files: Files,
  { added, replaced }: { added: NewFile[]; replaced: string[] },
  commit: () => Promise<boolean>,
): Promise<void> {
  let isCommitted = false;
  try {
    for (const { path, bytes } of added) await files.write(path, bytes);
    isCommitted = await commit();
  } finally {
    await discardFiles(files, isCommitted ? replaced : added.map((file) => file.path));
  }
}
