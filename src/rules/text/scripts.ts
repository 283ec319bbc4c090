import type { Language } from '@/model/language';

const LATIN = /[a-z\u00c0-\u024f]/i;
const CYRILLIC = /[\u0400-\u052f]/;
/** Without the digits, which run from left to right. */
const ARABIC = /[\u0600-\u065f\u066e-\u06ef\u06fa-\u06ff\ufb50-\ufdff\ufe70-\ufefc]/;
const DEVANAGARI = /[\u0900-\u097f]/;
const HANGUL = /[\u1100-\u11ff\u3130-\u318f\uac00-\ud7af]/;
/** Han characters, kana, and their full-width punctuation. */
const CHINESE_OR_JAPANESE = /[\u3001-\u30ff\u3400-\u9fff\uf900-\ufaff\uff01-\uff9f]/;

const SCRIPTS: Record<Language, RegExp> = {
  en: LATIN,
  de: LATIN,
  fr: LATIN,
  es: LATIN,
  it: LATIN,
  pt: LATIN,
  ru: CYRILLIC,
  ar: ARABIC,
  hi: DEVANAGARI,
  ja: CHINESE_OR_JAPANESE,
  ko: HANGUL,
  zh: CHINESE_OR_JAPANESE,
};

export function isWrittenInLatin(language: Language): boolean {
  return SCRIPTS[language] === LATIN;
}

/** The first of `languages` that uses the word's script. Numbers and signs get the very first. */
export function languageOf(word: string, languages: Language[]): Language {
  return languages.find((language) => SCRIPTS[language].test(word)) ?? languages[0];
}

export function isRightToLeft(text: string): boolean {
  return ARABIC.test(text);
}

export function isEastAsian(text: string): boolean {
  return CHINESE_OR_JAPANESE.test(text) || HANGUL.test(text);
}

/** Chinese and Japanese are written without spaces. */
export function needsSpaceBetween(word: string, nextWord: string): boolean {
  const meetingLetters = [word.slice(-1), nextWord.slice(0, 1)];
  return !meetingLetters.every((letter) => CHINESE_OR_JAPANESE.test(letter));
}
