import type { Language } from '@/model/language';

/** The names of the language files. */
export const TESSERACT_CODES: Record<Language, string> = {
  en: 'eng',
  de: 'deu',
  fr: 'fra',
  es: 'spa',
  it: 'ita',
  pt: 'por',
  ru: 'rus',
  ar: 'ara',
  hi: 'hin',
  ja: 'jpn',
  ko: 'kor',
  zh: 'chi_sim',
};

/** Android and the stand-ins both set these, so that what is measured off the phone holds on it. */
export const TESSERACT_VARIABLES: Record<string, string> = {
  // Finds columns and blocks. The default takes the whole page for one block.
  tessedit_pageseg_mode: '3',
  // A line's text then has spaces only where they are printed, which Korean needs.
  preserve_interword_spaces: '1',
};
