import { findTerm } from './foldText';

/** A match as it is written, with the text around it on one line. */
export interface Snippet {
  before: string;
  match: string;
  after: string;
}

/** Little enough that the match is on the first of a result's lines. */
const CHARACTERS_BEFORE = 24;
const CHARACTERS_AFTER = 120;

const LEADING_MARKS = /^\p{M}*/u;
const HALF_CHARACTERS = /\p{Cs}/gu;
const CUT_FIRST_WORD = /^\S*\s+(?=\S)/;

function oneLine(text: string): string {
  return text.replace(HALF_CHARACTERS, '').replace(/\s+/g, ' ');
}

function lastWords(text: string): string {
  if (text.length <= CHARACTERS_BEFORE) return text.trimStart();
  return `…${text.slice(-CHARACTERS_BEFORE).replace(CUT_FIRST_WORD, '')}`;
}

function firstWords(text: string): string {
  return text.length <= CHARACTERS_AFTER ? text.trimEnd() : `${text.slice(0, CHARACTERS_AFTER)}…`;
}

/** The first match of a folded term, or null if the text has none. */
export function snippetOf(storedText: string, term: string): Snippet | null {
  const text = storedText.normalize('NFC');
  const span = findTerm(text, term);
  if (!span) return null;

  // A vowel sign belongs with its letter, or it would be drawn on a dotted circle.
  const rest = text.slice(span.end).replace(LEADING_MARKS, '');
  return {
    before: oneLine(lastWords(text.slice(0, span.start))),
    match: oneLine(text.slice(span.start, text.length - rest.length)),
    after: oneLine(firstWords(rest)),
  };
}
