import { z } from 'zod';

import { cornersSchema, rotationSchema } from './geometry';
import { filterSchema, pageSchema } from './page';

const draftPageSchema = z.object({
  id: z.uuid(),
  photoPath: z.string(),
  /** False while the photo is still the camera's own file, turned only by its EXIF. */
  isUpright: z.boolean(),
  screenCopyPath: z.string().nullable(),
  /** The whole photo at first, and the cropped page once it has been inspected. Never rotated. */
  thumbnailPath: z.string().nullable(),
  /** Null until they have been looked for. */
  corners: cornersSchema.nullable(),
  rotation: rotationSchema,
  filter: filterSchema,
  /** Whether the thumbnail, the fault and the lookalikes are those of the present corners. */
  isInspected: z.boolean(),
  fault: z.enum(['unreadable', 'noEdges', 'blank', 'blurred']).nullable(),
  /** The neighbours that it looked the same as when it was inspected. */
  lookalikeIds: z.array(z.uuid()),
  /** How a page of a saved document was when Edit pages opened. Null for a new photo. */
  saved: pageSchema
    .pick({ corners: true, rotation: true, filter: true, thumbnailPath: true })
    .nullable(),
});
export type DraftPage = z.infer<typeof draftPageSchema>;

/** The scan in progress, or the unsaved changes of Edit pages. There is one at most. */
export const draftSchema = z.object({
  /** What the quota is charged under. */
  id: z.uuid(),
  /** The document that it will become, or the one that it edits. */
  documentId: z.uuid(),
  /** The vault that was open when the scan began. */
  vaultId: z.uuid().nullable(),
  /** The document's pages when Edit pages opened. Null for a new scan. */
  savedPageIds: z.array(z.uuid()).nullable(),
  pages: z.array(draftPageSchema),
  /** The page that Undo brings back. */
  lastRemoved: z.object({ page: draftPageSchema, index: z.int() }).nullable(),
});
export type Draft = z.infer<typeof draftSchema>;

/** Where new pages go. With neither, at the end. These are also the camera route's parameters. */
export type Placement = { retake?: string; insertBefore?: string };

export function isEdit(draft: Draft): boolean {
  return draft.savedPageIds !== null;
}

export function hasNewPhotos(draft: Draft): boolean {
  return draft.pages.some((page) => page.saved === null);
}

/** The files that only the draft points at. A saved page's photo belongs to its document. */
export function filesOfDraft(draft: Draft | null): string[] {
  if (!draft) return [];
  const pages = draft.lastRemoved ? [...draft.pages, draft.lastRemoved.page] : draft.pages;
  return pages
    .flatMap((page) => [
      page.saved ? null : page.photoPath,
      page.screenCopyPath,
      page.thumbnailPath,
    ])
    .filter((path) => path !== null);
}
