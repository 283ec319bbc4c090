import { findDigitRuns } from './digitRuns';
import { withoutEverydayNumbers } from './everydayNumbers';
import { findSpans, type SensitiveSpan } from './spans';
import { digitsOf } from '../text/plainText';

const { raw } = String;

/** Capitals beside the filler "<", as at the foot of a passport. Some fillers are read as letters. */
const MACHINE_READABLE = /[A-Z\d]{2}<+[A-Z\d]{2}|[A-Z\d] ?<<+ ?[A-Z\d<]{2}/;
const LONG_LINE = /^.{20,}$/gm;

function findMachineReadableLines(text: string): SensitiveSpan[] {
  return findSpans(text, LONG_LINE)
    .filter((line) => MACHINE_READABLE.test(line.text))
    .map((line) => ({ ...line, kind: 'idnum' }));
}

const IBAN_START = raw`(?:[A-Za-z]{2}\d\d|[A-Z]{2} \d\d\b)`;
/** Only a full group can be followed by more on the next line. */
const IBAN_GAP = raw`(?:[ -]|(?<=\b\w{4})[\t\n])`;
/** A group of letters alone is a bank's code, unless it comes last: then it is the next word. */
const IBAN_GROUP = raw`(?:${IBAN_GAP}(?:[A-Z]{4}|[a-z]{4}|[A-Z]))?${IBAN_GAP}[A-Z]*\d[A-Z\d]*`;
const UNSPACED_IBAN = /\b[A-Z]{2}\d\d[A-Z\d]{10,30}\b/gi;
const SPACED_IBAN = new RegExp(raw`\b${IBAN_START}[A-Z\d]{0,4}(?:${IBAN_GROUP}){1,8}`, 'g');
const MIN_SPACED_IBAN_DIGITS = 10;

function findIbans(text: string): SensitiveSpan[] {
  const spaced = findSpans(text, SPACED_IBAN).filter(
    (span) => digitsOf(span.text).length >= MIN_SPACED_IBAN_DIGITS,
  );
  return [...findSpans(text, UNSPACED_IBAN), ...spaced].map((span) => ({ ...span, kind: 'iban' }));
}

/** Four digits, of which one may have been misread. */
const CARD_GROUP = raw`(?:\S\d\d\d|\d\S\d\d|\d\d\S\d|\d\d\d\S)`;
const CARD_GAP = raw`\W{1,3}`;
/** What follows the first group, on cards of 16 or more digits, of 13, and of 14 or 15. */
const CARD_LAYOUTS = [
  raw`(?:${CARD_GAP}${CARD_GROUP}){3,}`,
  raw`(?:${CARD_GAP}${CARD_GROUP}){2}${CARD_GAP}\d`,
  raw`${CARD_GAP}\d{6}${CARD_GAP}\d{4,5}`,
];
/** No issuer's numbers start like this, and most years and totals do. */
const NOT_AN_ISSUER = '[01789]|20';
const CARD_SHAPE = new RegExp(
  raw`(?<!\d[.,/]?)(?!${NOT_AN_ISSUER})${CARD_GROUP}(?:${CARD_LAYOUTS.join('|')})(?![.,]?\d)`,
  'g',
);
const MAX_MISREADS = 2;

/** By layout alone: a misread digit fails the Luhn check, and groups may be stacked or far apart. */
function findCardShapes(text: string): SensitiveSpan[] {
  return findSpans(text, CARD_SHAPE)
    .filter((span) => span.text.replace(/\d|[.,:]?[\s-]/g, '').length <= MAX_MISREADS)
    .map((span) => ({ ...span, kind: 'card' }));
}

const ID_SHAPES = [
  // Eight or more capitals and digits, four of them digits: X1234567, C01X00T47, 12AB34567
  /\b(?=\d*[A-Z])(?=(?:[A-Z]*\d){4})[A-Z\d]{8,}\b/g,
  /\b[A-Za-z]{1,2}\d{6,8}\b/g,
  /\b[A-Z]{1,2}[ -]\d{7,8}\b/g,
  /\b\d{8}-[A-Z]\b/g,
  // A British National Insurance number, and a US Social Security number in a form's boxes.
  /\b[A-Z]{2} \d\d \d\d \d\d [A-D]\b/g,
  /\b\d{3}\t\d\d\t\d{4}\b/g,
];

function findIdShapes(text: string): SensitiveSpan[] {
  const spans = ID_SHAPES.flatMap((shape) => findSpans(text, shape));
  return spans.map((span) => ({ ...span, kind: 'idnum' }));
}

const LOOK_ALIKES = { letters: 'OoIiLl|ZSB', digits: '0011111258' };
const WORD = /[A-Za-z\d|]+/g;
const MISREAD_NUMBER = new RegExp(raw`^(?:(?=.*\d)[\d${LOOK_ALIKES.letters}]+|[OoIiLl|]{4})$`);

/** Turns 4lll and 5OOO back into digits. */
function withLookAlikesAsDigits(text: string): string {
  const asDigit = (letter: string) => LOOK_ALIKES.digits[LOOK_ALIKES.letters.indexOf(letter)];
  return text.replace(WORD, (word) =>
    MISREAD_NUMBER.test(word) ? word.replace(/\D/g, asDigit) : word,
  );
}

/** The spans may overlap. The surest of its kind comes first. */
export function findSensitiveSpans(text: string): SensitiveSpan[] {
  const rest = withoutEverydayNumbers(text);
  return [
    ...findMachineReadableLines(text),
    ...findIbans(rest),
    ...findCardShapes(withLookAlikesAsDigits(text)),
    ...findDigitRuns(withLookAlikesAsDigits(rest)),
    ...findIdShapes(rest),
  ];
}
