import fc from 'fast-check';

import { parsePageRange } from '@/rules/pageRange';

const SEEDED = { seed: 8, numRuns: 300 };

test.each([
  ['', [1, 2, 3, 4, 5, 6]],
  ['1-3, 5', [1, 2, 3, 5]],
  [' 2 – 3  6 ', [2, 3, 6]],
  ['5-', [5, 6]],
  ['4,', [4]],
  ['3; 1-3', [1, 2, 3]],
  ['٢-٣، ٥', [2, 3, 5]],
  ['２、４', [2, 4]],
])('%j chooses pages %j of six', (typed, pageNumbers) => {
  expect(parsePageRange(typed, 6)).toEqual({ pageNumbers, problem: null });
});

test.each([
  ['7', 'There is no page 7. This PDF has 6 pages.'],
  ['0-2', 'There is no page 0. This PDF has 6 pages.'],
  ['1-999999999999', 'There is no page 999999999999. This PDF has 6 pages.'],
  ['4-2', '4-2 runs backwards. Type 2-4.'],
  ['1, two', '“two” is not a page or a range. Type pages like 1-3, 5.'],
  ['1-2-3', '“1-2-3” is not a page or a range. Type pages like 1-3, 5.'],
])('%j is refused with the reason', (typed, problem) => {
  expect(parsePageRange(typed, 6)).toEqual({ pageNumbers: [], problem });
});

test('a page is chosen exactly when one of the typed spans holds it', () => {
  const span = fc.tuple(fc.integer({ min: 1, max: 40 }), fc.nat(10));
  const dash = fc.constantFrom('-', ' - ', '–', ' — ');
  const comma = fc.constantFrom(',', ', ', ' ', ' ; ');

  const isExact = fc.property(fc.array(span, { minLength: 1 }), dash, comma, (spans, to, and) => {
    const typed = spans.map(([first, more]) => `${first}${to}${first + more}`).join(and);
    const pages = spans.flatMap(([first, more]) =>
      Array.from({ length: more + 1 }, (_, step) => first + step),
    );
    expect(parsePageRange(typed, 50).pageNumbers).toEqual(
      [...new Set(pages)].sort((a, b) => a - b),
    );
  });

  fc.assert(isExact, SEEDED);
});

test('whatever is typed gives either pages or a problem', () => {
  const typing = fc.string({ unit: fc.constantFrom(...'0123456789-–, .x') });

  const isDecided = fc.property(typing, (typed) => {
    const { pageNumbers, problem } = parsePageRange(typed, 12);
    expect(pageNumbers.length > 0).toBe(problem === null);
  });

  fc.assert(isDecided, SEEDED);
});
