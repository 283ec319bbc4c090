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

const LAYOUT = { columnsAndBlocks: '3', singleColumn: '4' };

/** Android and the stand-ins both set these, so that what is measured off the phone holds on it. */
export function tesseractVariables(languages: Language[]): Record<string, string> {
  // The search for columns takes Korean's stacked letters for vertical lines, and loses whole rows.
  const layout = languages.includes('ko') ? LAYOUT.singleColumn : LAYOUT.columnsAndBlocks;
  return {
    tessedit_pageseg_mode: layout,
    // A row with many dots would be dropped as noise, though it may be Arabic or a filled-in form.
    textord_noise_rejrows: '0',
    // A line's text then has spaces only where they are printed.
    preserve_interword_spaces: '1',
  };
}
