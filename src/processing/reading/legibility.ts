import type { RecognisedWord } from '@/services/OcrEngine';

/** An engine is often sure of a stray letter or two, so only longer words count as sure. */
const SURE = { confidence: 0.75, length: 3 };
/** Upright pages have about half their letters in sure words or more, and upturned ones a tenth. */
const SURE_SHARE_OF_GOOD_READING = 0.25;
/** Fewer letters than this say nothing about which way up a page is. */
const TELLING_LETTERS = 10;
const CLEARLY_BETTER = 2;

/** Below this a word is almost always a speck, a rule or part of a picture. */
const CONFIDENCE_FLOOR = 0.1;
/** Digits, and the filler of a passport's machine-readable lines. */
const MAY_NEED_A_MASK = /[\p{Nd}<]/u;

function countLetters(words: RecognisedWord[]): number {
  return words.reduce((count, word) => count + word.text.length, 0);
}

function countSureLetters(words: RecognisedWord[]): number {
  return countLetters(
    words.filter((word) => word.confidence >= SURE.confidence && word.text.length >= SURE.length),
  );
}

export function readsWell(words: RecognisedWord[]): boolean {
  return countSureLetters(words) > SURE_SHARE_OF_GOOD_READING * countLetters(words);
}

export function readsClearlyBetter(words: RecognisedWord[], others: RecognisedWord[]): boolean {
  const needed = Math.max(TELLING_LETTERS, CLEARLY_BETTER * countSureLetters(others));
  return readsWell(words) && countSureLetters(words) >= needed;
}

/** Card and passport numbers often score near zero, and a word that is dropped cannot be masked. */
export function isWorthKeeping(word: RecognisedWord): boolean {
  return word.confidence >= CONFIDENCE_FLOOR || MAY_NEED_A_MASK.test(word.text);
}
