import { randomUUID } from 'node:crypto';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { replaceAnnotations } from '@/db/annotations';
import { listFilesOfDocument } from '@/db/storedFiles';
import { disposing } from '@/imaging/disposing';
import { encodeJpeg, paintImage } from '@/imaging/images';
import type { SkiaApi } from '@/imaging/skia';
import { filesOfDraft, type DraftPage, type Placement } from '@/model/draft';
import type { OpenApp } from '@/store/openApp';

import { makeTemporaryFolder } from './cleanUp';
import { settle, type TestApp } from './testApp';

export const scanOf = (app: OpenApp) => app.scanStore.getState();
export const draftPages = (app: OpenApp): DraftPage[] => scanOf(app).draft?.pages ?? [];
export const idsOf = (pages: { id: string }[]) => pages.map((page) => page.id);
export const scansLeft = (app: OpenApp) => app.planStore.getState().scansLeft;
export const noticeText = (app: OpenApp) => app.messageStore.getState().notice?.text;

/** White, with a navy top left quarter. */
export function tinyPhoto(skia: SkiaApi, size = { width: 48, height: 64 }): Uint8Array {
  return disposing((own) => {
    const photo = paintImage(skia, size, (canvas) => {
      canvas.clear(skia.Color('white'));
      const navy = own(skia.Paint());
      navy.setColor(skia.Color('navy'));
      canvas.drawRect(skia.XYWHRect(0, 0, size.width / 2, size.height / 2), navy);
    });
    return encodeJpeg(own(photo), 90).bytes;
  });
}

/** A temporary file, as the camera leaves it. */
export async function cameraFile({ services }: OpenApp, bytes = tinyPhoto(services.skia)) {
  const path = `camera/${randomUUID()}.jpg`;
  await services.cache.write(path, bytes);
  return services.cache.uri(path);
}

export async function capture(app: OpenApp, placement: Placement = {}): Promise<string> {
  return scanOf(app).addCapture(await cameraFile(app), placement);
}

export async function capturePages(app: OpenApp, count: number): Promise<string[]> {
  const ids: string[] = [];
  while (ids.length < count) ids.push(await capture(app));
  return ids;
}

/** Writes files, by name, that are the user's own, and returns their paths. */
export function usersFiles(contents: Record<string, Uint8Array | string>): string[] {
  const folder = makeTemporaryFolder();
  return Object.entries(contents).map(([name, content]) => {
    writeFileSync(join(folder, name), content);
    return join(folder, name);
  });
}

export function importFiles(app: TestApp, contents: Record<string, Uint8Array | string>) {
  app.services.photos.willPick(...usersFiles(contents));
  return scanOf(app).importPhotos({});
}

/** Does what opening Review does, and waits until every page has been inspected. */
export async function review(app: OpenApp, pageId = draftPages(app)[0].id): Promise<void> {
  scanOf(app).setPageInView(pageId);
  await scanOf(app).whenIdle();
}

export async function setPro(app: TestApp, isPro: boolean): Promise<void> {
  if (isPro) app.services.billing.grantPro();
  else app.services.billing.endPro();
  await settle(app);
}

/** The stored files that nothing points at, and the ones pointed at that are not there. */
export async function fileFaults(app: OpenApp) {
  const wanted = filesOfDraft(scanOf(app).draft);
  for (const { id } of await app.db.all<{ id: string }>('SELECT id FROM documents')) {
    wanted.push(...(await listFilesOfDocument(app.db, id)));
  }
  const stored = await app.services.files.list('');
  return {
    orphaned: stored.filter((path) => !wanted.includes(path)),
    missing: wanted.filter((path) => !stored.includes(path)),
  };
}

export const NO_FILE_FAULTS = { orphaned: [], missing: [] };

/** Draws one pen stroke on a saved page. */
export function markPage({ db, services }: OpenApp, pageId: string): Promise<void> {
  const unused = { rect: null, text: null, signatureId: null, signatureStrokes: null };
  const stroke = { points: [0.1, 0.1, 0.5, 0.5], color: '#000000', strokeWidth: 0.01 };
  return db.write((transaction) =>
    replaceAnnotations(transaction, pageId, [
      { id: services.newId(), pageId, kind: 'ink', createdAt: 0, ...stroke, ...unused },
    ]),
  );
}
