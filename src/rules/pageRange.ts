import { countOf } from './plural';
import { plainText } from './text/plainText';

/** Pages count from 1. With a problem there are none. */
export interface PageRange {
  pageNumbers: number[];
  problem: string | null;
}

const SEPARATORS = /[\s,;،、]+/;
const PAGE_OR_SPAN = /^(\d+)(?:-(\d*))?$/;

function refuse(problem: string): PageRange {
  return { pageNumbers: [], problem };
}

/**
 * Reads a range as people type it: "1-3, 5", "2 – 4 6", or "7-" for the rest. Nothing means all.
 * Each page comes once, in the document's order.
 */
export function parsePageRange(typed: string, pageCount: number): PageRange {
  const parts = plainText(typed)
    .replace(/\s*-\s*/g, '-')
    .split(SEPARATORS)
    .filter(Boolean);

  const spans: { first: number; last: number }[] = [];
  for (const part of parts) {
    const match = PAGE_OR_SPAN.exec(part);
    if (!match) return refuse(`“${part}” is not a page or a range. Type pages like 1-3, 5.`);
    const [, from, to = from] = match;
    const first = Number(from);
    const last = to === '' ? pageCount : Number(to);
    const missing = [first, last].find((page) => page < 1 || page > pageCount);
    if (missing !== undefined) {
      return refuse(`There is no page ${missing}. This PDF has ${countOf(pageCount, 'page')}.`);
    }
    if (first > last) return refuse(`${part} runs backwards. Type ${last}-${first}.`);
    spans.push({ first, last });
  }

  const all = Array.from({ length: pageCount }, (_, index) => index + 1);
  const isChosen = (page: number) => spans.some(({ first, last }) => first <= page && page <= last);
  return { pageNumbers: spans.length === 0 ? all : all.filter(isChosen), problem: null };
}
