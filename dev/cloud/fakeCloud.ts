import { LIBRARY_BUNDLE_ID } from '@/model/bundle';
import type { CloudFolder } from '@/services/CloudDrive';
import type { Files } from '@/services/Files';
import type { Services } from '@/services/Services';
import type { SyncStore } from '@/services/SyncStore';
import { createCloudStore } from '@/sync/cloud/cloudStore';

export interface CloudBehaviour {
  signedIn: boolean;
  /** It refuses every call after this many more. */
  callsUntilOutage: number;
  delayMs: number;
}

export interface FakeCloud extends SyncStore {
  behaviour: CloudBehaviour;
  /** The cloud paths of every upload and download so far. */
  transfers: string[];
  /** Renames a document as a device would that has not seen its latest version. */
  injectConflict(): Promise<void>;
}

type Device = Pick<Services, 'files' | 'cache' | 'clock' | 'newId'>;

/** Keeps each bundle as a JSON file in `remote`, which the devices of a test share. */
export function createFakeCloud(remote: Files, device: Device): FakeCloud {
  const behaviour: CloudBehaviour = { signedIn: true, callsUntilOutage: Infinity, delayMs: 0 };
  const transfers: string[] = [];

  function openFolder(root: string): CloudFolder {
    async function reach(path: string): Promise<string> {
      const { delayMs } = behaviour;
      if (delayMs > 0) {
        await new Promise<void>((resolve) => device.clock.schedule(delayMs, resolve));
      }
      if (behaviour.callsUntilOutage === 0) throw new Error('The cloud refused.');
      behaviour.callsUntilOutage--;
      return path === '' ? root : `${root}/${path}`;
    }

    const remove = async (path: string) => remote.remove(await reach(path));
    return {
      remove,
      removeFolder: remove,
      size: async (path) => (await remote.size(await reach(path))) ?? 0,

      async list(path) {
        const folder = await reach(path);
        const below = await remote.list(folder);
        return [...new Set(below.map((file) => file.slice(folder.length + 1).split('/')[0]))];
      },

      async upload(path, from) {
        await remote.write(await reach(path), await from.files.read(from.path));
        transfers.push(path);
      },

      async download(path, to) {
        const source = await reach(path);
        if ((await remote.size(source)) === null) return false;
        await to.files.write(to.path, await remote.read(source));
        transfers.push(path);
        return true;
      },
    };
  }

  const store = createCloudStore(
    {
      name: 'Fake Cloud',
      signIn: async () => {},
      status: async () => (behaviour.signedIn ? 'available' : 'unavailable'),
      hidden: openFolder('hidden'),
      visible: openFolder('Flatleaf'),
    },
    device,
  );

  async function injectConflict(): Promise<void> {
    const { changed } = await store.pull(new Map());
    for (const documentId of changed.filter((id) => id !== LIBRARY_BUNDLE_ID)) {
      const [latest] = (await store.resolve(documentId)).bundles;
      if (latest?.content.kind !== 'document') continue;

      const id = device.newId();
      const document = {
        ...latest.content.document,
        title: 'Renamed elsewhere',
        updatedAt: device.clock.now(),
      };
      const version = { ...latest.version, id, edit: id };
      const rival = { ...latest, version, content: { ...latest.content, document } };
      await store.push(documentId, rival, () => true);
      return;
    }
  }

  return { ...store, behaviour, transfers, injectConflict };
}
