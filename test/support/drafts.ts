import { randomUUID } from 'node:crypto';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';

import type { SkiaApi } from '@/imaging/skia';
import type { DraftPage, Placement } from '@/model/draft';
import type { OpenApp } from '@/store/openApp';

import { makeTemporaryFolder } from './cleanUp';
import { fillBox, paintJpeg } from './paint';
import type { TestApp } from './testApp';

export const scanOf = (app: OpenApp) => app.scanStore.getState();
export const draftPages = (app: OpenApp): DraftPage[] => scanOf(app).draft?.pages ?? [];
export const idsOf = (pages: { id: string }[]) => pages.map((page) => page.id);

/** White, with a navy top left quarter. */
export function tinyPhoto(skia: SkiaApi, size = { width: 48, height: 64 }): Uint8Array {
  const quarter = { x: 0, y: 0, w: size.width / 2, h: size.height / 2 };
  return paintJpeg(skia, size, (canvas) => fillBox(skia, canvas, quarter, 'navy'));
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
