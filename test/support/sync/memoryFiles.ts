import { createHash } from 'node:crypto';

import type { Files } from '@/services/Files';

/** One folder of a disk that is kept in memory, for tests that touch files by the thousand. */
export function createMemoryFiles(disk: Map<string, Uint8Array>, root: string): Files {
  const uri = (path: string) => `${root}/${path}`;

  function listBelow(folder: string): string[] {
    const start = uri(folder && `${folder}/`);
    return [...disk.keys()]
      .filter((key) => key.startsWith(start))
      .map((key) => key.slice(uri('').length));
  }

  function read(address: string): Uint8Array {
    if (!disk.has(address)) throw new Error(`There is no file ${address}`);
    return disk.get(address)!;
  }

  return {
    uri,
    read: async (path) => read(uri(path)),
    write: async (path, bytes) => void disk.set(uri(path), bytes),
    copy: async (from, to) => void disk.set(uri(to), read(uri(from))),
    size: async (path) => disk.get(uri(path))?.length ?? null,
    checksum: async (path) =>
      createHash('md5')
        .update(read(uri(path)))
        .digest('hex'),
    list: async (folder) => listBelow(folder),

    async moveIn(address, path) {
      disk.set(uri(path), read(address));
      disk.delete(address);
    },

    async remove(path) {
      for (const removed of [path, ...listBelow(path)]) disk.delete(uri(removed));
    },
  };
}
