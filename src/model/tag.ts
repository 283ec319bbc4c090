import { z } from 'zod';

export const MAX_TAG_NAME_LENGTH = 30;

export const tagSchema = z.object({
  id: z.uuid(),
  name: z.string().max(MAX_TAG_NAME_LENGTH),
  color: z.string(),
});
export type Tag = z.infer<typeof tagSchema>;
