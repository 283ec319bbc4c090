import type { MaskKind } from '@/model/mask';

import { findSpans, type SensitiveSpan, type Span } from './spans';
import { digitsOf } from '../text/plainText';

const CARD_DIGITS = { min: 13, max: 19 };
const PHONE_DIGITS = { min: 7, max: 15 };
const MIN_ID_DIGITS = 9;

const SEPARATOR = '[ ()./·_-]{1,3}';
const MISREAD_DIGIT = '[A-Za-z?]';
/** Latin only, since Japanese, Chinese and Korean dates have a character between their numbers. */
const LETTER_OR_SIGN = '[!-/:-ÿ]';
const BETWEEN_DIGITS = `${SEPARATOR}${MISREAD_DIGIT}?|${MISREAD_DIGIT}${SEPARATOR}|${LETTER_OR_SIGN}`;
/** Digits on one line that belong together. */
const RUN = new RegExp(String.raw`\(?\+?\d(?:(?:${BETWEEN_DIGITS})?\d)*`, 'g');

const PHONE_SHAPES = [
  /^[+(0]/,
  /^(?:1[ .-])?(?:\d{3}[ .-])?\d{3}[ .-]\d{4}$/,
  /^\d{4}[ -]\d{4}$/,
  /^\d{2,3}(?:[ .-]\d\d){2,3}$/,
];
const PHONE_LABEL =
  /(?:\bt[eé]l|phone|\bmob|\bcell|\bfax|\bcall|тел|電話|电话|전화)[^\d\n]{0,12}$/i;
const LABEL_REACH = 20;

function passesLuhn(digits: string): boolean {
  const terms = [...digits].reverse().map((digit, index) => {
    const term = Number(digit) * (index % 2 === 0 ? 1 : 2);
    return term > 9 ? term - 9 : term;
  });
  return terms.reduce((sum, term) => sum + term, 0) % 10 === 0;
}

function looksLikePhone(run: Span, text: string): boolean {
  const before = text.slice(Math.max(0, run.start - LABEL_REACH), run.start);
  return PHONE_SHAPES.some((shape) => shape.test(run.text)) || PHONE_LABEL.test(before);
}

function kindOf(run: Span, text: string): MaskKind | null {
  const digits = digitsOf(run.text);
  const has = ({ min, max }: typeof CARD_DIGITS) => digits.length >= min && digits.length <= max;
  if (has(CARD_DIGITS) && passesLuhn(digits)) return 'card';
  if (has(PHONE_DIGITS) && looksLikePhone(run, text)) return 'phone';
  return digits.length >= MIN_ID_DIGITS ? 'idnum' : null;
}

/** Whether two runs are one number, rather than neighbouring cells of a table. */
function continues(first: Span, second: Span, text: string): boolean {
  const between = text.slice(first.end, second.start);
  const firstGroups = first.text.split(/\D+/);
  const secondGroups = second.text.split(/\D+/);
  const isGrouped = firstGroups.length > 1 || secondGroups.length > 1;

  if (between === '\t') {
    // A group was not recognised at all, or a form has a box for each digit.
    const groupLength = secondGroups[0].length;
    return firstGroups.at(-1)?.length === groupLength && (isGrouped || groupLength === 1);
  }
  if (between === '\n') {
    const isInSentence = text[first.start - 1] === ' ' || text[second.end] === ' ';
    return isGrouped || isInSentence;
  }
  return /^(?: ?[-)]\n|\n- ?)$/.test(between);
}

function joinBrokenRuns(runs: Span[], text: string): Span[] {
  const joined: Span[] = [];
  runs.forEach((run, index) => {
    const earlier = index > 0 && continues(runs[index - 1], run, text) ? joined.pop() : undefined;
    const { start } = earlier ?? run;
    joined.push({ start, end: run.end, text: text.slice(start, run.end) });
  });
  return joined;
}

/** Card, phone and ID numbers. Whole runs come first, so each in a list keeps its own kind. */
export function findDigitRuns(text: string): SensitiveSpan[] {
  const runs = findSpans(text, RUN);
  return [...runs, ...joinBrokenRuns(runs, text)].flatMap((run) => {
    const kind = kindOf(run, text);
    return kind ? [{ ...run, kind }] : [];
  });
}
