import { z } from 'zod';

import { boxSchema, cornersSchema, rotationSchema } from './geometry';

export const FILTERS = ['original', 'enhanced', 'bw'] as const;
export const filterSchema = z.enum(FILTERS);
export type Filter = z.infer<typeof filterSchema>;

export const FILTER_NAMES: Record<Filter, string> = {
  original: 'Original',
  enhanced: 'Enhanced',
  bw: 'B&W',
};

/** One recognised word. A page lists them in reading order. */
export const ocrBlockSchema = z.object({
  text: z.string(),
  box: boxSchema,
  lang: z.string(),
  /** Words on one printed line share this number. */
  line: z.int(),
});
export type OcrBlock = z.infer<typeof ocrBlockSchema>;

/** How far the page queue has come with a page. It is stored, so work resumes after a restart. */
export const pageStageSchema = z.enum(['toRender', 'toRead', 'done', 'renderFailed', 'readFailed']);
export type PageStage = z.infer<typeof pageStageSchema>;

export const pageSchema = z.object({
  id: z.uuid(),
  documentId: z.uuid(),
  originalImagePath: z.string(),
  /** Null, like the thumbnail, until the page has been rendered. */
  processedImagePath: z.string().nullable(),
  thumbnailPath: z.string().nullable(),
  corners: cornersSchema,
  rotation: rotationSchema,
  filter: filterSchema,
  stage: pageStageSchema,
  ocrText: z.string(),
  ocrBlocks: z.array(ocrBlockSchema),
  /** Pixels of the processed image; 0 until there is one. */
  width: z.int(),
  height: z.int(),
});
export type Page = z.infer<typeof pageSchema>;

/** All that it takes to make the finished page from the kept photo. */
export type PageRecipe = Pick<Page, 'corners' | 'rotation' | 'filter'>;

/** A page that the queue has yet to make from its photo. */
export const UNRENDERED = {
  stage: 'toRender',
  processedImagePath: null,
  thumbnailPath: null,
  ocrText: '',
  ocrBlocks: [],
  width: 0,
  height: 0,
} satisfies Partial<Page>;
