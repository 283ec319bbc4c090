import type { CloudStorageScope } from 'react-native-cloud-storage';

import { UserError } from '@/model/UserError';

import type { DriveAccess } from '../../../../modules/drive-access';
import type { CloudDrive, CloudFolder } from '../../CloudDrive';
import { hasErrorCode } from '../hasErrorCode';
import { nativePath, uploadOptions, type CloudClient, type Scopes } from './CloudClient';

/** The library's own three seconds are too few for a mobile network. */
const REQUEST_TIMEOUT_MS = 30_000;

type WithToken = <Result>(call: () => Promise<Result>) => Promise<Result>;

function ifMissing<Result>(result: Result): (error: unknown) => Result {
  return (error) => {
    if (hasErrorCode(error, 'ERR_FILE_NOT_FOUND')) return result;
    throw error;
  };
}

function openFolder(
  client: CloudClient,
  withToken: WithToken,
  scope: CloudStorageScope,
  root: string,
): CloudFolder {
  const at = (path: string) => (path === '' ? root : `${root}/${path}`);

  /** Drive makes one folder at a time, and would make a second of the same name. */
  async function makeFoldersAbove(path: string): Promise<void> {
    const parent = path.slice(0, path.lastIndexOf('/'));
    if (parent === '' || (await client.exists(parent, scope))) return;
    await makeFoldersAbove(parent);
    await client.mkdir(parent, scope);
  }

  return {
    list: (folder) => withToken(() => client.readdir(at(folder), scope).catch(ifMissing([]))),
    remove: (path) => withToken(() => client.unlink(at(path), scope).catch(ifMissing(undefined))),
    removeFolder: (folder) =>
      withToken(() =>
        client.rmdir(at(folder), { recursive: true }, scope).catch(ifMissing(undefined)),
      ),

    async size(path) {
      const { size } = await withToken(() => client.stat(at(path), scope));
      // Drive sends sizes as strings, whatever the library's types say.
      return Number(size);
    },

    upload: (path, from) =>
      withToken(async () => {
        await makeFoldersAbove(at(path));
        await client.uploadFile(at(path), nativePath(from), uploadOptions(path), scope);
      }),

    download: (path, to) =>
      withToken(() =>
        client.downloadFile(at(path), nativePath(to), scope).then(() => true, ifMissing(false)),
      ),
  };
}

export function createGoogleDrive(
  client: CloudClient,
  scopes: Scopes,
  access: DriveAccess,
): CloudDrive {
  let accessToken: string | null = null;

  async function authorise({ askUser }: { askUser: boolean }): Promise<boolean> {
    accessToken = await access.getToken(askUser);
    client.setProviderOptions({ accessToken, timeout: REQUEST_TIMEOUT_MS });
    return accessToken !== null;
  }

  // An expired token shows up under four different errors, so any failure gets one fresh token.
  const withToken: WithToken = async (call) => {
    try {
      return await call();
    } catch (error) {
      if (accessToken !== null) await access.clearToken(accessToken);
      if (!(await authorise({ askUser: false }))) throw error;
      return call();
    }
  };

  return {
    name: 'Google Drive',
    hidden: openFolder(client, withToken, scopes.hidden, ''),
    visible: openFolder(client, withToken, scopes.visible, '/Flatleaf'),
    status: async () => ((await authorise({ askUser: false })) ? 'available' : 'unavailable'),

    async signIn() {
      const granted = await authorise({ askUser: true });
      if (!granted) {
        throw new UserError('Sync needs access to Flatleaf’s own files in your Google Drive.');
      }
    },
  };
}
