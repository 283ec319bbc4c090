import { z } from 'zod';

import { annotationSchema, signatureSchema } from './annotation';
import { documentSchema } from './document';
import { pageSchema } from './page';
import { tagSchema } from './tag';
import { vaultSchema } from './vault';

/** docs/sync.md describes the format. A change that older apps would misread must raise this. */
export const BUNDLE_FORMAT = 1;

/** Vaults, tags and signatures travel as one more bundle, under this id. */
export const LIBRARY_BUNDLE_ID = 'library';

/** Versions know their past, so no clock is needed to tell an update from a conflict. */
const versionSchema = z.object({
  id: z.uuid(),
  ancestors: z.array(z.uuid()),
  /** The version in which this content was made. It differs from `id` after a merge. */
  edit: z.uuid(),
});
export type Version = z.infer<typeof versionSchema>;

/** An id and an extension, so that nothing in a bundle can point outside its document's folder. */
const imageNameSchema = z.string().regex(/^[0-9a-f-]{36}\.(jpg|png)$/);

const cloudImageSchema = z.object({
  size: z.int(),
  checksum: z.string(),
  /** The version that it was uploaded with, which is part of its name in the cloud. */
  sentIn: z.uuid(),
});
export type CloudImage = z.infer<typeof cloudImageSchema>;

export const libraryItemSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('vault'), fields: vaultSchema }),
  z.object({ kind: z.literal('tag'), fields: tagSchema }),
  z.object({ kind: z.literal('signature'), fields: signatureSchema }),
]);
export type LibraryItem = z.infer<typeof libraryItemSchema>;

const libraryEntrySchema = z
  .object({
    id: z.uuid(),
    /** Null once it has been deleted. */
    item: libraryItemSchema.nullable(),
    /** Counts deletions and revivals. */
    life: z.int(),
    /** Grows with each edit of a field within this life. */
    revisions: z.record(z.string(), z.int()),
  })
  .refine(({ id, item }) => item === null || item.fields.id === id);
export type LibraryEntry = z.infer<typeof libraryEntrySchema>;

const bundlePageSchema = pageSchema
  .omit({
    documentId: true,
    originalImagePath: true,
    processedImagePath: true,
    thumbnailPath: true,
  })
  .extend({
    original: imageNameSchema,
    processed: imageNameSchema.nullable(),
    thumbnail: imageNameSchema.nullable(),
    annotations: z.array(annotationSchema.omit({ pageId: true })),
  });
export type BundlePage = z.infer<typeof bundlePageSchema>;

const documentContentSchema = z.object({
  kind: z.literal('document'),
  document: documentSchema.omit({ id: true, pageIds: true, pdfPath: true, syncState: true }),
  pages: z.array(bundlePageSchema),
  /** Its vault and tags, so that it never arrives ahead of its vault's lock. */
  entries: z.array(libraryEntrySchema),
});
export type DocumentContent = z.infer<typeof documentContentSchema>;

export const bundleSchema = z.object({
  format: z.literal(BUNDLE_FORMAT),
  version: versionSchema,
  images: z.record(imageNameSchema, cloudImageSchema),
  content: z.discriminatedUnion('kind', [
    documentContentSchema,
    z.object({ kind: z.literal('purged') }),
    z.object({ kind: z.literal('library'), entries: z.array(libraryEntrySchema) }),
  ]),
});
export type Bundle = z.infer<typeof bundleSchema>;
export type BundleContent = Bundle['content'];

export function imageNamesOf(content: BundleContent): string[] {
  if (content.kind !== 'document') return [];
  const names = content.pages.flatMap((page) => [page.original, page.processed, page.thumbnail]);
  return names.filter((name) => name !== null);
}

/** Whether `id` is this version or one that it descends from. */
export function includesVersion(version: Version, id: string): boolean {
  return version.id === id || version.ancestors.includes(id);
}
