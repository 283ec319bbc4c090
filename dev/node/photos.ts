import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { basename } from 'node:path';
import { pathToFileURL } from 'node:url';

import { imageDimensionsFromData } from 'image-dimensions';

import type { SkiaApi } from '@/imaging/skia';
import type { Files } from '@/services/Files';
import type { Photos, PickedPhoto } from '@/services/Photos';

import { makeUprightJpeg } from '../shared/uprightJpeg';
import { readUri } from './files';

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

    async toUprightJpeg(uri, longSide) {
      const { bytes, width, height } = makeUprightJpeg(skia, await readUri(uri), longSide);
      const path = `photos/${randomUUID()}.jpg`;
      await cache.write(path, bytes);
      return { uri: cache.uri(path), width, height };
    },
  };
}
