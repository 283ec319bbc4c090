import { classifyWords } from './classifyWords';
import { digitsOf, plainText } from '../text/plainText';

/** As many as a card's last four. Fewer digits match by chance. */
const TELLING_DIGITS = /\d{4,}/g;

function lettersAndDigits(text: string): string {
  return plainText(text)
    .toLowerCase()
    .replace(/[^\p{L}\d]/gu, '');
}

/**
 * The title names the file and goes into its metadata. So it loses its own sensitive numbers, and
 * whatever repeats a word that is masked on a page.
 */
export function maskTitle(title: string, maskedWords: string[]): string {
  const hiddenWords = new Set(maskedWords.map(lettersAndDigits).filter(Boolean));
  const hiddenDigits = digitsOf(plainText(maskedWords.join('')));

  function repeatsHidden(word: string): boolean {
    const numbers = plainText(word).match(TELLING_DIGITS) ?? [];
    return (
      [word, ...word.split(/[_/'’-]/)].some((part) => hiddenWords.has(lettersAndDigits(part))) ||
      numbers.some((digits) => hiddenDigits.includes(digits))
    );
  }

  const words = title.split(/\s+/);
  const kinds = classifyWords(words.map((text) => ({ text, gap: ' ' })));
  return words.filter((word, index) => kinds[index] === null && !repeatsHidden(word)).join(' ');
}
