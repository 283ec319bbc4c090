import type { MaskKind } from '@/model/mask';

/**
 * A stretch of a page's text. In that text a space parts words, a tab parts words that stand far
 * apart, as in a table, and a line feed parts lines.
 */
export interface Span {
  text: string;
  start: number;
  end: number;
}

export interface SensitiveSpan extends Span {
  kind: MaskKind;
}

export function findSpans(text: string, pattern: RegExp): Span[] {
  return [...text.matchAll(pattern)].map((match) => ({
    text: match[0],
    start: match.index,
    end: match.index + match[0].length,
  }));
}
