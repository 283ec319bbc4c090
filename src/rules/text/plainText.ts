const DIGIT = /\p{Nd}/u;
const OTHER_SCRIPT_DIGITS = /(?![0-9])\p{Nd}/gu;
/** With the minus sign, and the Japanese long vowel that a dash is often read as. */
const DASHES = /[\p{Pd}−ー]/gu;
const INVISIBLE = /\p{Cf}/gu;

/** Unicode keeps each script's digits in a row of ten, from its zero. */
function digitValue(digit: string): number {
  const code = digit.codePointAt(0) ?? 0;
  let first = code;
  while (DIGIT.test(String.fromCodePoint(first - 1))) first--;
  return (code - first) % 10;
}

/** Writes the digits of every script as 0 to 9 and every dash as a hyphen, so patterns stay short. */
export function plainText(text: string): string {
  return text
    .normalize('NFKC')
    .replace(INVISIBLE, '')
    .replace(DASHES, '-')
    .replace(OTHER_SCRIPT_DIGITS, (digit) => String(digitValue(digit)));
}

export function digitsOf(text: string): string {
  return text.replace(/\D/g, '');
}
