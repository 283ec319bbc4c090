import type { Box } from '@/model/geometry';
import type { OcrBlock } from '@/model/page';
import { isRightToLeft, needsSpaceBetween } from '@/rules/text/scripts';
import { splitIntoLines } from '@/rules/text/textLines';

import { alignBoxes } from './alignBoxes';

export interface PlacedWord {
  /** The characters as they stand on the page, from left to right. */
  glyphs: string;
  box: Box;
  isFollowedBySpace: boolean;
}

/** In characters. A wider gap parts the cells of a table. */
const WIDEST_CLOSED_GAP = 2;

/** A number or a Latin word, which keeps its order amid Arabic, or else one character. */
const ORDERED_PART = /[a-z\d\u0660-\u0669]+(?:[.,:/\u066b\u066c-][a-z\d\u0660-\u0669]+)*|./giu;

/** A PDF holds Arabic in the order in which it is seen, and its readers turn it back. */
function leftToRight(text: string): string {
  if (!isRightToLeft(text)) return text;
  return (text.match(ORDERED_PART) ?? []).reverse().join('');
}

/** Readers take any gap for a space, so words that need none are made to touch. */
function touchesNext(word: OcrBlock, next: OcrBlock | undefined): boolean {
  if (!next || needsSpaceBetween(word.text, next.text)) return false;
  const gap = next.box.x - (word.box.x + word.box.w);
  const characterWidth = word.box.w / word.text.length;
  return next.box.x > word.box.x && gap < WIDEST_CLOSED_GAP * characterWidth;
}

function placeLine(line: OcrBlock[]): PlacedWord[] {
  const hasArabic = line.some((word) => isRightToLeft(word.text));
  const words = hasArabic ? [...line].sort((a, b) => a.box.x - b.box.x) : line;

  return alignBoxes(words.map((word) => word.box)).map((box, index) => {
    const word = words[index];
    const next = words[index + 1];
    const touches = touchesNext(word, next);
    return {
      glyphs: leftToRight(word.text),
      box: touches ? { ...box, w: next.box.x - box.x } : box,
      isFollowedBySpace: !touches,
    };
  });
}

/** Lays out a page's words so that PDF readers find its words, spaces and lines again. */
export function placeWords(words: OcrBlock[]): PlacedWord[] {
  return splitIntoLines(words.filter((word) => word.text !== '')).flatMap(placeLine);
}
