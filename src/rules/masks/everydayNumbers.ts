const { raw } = String;

const DAY = raw`(?:0?[1-9]|[12]\d|3[01])`;
const MONTH = raw`(?:0?[1-9]|1[0-2])`;
const YEAR = raw`(?:19|20)\d\d`;
const MONTH_NAME = raw`[A-Za-zÀ-ÿА-я]{3,10}\.?`;
const TIME = raw`[0-2]?\d:[0-5]\d(?::[0-5]\d)?`;
// With dashes the year needs four digits, because 20-10-15 is as likely a bank's sort code.
const DATE = `(?:${[
  raw`(?:${DAY}[./]${MONTH}|${MONTH}[./]${DAY})[./](?:${YEAR}|\d\d)`,
  raw`(?:${DAY}-${MONTH}|${MONTH}-${DAY})-${YEAR}`,
  raw`${YEAR}[./-]${MONTH}[./-]${DAY}(?:T${TIME}Z?)?`,
].join('|')})`;

const SYMBOL = '[$€£¥₹₩₽円元원]';
const CODE = '(?<![a-z])(?:USD|EUR|GBP|CHF|JPY|CNY|INR|KRW|RUB|BRL|IDR|VND|Rp)(?![a-z])';
const CURRENCY = `(?:${SYMBOL}|${CODE})`;
const TOTAL = '(?:totale?|amount|balance|summe|gesamt|betrag|montant|итого|合計|合计|합계)';
const THOUSANDS = raw`[1-9]\d{0,2}(?:[ .]\d{3}){1,3}`;
const CENTS = raw`[.,]\d\d`;

// Around a shape that could also be part of a longer number with spaces in it.
const NO_GROUP_BEFORE = raw`(?<![\d)] )`;
const NO_GROUP_AFTER = raw`(?! \d)`;
const NO_DIALLING_CODE_BEFORE = raw`(?<!(?:\+[\d ]{2,7}|\s0\d{2,3}) )`;

const DATES = [
  raw`${NO_DIALLING_CODE_BEFORE}${DATE}(?:-${DATE})?`,
  raw`${TIME}(?:-${TIME})?`,
  // 12 March 2027; 12MAR2027; March 12, 2027
  raw`${NO_GROUP_BEFORE}${DAY}\.? ?${MONTH_NAME} ?${YEAR}${NO_GROUP_AFTER}`,
  raw`${MONTH_NAME} ${DAY}, ${YEAR}`,
  // A card's expiry: 09/28
  raw`${MONTH}/(?:${YEAR}|\d\d)${NO_GROUP_AFTER}`,
  // 2025-2027; 2025 2026 2027
  raw`${NO_GROUP_BEFORE}${YEAR}(?:[ /-]{1,3}${YEAR})+${NO_GROUP_AFTER}`,
];

const AMOUNTS = [
  // 1,234,567.89; 12,34,567; 1'234'567
  raw`\d{1,3}(?:[,'’]\d{2,3}){0,3}[,'’]\d{3}(?:\.\d\d)?`,
  // 1.234.567,89; 1 234 567,89; 1234.50
  raw`\d{1,3}(?:\.\d{3}){1,3},\d\d`,
  raw`${NO_GROUP_BEFORE}[1-9]\d{0,2}(?: \d{3}){1,2}${CENTS}`,
  raw`\d{1,9}${CENTS}`,
  // A whole amount looks like an ID number, so it needs a currency or a word such as "Total".
  raw`(?:${CURRENCY}|${TOTAL}:?)[ \t]?${THOUSANDS}${NO_GROUP_AFTER}`,
  raw`(?:${SYMBOL} ?|${TOTAL}:?[ \t])[1-9]\d{0,9}${NO_GROUP_AFTER}`,
  raw`${NO_GROUP_BEFORE}${THOUSANDS} ?${CURRENCY}(?! ?\d)`,
];

// Each must stand alone: 85.07.30-033.61 starts like a date, but is an ID number.
const EVERYDAY_NUMBER = new RegExp(
  raw`(?<!\d[.,/-]?)(?:${[...DATES, ...AMOUNTS].join('|')})(?![.,/-]?\d)`,
  'gi',
);

/** Overwrites dates, times and amounts, so that their digits count towards no pattern. */
export function withoutEverydayNumbers(text: string): string {
  return text.replace(EVERYDAY_NUMBER, (found) => '#'.repeat(found.length));
}
