import type { Files } from '@/services/Files';
import { createStore, del, entries, set } from 'idb-keyval';

export async function fetchBytes(uri: string): Promise<Uint8Array<ArrayBuffer>> {
  const response = await fetch(uri);
  return new Uint8Array(await response.arrayBuffer());
}

/** Keeps each file in IndexedDB, and reaches it by a blob address that ends in its path. */
export async function openBrowserFiles(name: string): Promise<Files> {
  const store = createStore(`flatleaf-${name}`, 'files');
  const known = new Map<string, { uri: string; size: number }>();

  function remember(path: string, blob: Blob): void {
    const uri = `${URL.createObjectURL(blob)}#${encodeURI(path)}`;
    known.set(path, { uri, size: blob.size });
  }

  for (const [path, blob] of await entries<string, Blob>(store)) remember(path, blob);

  const files: Files = {
    uri: (path) => known.get(path)?.uri ?? 'blob:missing',
    read: (path) => fetchBytes(files.uri(path)),
    copy: async (fromPath, toPath) => files.write(toPath, await files.read(fromPath)),
    size: async (path) => known.get(path)?.size ?? null,

    async write(path, bytes) {
      const blob = new Blob([bytes.slice()]);
      await set(path, blob, store);
      remember(path, blob);
    },

    async moveIn(uri, path) {
      await files.write(path, await fetchBytes(uri));
      URL.revokeObjectURL(uri);
    },

    async checksum(path) {
      const digest = await crypto.subtle.digest('SHA-1', await fetchBytes(files.uri(path)));
      return [...new Uint8Array(digest)].map((byte) => byte.toString(16).padStart(2, '0')).join('');
    },

    async list(folder) {
      return [...known.keys()].filter((path) => folder === '' || path.startsWith(`${folder}/`));
    },

    async remove(target) {
      for (const path of [target, ...(await files.list(target))]) {
        URL.revokeObjectURL(files.uri(path).split('#')[0]);
        known.delete(path);
        await del(path, store);
      }
    },
  };
  return files;
}
