import { z } from 'zod';

export const MAX_TITLE_LENGTH = 120;

/** Times here and in the other records are milliseconds since 1970. */
export const documentSchema = z.object({
  id: z.uuid(),
  title: z.string().max(MAX_TITLE_LENGTH),
  vaultId: z.uuid(),
  /** Who picked the vault. While nobody has, the words on the first page will. */
  filedBy: z.enum(['nobody', 'words', 'user']),
  tagIds: z.array(z.uuid()),
  pageIds: z.array(z.uuid()),
  createdAt: z.number(),
  updatedAt: z.number(),
  /** The whole document with its annotations. Null asks the page queue to write it again. */
  pdfPath: z.string().nullable(),
  ocrState: z.enum(['pending', 'running', 'done', 'failed']),
  syncState: z.enum(['local', 'uploading', 'synced', 'conflict']),
  deletedAt: z.number().nullable(),
});
export type ScanDocument = z.infer<typeof documentSchema>;
