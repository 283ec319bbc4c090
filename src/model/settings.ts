import { z } from 'zod';

import { languageSchema, type Language } from './language';
import { filterSchema } from './page';

export const THEMES = ['system', 'light', 'dark'] as const;

function defaultLanguages(locale: string): Language[] {
  const [code] = locale.split('-');
  const own = languageSchema.catch('en').parse(code);
  return own === 'en' ? ['en'] : [own, 'en'];
}

/** A setting that is missing or damaged takes its default, and leaves the others alone. */
export function settingsSchema(locale: string) {
  return z.object({
    ocrLanguages: z.array(languageSchema).min(1).catch(defaultLanguages(locale)),
    defaultFilter: filterSchema.catch('original'),
    autoCapture: z.boolean().catch(true),
    syncEnabled: z.boolean().catch(false),
    theme: z.enum(THEMES).catch('system'),
  });
}

export type Settings = z.infer<ReturnType<typeof settingsSchema>>;
