import { randomUUID } from 'node:crypto';
import { join } from 'node:path';

import { createFakeCloud } from '../../dev/cloud/fakeCloud';
import { createNodeFiles } from '../../dev/node/files';
import { createNodePhotos } from '../../dev/node/photos';
import { loadSkia, loadSkiaFonts } from '../../dev/node/skia';
import { openNodeSqlite } from '../../dev/node/sqlite';
import { createFakeBilling } from '../fakes/billing';
import { createFakeCamera } from '../fakes/camera';
import { createFakeClock } from '../fakes/clock';
import {
  createFakeBiometrics,
  createFakeDisplay,
  createFakeKeyValueStore,
  createFakeSharing,
} from '../fakes/device';
import { createFakeEdgeDetector } from '../fakes/edgeDetector';
import { createFakeLifecycle } from '../fakes/lifecycle';
import { createFakeOcr } from '../fakes/ocr';
import { makeTemporaryFolder } from './cleanUp';

export type TestServices = Awaited<ReturnType<typeof createTestServices>>;

/** A new phone: real SQLite, files and Skia, and a fake for all that a test may want to steer. */
export async function createTestServices() {
  const folder = makeTemporaryFolder();
  const skia = await loadSkia();
  const clock = createFakeClock();
  const files = createNodeFiles(join(folder, 'scans'));
  const cache = createNodeFiles(join(folder, 'cache'));

  return {
    camera: createFakeCamera({ skia, cache }),
    photos: createNodePhotos(skia, cache),
    skia,
    skiaFonts: await loadSkiaFonts(),
    edgeDetector: createFakeEdgeDetector(skia),
    ocr: createFakeOcr(),
    sql: openNodeSqlite(),
    files,
    cache,
    preferences: createFakeKeyValueStore(),
    secrets: createFakeKeyValueStore(),
    billing: createFakeBilling(clock),
    syncStore: createFakeCloud(createNodeFiles(join(folder, 'cloud')), {
      files,
      cache,
      clock,
      newId: randomUUID,
    }),
    sharing: createFakeSharing(),
    biometrics: createFakeBiometrics(),
    display: createFakeDisplay(),
    lifecycle: createFakeLifecycle(),
    clock,
    locale: 'en-GB',
    newId: randomUUID,
  };
}
