import { needsSpaceBetween } from './scripts';

/** Splits words that are in reading order into their printed lines. */
export function splitIntoLines<Word extends { line: number }>(words: Word[]): Word[][] {
  const lines: Word[][] = [];
  for (const [index, word] of words.entries()) {
    if (word.line !== words[index - 1]?.line) lines.push([]);
    lines[lines.length - 1].push(word);
  }
  return lines;
}

function joinLine(words: { text: string }[]): string {
  return words
    .map((word) => word.text)
    .reduce((line, word) => (needsSpaceBetween(line, word) ? `${line} ${word}` : line + word));
}

/** The words as one text, with a line for each printed line. */
export function joinWords(words: { text: string; line: number }[]): string {
  return splitIntoLines(words).map(joinLine).join('\n');
}
