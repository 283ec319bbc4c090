import { Directory, File, Paths } from 'expo-file-system';

import type { Files } from '../Files';

export function createPhoneFiles(root: Directory): Files {
  function prepare(path: string): File {
    const file = new File(root, path);
    file.parentDirectory.create({ intermediates: true, idempotent: true });
    return file;
  }

  function listBelow(folder: string): string[] {
    const directory = folder === '' ? root : new Directory(root, folder);
    if (!directory.exists) return [];
    return directory.list().flatMap((entry) => {
      const path = folder === '' ? entry.name : `${folder}/${entry.name}`;
      return entry instanceof Directory ? listBelow(path) : [path];
    });
  }

  return {
    uri: (path) => Paths.join(root, path),
    read: async (path) => new File(root, path).bytes(),
    write: async (path, bytes) => prepare(path).write(bytes),
    moveIn: async (uri, path) => new File(uri).move(prepare(path), { overwrite: true }),
    copy: async (from, to) => new File(root, from).copy(prepare(to), { overwrite: true }),
    list: async (folder) => listBelow(folder),

    async size(path) {
      const file = new File(root, path);
      return file.exists ? file.size : null;
    },

    async checksum(path) {
      const { md5 } = new File(root, path);
      if (md5 === null) throw new Error('The file could not be read.');
      return md5;
    },

    async remove(path) {
      const { exists, isDirectory } = Paths.info(Paths.join(root, path));
      if (!exists) return;
      const entry = isDirectory ? new Directory(root, path) : new File(root, path);
      entry.delete();
    },
  };
}
