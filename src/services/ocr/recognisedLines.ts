import { unionOf } from '@/rules/boxes';
import { isEastAsian } from '@/rules/scripts';

import type { RecognisedWord } from '../OcrEngine';

type Piece = Omit<RecognisedWord, 'line'>;

/** One printed line, as an engine reports it. */
export interface RecognisedLine {
  text: string;
  words: Piece[];
}

function joinPieces(first: Piece, second: Piece): Piece {
  const text = first.text + second.text;
  const sureLetters = first.confidence * first.text.length + second.confidence * second.text.length;
  return { text, box: unionOf([first.box, second.box]), confidence: sureLetters / text.length };
}

/**
 * Tesseract reports Chinese, Japanese and Korean a character or two at a time, with rough boxes.
 * Only the line's text shows where a word really ends.
 */
function wholeWords(line: RecognisedLine): Piece[] {
  const words: Piece[] = [];
  let rest = line.text;
  for (const piece of line.words.filter(({ text }) => text.trim() !== '')) {
    const last = words[words.length - 1];
    const continuesLast =
      last && rest.startsWith(piece.text) && isEastAsian(last.text) && isEastAsian(piece.text);
    if (continuesLast) words[words.length - 1] = joinPieces(last, piece);
    else words.push(piece);
    rest = rest.slice(rest.indexOf(piece.text) + piece.text.length);
  }
  return words;
}

export function wordsOfLines(lines: RecognisedLine[]): RecognisedWord[] {
  return lines.flatMap((line, index) => wholeWords(line).map((word) => ({ ...word, line: index })));
}
