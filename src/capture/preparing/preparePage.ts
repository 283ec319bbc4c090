import type { Draft, DraftPage } from '@/model/draft';
import type { Services } from '@/services/Services';

import { LONG_SIDE } from '../photoSizes';
import { inspectPage, type InspectionServices } from './inspectPage';

export type PreparationServices = InspectionServices & Pick<Services, 'photos'>;

/** Whether the copies that native code makes, off the JavaScript thread, are still to come. */
export function needsCopies(page: DraftPage): boolean {
  return !page.screenCopyPath || (!page.thumbnailPath && !page.saved);
}

export function isPrepared(page: DraftPage): boolean {
  return page.fault === 'unreadable' || (page.isInspected && !needsCopies(page));
}

/**
 * Takes a page one step on: an upright photo, a screen copy, a thumbnail, and last the inspection.
 * Each step writes one new file at `path`, and returns the changes that point the page at it.
 */
export async function takeNextStep(
  services: PreparationServices,
  draft: Draft,
  page: DraftPage,
  path: string,
): Promise<Partial<DraftPage>> {
  const { photos, files } = services;

  async function copy(fromPath: string, longSide: number): Promise<void> {
    const { uri } = await photos.toUprightJpeg(files.uri(fromPath), longSide);
    await files.moveIn(uri, path);
  }

  if (!page.isUpright) {
    await copy(page.photoPath, LONG_SIDE.original);
    return { photoPath: path, isUpright: true };
  }
  if (!page.screenCopyPath) {
    await copy(page.photoPath, LONG_SIDE.screenCopy);
    return { screenCopyPath: path };
  }
  if (needsCopies(page)) {
    await copy(page.screenCopyPath, LONG_SIDE.thumbnail);
    return { thumbnailPath: path };
  }

  const index = draft.pages.indexOf(page);
  const neighbours = draft.pages.filter((_, other) => Math.abs(other - index) === 1);
  const { thumbnail, ...findings } = await inspectPage(
    services,
    page.screenCopyPath,
    page.corners,
    neighbours,
  );
  await files.write(path, thumbnail);
  return { ...findings, thumbnailPath: path, isInspected: true };
}
