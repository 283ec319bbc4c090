import { unionOf } from '@/rules/geometry/boxes';
import { isEastAsian, needsSpaceBetween } from '@/rules/text/scripts';

import type { RecognisedWord } from '../OcrEngine';

type Piece = Omit<RecognisedWord, 'line'>;

/** One printed line, as an engine reports it. */
export interface RecognisedLine {
  text: string;
  words: Piece[];
}

/** Text without spaces is kept in runs of about this length, so that a line still has a direction. */
const LONGEST_RUN = 5;

/** Tesseract puts these unseen marks around Latin words amid Arabic, where they spoil a search. */
function withoutDirectionMarks(text: string): string {
  return text.replace(/[\u200e\u200f]/g, '');
}

function joinPieces(first: Piece, second: Piece): Piece {
  const text = first.text + second.text;
  const sureLetters = first.confidence * first.text.length + second.confidence * second.text.length;
  return { text, box: unionOf([first.box, second.box]), confidence: sureLetters / text.length };
}

function mayJoin(first: Piece, second: Piece): boolean {
  const isLongEnough =
    first.text.length >= LONGEST_RUN && !needsSpaceBetween(first.text, second.text);
  return isEastAsian(first.text) && isEastAsian(second.text) && !isLongEnough;
}

/**
 * Tesseract reports Chinese, Japanese and Korean a character or two at a time, with rough boxes.
 * Only the line's text shows where a word really ends.
 */
function wholeWords(line: RecognisedLine): Piece[] {
  const pieces = line.words
    .map((piece) => ({ ...piece, text: withoutDirectionMarks(piece.text).trim() }))
    .filter((piece) => piece.text !== '');

  const words: Piece[] = [];
  let rest = withoutDirectionMarks(line.text);
  for (const piece of pieces) {
    const last = words[words.length - 1];
    if (last && rest.startsWith(piece.text) && mayJoin(last, piece)) {
      words[words.length - 1] = joinPieces(last, piece);
    } else {
      words.push(piece);
    }
    rest = rest.slice(rest.indexOf(piece.text) + piece.text.length);
  }
  return words;
}

export function wordsOfLines(lines: RecognisedLine[]): RecognisedWord[] {
  return lines.flatMap((line, index) => wholeWords(line).map((word) => ({ ...word, line: index })));
}
