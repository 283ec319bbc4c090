import { createBaseServices } from './baseServices';
import { makeTemporaryFolder } from './cleanUp';
import { openNodeSqlite } from '../../dev/node/sqlite';
import { createFakeCamera } from '../fakes/camera';
import { createFakeBiometrics, createFakeDisplay, createFakeSharing } from '../fakes/device';
import { createFakeEdgeDetector } from '../fakes/edgeDetector';
import { createFakeOcr } from '../fakes/ocr';

export type TestServices = Awaited<ReturnType<typeof createTestServices>>;

/** A new phone: real SQLite, files and Skia, and a fake for all that a test may want to steer. */
export async function createTestServices(folder = makeTemporaryFolder()) {
  const base = await createBaseServices(folder);
  return {
    ...base,
    sql: openNodeSqlite(),
    camera: createFakeCamera(base),
    edgeDetector: createFakeEdgeDetector(base.skia),
    ocr: createFakeOcr(),
    sharing: createFakeSharing(),
    biometrics: createFakeBiometrics(),
    display: createFakeDisplay(),
  };
}
