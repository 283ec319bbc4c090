import { randomUUID } from 'node:crypto';
import { readFile, rm } from 'node:fs/promises';
import { basename } from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';

import type { SkiaApi } from '@/imaging/skia';
import { makeUprightJpeg } from '@/imaging/uprightJpeg';
import type { Files } from '@/services/Files';
import type { Photos, PickedPhoto } from '@/services/Photos';
import { imageDimensionsFromData } from 'image-dimensions';

import { readUri } from './files';

const TEMPORARY_FOLDER = 'photos';

export interface NodePhotos extends Photos {
  /** Sets the files that the next `pick` returns. */
  willPick(...files: string[]): void;
}

export async function describePhoto(file: string): Promise<PickedPhoto> {
  const bytes = new Uint8Array(await readFile(file));
  const { width = 0, height = 0 } = imageDimensionsFromData(bytes) ?? {};
  const uri = pathToFileURL(file).href;
  return { uri, name: basename(file), byteCount: bytes.length, width, height };
}

export function createNodePhotos(skia: SkiaApi, cache: Files): NodePhotos {
  let picked: string[] = [];

  return {
    willPick(...files) {
      picked = files;
    },

    pick: () => Promise.all(picked.splice(0).map(describePhoto)),
    read: readUri,
    releaseAll: () => cache.remove(TEMPORARY_FOLDER),

    async release(uri) {
      // This picker makes no copies, so a file outside the cache is somebody's original.
      if (uri.startsWith(`${cache.uri('')}/`)) await rm(fileURLToPath(uri), { force: true });
    },

    async toUprightJpeg(uri, longSide) {
      const { bytes, width, height } = makeUprightJpeg(skia, await readUri(uri), longSide);
      const path = `${TEMPORARY_FOLDER}/${randomUUID()}.jpg`;
      await cache.write(path, bytes);
      return { uri: cache.uri(path), width, height };
    },
  };
}
