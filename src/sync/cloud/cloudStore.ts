import { strFromU8, strToU8 } from 'fflate';

import { includesVersion, type Bundle } from '@/model/bundle';
import type { CloudDrive } from '@/services/CloudDrive';
import type { Services } from '@/services/Services';
import type { SyncProblem, SyncStore } from '@/services/SyncStore';

import { createCloudImages } from './cloudImages';
import { bundleName, IMAGES_FOLDER, listVersions } from './cloudNames';
import { parseBundle } from './parseBundle';
import { uploadWhole } from './uploadWhole';

/** Lays bundles out in plain cloud storage, the same way in every cloud. */
export function createCloudStore(
  drive: CloudDrive,
  { files, cache }: Pick<Services, 'files' | 'cache'>,
): SyncStore {
  const { hidden, visible } = drive;
  const images = createCloudImages(hidden, { files, cache });
  const scratch = { files: cache, path: 'sync-bundle.json' };
  // As of the last pull. Listing again for each document would make a first sync quadratic.
  let listed = new Map<string, string[]>();
  const versionsOf = (documentId: string) => listed.get(documentId) ?? [];

  async function withScratch<Result>(work: () => Promise<Result>): Promise<Result> {
    await cache.remove(scratch.path);
    return work().finally(() => cache.remove(scratch.path));
  }

  function writeBundle(documentId: string, bundle: Bundle): Promise<void> {
    return withScratch(async () => {
      await cache.write(scratch.path, strToU8(JSON.stringify(bundle)));
      await uploadWhole(hidden, bundleName(documentId, bundle.version.id), scratch);
    });
  }

  function readBundle(documentId: string, versionId: string): Promise<Bundle | SyncProblem> {
    return withScratch(async () => {
      if (!(await hidden.download(bundleName(documentId, versionId), scratch))) return 'waiting';
      return parseBundle(strFromU8(await cache.read(scratch.path)), documentId, versionId);
    });
  }

  return {
    name: drive.name,
    signIn: drive.signIn,
    status: drive.status,
    fetchImages: images.fetch,
    listPdfs: () => visible.list(''),
    putPdf: (name, path) => uploadWhole(visible, name, { files, path }),
    removePdf: (name) => visible.remove(name),

    async pull(since) {
      listed = await listVersions(hidden);

      function hasUnseenVersion(documentId: string): boolean {
        const held = since.get(documentId);
        return versionsOf(documentId).some((id) => !held || !includesVersion(held, id));
      }
      const isAsHeld = (documentId: string) =>
        versionsOf(documentId).join() === since.get(documentId)?.id;

      return {
        changed: [...listed.keys()].filter(hasUnseenVersion),
        behind: [...since.keys()].filter((id) => !isAsHeld(id) && !hasUnseenVersion(id)),
      };
    },

    async resolve(documentId) {
      const read = new Map<string, Bundle | SyncProblem>();
      for (const id of versionsOf(documentId)) read.set(id, await readBundle(documentId, id));

      const whole = [...read.values()].filter((result) => typeof result !== 'string');
      for (const replaced of whole.flatMap(({ version }) => version.ancestors)) {
        read.delete(replaced);
      }

      const latest = [...read.values()];
      return {
        bundles: latest.filter((result) => typeof result !== 'string'),
        problems: latest.filter((result) => typeof result === 'string'),
      };
    },

    async push(documentId, bundle, mayGoOn) {
      const problem = await images.send(documentId, bundle, mayGoOn);
      if (problem) return problem;
      await writeBundle(documentId, bundle);

      await images.removeReplaced(documentId, bundle);
      for (const id of versionsOf(documentId)) {
        if (bundle.version.ancestors.includes(id)) await hidden.remove(bundleName(documentId, id));
      }
      return null;
    },

    async eraseBundles() {
      for (const name of await hidden.list('')) {
        if (name.endsWith('.json')) await hidden.remove(name);
      }
      await hidden.removeFolder(IMAGES_FOLDER);
    },
  };
}
