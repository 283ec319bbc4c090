import { z } from 'zod';

import { boxSchema } from './geometry';
import type { Page } from './page';

export const MAX_SIGNATURES = 3;

/** Each stroke is a flat list: x, y, x, y... */
const strokesSchema = z.array(z.array(z.number()));

export const signatureSchema = z.object({
  id: z.uuid(),
  /** In points on the pad. Only their shape matters. */
  strokes: strokesSchema,
  createdAt: z.number(),
});
export type Signature = z.infer<typeof signatureSchema>;

/** A mark over a page. Positions run from 0 to 1 on the finished page. */
export const annotationSchema = z.object({
  id: z.uuid(),
  pageId: z.uuid(),
  kind: z.enum(['highlight', 'ink', 'text', 'signature']),
  /** The stroke of a highlight or of ink. */
  points: z.array(z.number()).nullable(),
  /** Where text or a signature lies. */
  rect: boxSchema.nullable(),
  color: z.string(),
  /** As a share of the page's width. For text, it is the size of the letters. */
  strokeWidth: z.number(),
  text: z.string().nullable(),
  signatureId: z.uuid().nullable(),
  /** A placed signature keeps its own copy, so deleting the saved one changes no document. */
  signatureStrokes: strokesSchema.nullable(),
  createdAt: z.number(),
});
export type Annotation = z.infer<typeof annotationSchema>;

export interface AnnotatedPage extends Page {
  /** In drawing order, from the bottom up. */
  annotations: Annotation[];
}
