import type { Box } from '@/model/geometry';
import type { OcrBlock } from '@/model/page';
import type { RecognisedWord } from '@/services/OcrEngine';

const MARGIN = 0.08;
const LETTER_WIDTH = 0.016;
const LINE_HEIGHT = 0.02;

/** Sets text from the top left of a page, as a typewriter would. */
export function layOutWords(text: string): RecognisedWord[] {
  return text.split('\n').flatMap((row, line) =>
    [...row.matchAll(/\S+/g)].map((match) => ({
      text: match[0],
      line,
      confidence: 0.95,
      box: {
        x: MARGIN + match.index * LETTER_WIDTH,
        y: MARGIN + line * 2 * LINE_HEIGHT,
        w: match[0].length * LETTER_WIDTH,
        h: LINE_HEIGHT,
      },
    })),
  );
}

/** The same words, as a page stores them. */
export function storedWords(text: string): OcrBlock[] {
  return layOutWords(text).map(({ confidence, ...word }) => ({ ...word, lang: 'en' }));
}

/** Mirrors the words' places, as Arabic is set. */
export function fromTheRight<Word extends { box: Box }>(words: Word[]): Word[] {
  return words.map((word) => ({ ...word, box: { ...word.box, x: 1 - word.box.x - word.box.w } }));
}
