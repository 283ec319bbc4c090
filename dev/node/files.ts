import { createHash } from 'node:crypto';
import { existsSync, statSync } from 'node:fs';
import { copyFile, mkdir, readdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import { dirname, join, relative, sep } from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';

import type { Files } from '@/services/Files';

export async function readUri(uri: string): Promise<Uint8Array> {
  return new Uint8Array(await readFile(fileURLToPath(uri)));
}

export function createNodeFiles(root: string): Files {
  const uri = (path: string) => pathToFileURL(join(root, path)).href;

  async function prepare(path: string): Promise<string> {
    const file = join(root, path);
    await mkdir(dirname(file), { recursive: true });
    return file;
  }

  return {
    uri,
    read: (path) => readUri(uri(path)),
    write: async (path, bytes) => writeFile(await prepare(path), bytes),
    moveIn: async (fromUri, path) => rename(fileURLToPath(fromUri), await prepare(path)),
    copy: async (fromPath, toPath) => copyFile(join(root, fromPath), await prepare(toPath)),
    size: async (path) => statSync(join(root, path), { throwIfNoEntry: false })?.size ?? null,
    remove: (path) => rm(join(root, path), { recursive: true, force: true }),

    async checksum(path) {
      const bytes = await readFile(join(root, path));
      return createHash('md5').update(bytes).digest('hex');
    },

    async list(folder) {
      if (!existsSync(join(root, folder))) return [];
      const entries = await readdir(join(root, folder), { recursive: true, withFileTypes: true });
      return entries
        .filter((entry) => entry.isFile())
        .map((entry) => relative(root, join(entry.parentPath, entry.name)).replaceAll(sep, '/'));
    },
  };
}
