import type { CloudStorageScope } from 'react-native-cloud-storage';

import { nativePath, uploadOptions, type CloudClient, type Scopes } from './CloudClient';
import type { CloudDrive, CloudFolder } from '../../CloudDrive';

/** iCloud lists a file that it has not downloaded yet as ".NAME.icloud". */
const PLACEHOLDER_NAME = /^\.(.+)\.icloud$/;

function placeholderOf(path: string): string {
  return path.replace(/[^/]+$/, '.$&.icloud');
}

function openFolder(client: CloudClient, scope: CloudStorageScope): CloudFolder {
  const exists = (path: string) => client.exists(path, scope);

  async function remove(path: string): Promise<void> {
    for (const form of [path, placeholderOf(path)]) {
      if (await exists(form)) await client.unlink(form, scope);
    }
  }

  return {
    remove,
    removeFolder: remove,
    size: async (path) => ((await exists(path)) ? (await client.stat(path, scope)).size : 0),

    async upload(path, from) {
      // The library replaces only a file that has been downloaded, and would leave its placeholder.
      await remove(path);
      await client.uploadFile(path, nativePath(from), uploadOptions(path), scope);
    },

    async list(folder) {
      if (!(await exists(folder))) return [];
      const names = await client.readdir(folder, scope);
      return [...new Set(names.map((name) => name.replace(PLACEHOLDER_NAME, '$1')))];
    },

    async download(path, to) {
      if (await exists(path)) {
        await client.downloadFile(path, nativePath(to), scope);
        return true;
      }
      // This only starts the download, and iCloud may refuse at first. Sync asks again later.
      const listedAs = (await exists(placeholderOf(path))) ? placeholderOf(path) : path;
      await client.triggerSync(listedAs, scope).catch(() => {});
      return false;
    },
  };
}

export function createICloud(client: CloudClient, scopes: Scopes): CloudDrive {
  return {
    name: 'iCloud',
    // The user signs in to iCloud in the system's settings.
    signIn: async () => {},
    status: async () => ((await client.isCloudAvailable()) ? 'available' : 'unavailable'),
    hidden: openFolder(client, scopes.hidden),
    visible: openFolder(client, scopes.visible),
  };
}
