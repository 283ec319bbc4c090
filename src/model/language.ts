import { z } from 'zod';

export const languageSchema = z.enum([
  'en',
  'de',
  'fr',
  'es',
  'it',
  'pt',
  'ru',
  'ar',
  'hi',
  'ja',
  'ko',
  'zh',
]);
export type Language = z.infer<typeof languageSchema>;

/** The languages that Flatleaf ships. A device offers those that its engine can read. */
export const LANGUAGES = languageSchema.options;

export const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  de: 'German',
  fr: 'French',
  es: 'Spanish',
  it: 'Italian',
  pt: 'Portuguese',
  ru: 'Russian',
  ar: 'Arabic',
  hi: 'Hindi',
  ja: 'Japanese',
  ko: 'Korean',
  zh: 'Chinese',
};
