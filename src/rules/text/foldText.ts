/** A stretch of a string, in UTF-16 units. `end` is just past it. */
interface Span {
  start: number;
  end: number;
}

/** One pass over the text. Keeping the passes as data lets a match be traced back through them. */
interface Step {
  pattern: RegExp;
  replace(match: string): string;
}

// European accents, Hebrew and Arabic vowel points, the Arabic stretch, the Devanagari dot and the
// kana voicing marks. Other marks stay: in Hindi they are the vowels.
const ACCENTS = /[\u0300-\u036f\u0591-\u05bd\u0640\u064b-\u065f\u0670\u093c\u3099\u309a]/g;
const INVISIBLE = /[\p{Cf}\p{Cs}\ufe00-\ufe0f]/u;
const BLANK = /[\s\p{Cc}]/u;

/**
 * Chinese, Japanese and Korean characters each become a word of their own. Then it does not matter
 * where a line broke, and a word of two is long enough for the trigram index.
 */
const CJK_CHARACTER = /[\u3001-\u30ff\u3400-\u9fff\uac00-\ud7af]/g;

/** What people type for letters and signs that Unicode does not take apart. */
const SPELLINGS: Record<string, string> = {
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  đ: 'd',
  ł: 'l',
  '‘': "'",
  '’': "'",
  '“': '"',
  '”': '"',
  '„': '"',
  '‐': '-',
  '–': '-',
  '—': '-',
  '−': '-',
};

function plainForm(character: string): string {
  if (INVISIBLE.test(character)) return '';
  if (BLANK.test(character)) return ' ';
  // The way through upper case turns ß into ss, and both small sigmas into one.
  const caseless = character.normalize('NFKD').toLowerCase().toUpperCase().toLowerCase();
  const bare = caseless.replace(ACCENTS, '').normalize('NFC');
  return SPELLINGS[bare] ?? bare.replace(CJK_CHARACTER, ' $& ');
}

// Hermes calls out to the system for each `normalize`, so each character is worked out once.
const plainForms = new Map<string, string>();

function foldCharacter(character: string): string {
  const plain = plainForms.get(character) ?? plainForm(character);
  plainForms.set(character, plain);
  return plain;
}

const NOT_PLAIN_ASCII = /[A-Z]|[^ -~]/gu;
const REPEATED_SPACES = / {2,}/g;
/** At the end of a line, nothing tells "agree-ment" from "well-known", so both lose the hyphen. */
const HYPHEN_IN_WORD = /(?<=\p{L})- ?(?=\p{L})/gu;
const HYPHEN_AT_EDGE = /^- ?(?=\p{L})|(?<=\p{L})-$/gu;

const STEPS: Step[] = [
  { pattern: NOT_PLAIN_ASCII, replace: foldCharacter },
  { pattern: REPEATED_SPACES, replace: () => ' ' },
  { pattern: HYPHEN_IN_WORD, replace: () => '' },
];

function applyStep(text: string, { pattern, replace }: Step): string {
  return text.replace(pattern, replace);
}

/**
 * Text without its case, accents and line breaks, as search compares it. The database stores this
 * form, so a change to it needs a migration that folds everything again.
 */
export function foldText(text: string): string {
  return STEPS.reduce(applyStep, text.normalize('NFC'));
}

/** What to look for in folded text. Empty if the query holds nothing to look for. */
export function foldQuery(query: string): string {
  return foldText(query).trim().replace(HYPHEN_AT_EDGE, '');
}

/** Where a span of a step's output came from in its input. */
function traceBack(input: string, step: Step, { start, end }: Span): Span {
  for (const { 0: original, index } of input.matchAll(step.pattern)) {
    if (index >= end) break;
    const replacementEnd = index + step.replace(original).length;
    const shift = index + original.length - replacementEnd;
    start = start >= replacementEnd ? start + shift : Math.min(start, index);
    end = Math.max(end, replacementEnd) + shift;
  }
  return { start, end };
}

function findAfterSteps(text: string, term: string, [step, ...later]: Step[]): Span | null {
  if (!step) {
    const start = text.indexOf(term);
    return start < 0 ? null : { start, end: start + term.length };
  }
  const span = findAfterSteps(applyStep(text, step), term, later);
  return span && traceBack(text, step, span);
}

/** Where a folded term first stands in text that is in normal form C, but not folded. */
export function findTerm(text: string, term: string): Span | null {
  return findAfterSteps(text, term, STEPS);
}
