import type { Bundle } from '@/model/bundle';
import type { CloudFolder } from '@/services/CloudDrive';
import type { Services } from '@/services/Services';
import type { MayGoOn, SyncProblem } from '@/services/SyncStore';

import { imagePath } from '../imagePath';
import { cloudImageName, imagesFolderOf, versionThatSent } from './cloudNames';
import { uploadWhole } from './uploadWhole';

const DOWNLOAD_PATH = 'sync-image';

export function createCloudImages(
  hidden: CloudFolder,
  { files, cache }: Pick<Services, 'files' | 'cache'>,
) {
  return {
    async send(
      documentId: string,
      { images, version }: Bundle,
      mayGoOn: MayGoOn,
    ): Promise<SyncProblem | null> {
      const folder = imagesFolderOf(documentId);
      const listed = new Set(await hidden.list(folder));

      for (const [name, image] of Object.entries(images)) {
        if (!mayGoOn()) return 'waiting';
        const cloudName = cloudImageName(name, image);
        const cloudPath = `${folder}/${cloudName}`;
        // One that this version sent may be left from an attempt that was cut short.
        const wasChecked = image.sentIn !== version.id;
        const isInCloud =
          listed.has(cloudName) && (wasChecked || (await hidden.size(cloudPath)) === image.size);
        if (isInCloud) continue;
        const path = imagePath(documentId, name);
        if ((await files.size(path)) === null) return 'missingImage';
        await uploadWhole(hidden, cloudPath, { files, path });
      }
      return null;
    },

    async fetch(
      documentId: string,
      { images }: Bundle,
      mayGoOn: MayGoOn,
    ): Promise<SyncProblem | null> {
      let problem: SyncProblem | null = null;

      // It goes on past an image that has not arrived, because asking is what makes iCloud fetch it.
      for (const [name, image] of Object.entries(images)) {
        if (!mayGoOn()) return 'waiting';
        const path = imagePath(documentId, name);
        if ((await files.size(path)) === image.size) continue;

        await cache.remove(DOWNLOAD_PATH);
        const cloudPath = `${imagesFolderOf(documentId)}/${cloudImageName(name, image)}`;
        const arrived = await hidden.download(cloudPath, { files: cache, path: DOWNLOAD_PATH });
        if (!arrived) problem ??= 'waiting';
        else if ((await cache.checksum(DOWNLOAD_PATH)) !== image.checksum) problem = 'damaged';
        else await files.moveIn(cache.uri(DOWNLOAD_PATH), path);
      }
      await cache.remove(DOWNLOAD_PATH);
      return problem;
    },

    /** Spares those of versions that it does not know: another device may be sending them now. */
    async removeReplaced(documentId: string, { images, version }: Bundle): Promise<void> {
      const folder = imagesFolderOf(documentId);
      const wanted = Object.entries(images).map(([name, image]) => cloudImageName(name, image));

      for (const cloudName of await hidden.list(folder)) {
        const isOld = version.ancestors.includes(versionThatSent(cloudName));
        if (isOld && !wanted.includes(cloudName)) await hidden.remove(`${folder}/${cloudName}`);
      }
    },
  };
}
