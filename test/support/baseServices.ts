import { randomUUID } from 'node:crypto';
import { join } from 'node:path';

import { createFakeCloud } from '../../dev/cloud/fakeCloud';
import { createNodeFiles } from '../../dev/node/files';
import { createNodePhotos } from '../../dev/node/photos';
import { loadSkia, loadSkiaFonts } from '../../dev/node/skia';
import { createFakeBilling } from '../fakes/billing';
import { createFakeClock } from '../fakes/clock';
import { createFakeKeyValueStore } from '../fakes/keyValueStore';
import { createFakeLifecycle } from '../fakes/lifecycle';

/** The services that need no Jest, so that benchmarks can use them too. Files go in `folder`. */
export async function createBaseServices(folder: string) {
  const skia = await loadSkia();
  const device = {
    files: createNodeFiles(join(folder, 'scans')),
    cache: createNodeFiles(join(folder, 'cache')),
    clock: createFakeClock(),
    newId: randomUUID,
  };
  return {
    ...device,
    skia,
    skiaFonts: await loadSkiaFonts(),
    photos: createNodePhotos(skia, device.cache),
    preferences: createFakeKeyValueStore(),
    secrets: createFakeKeyValueStore(),
    billing: createFakeBilling(device.clock),
    syncStore: createFakeCloud(createNodeFiles(join(folder, 'cloud')), device),
    lifecycle: createFakeLifecycle(),
    locale: 'en-GB',
  };
}
