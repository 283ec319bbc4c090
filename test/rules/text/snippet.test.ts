import fc from 'fast-check';

import { foldQuery, foldText } from '@/rules/text/foldText';
import { snippetOf } from '@/rules/text/snippet';

function highlighted(text: string, query: string): string | undefined {
  return snippetOf(text, foldQuery(query))?.match;
}

test.each([
  ['cafe', 'Lunch at Café Noir', 'Café'],
  ['CAFÉ', 'the cafe downstairs', 'cafe'],
  ['café', 'Cafe\u0301 Noir', 'Café'],
  ['strasse', 'Große Straße 5', 'Straße'],
  ['straße', 'HAUPTSTRASSE', 'STRASSE'],
  ['stras', 'Straße', 'Straß'],
  ['oeuvre', 'main-d’Œuvre', 'Œuvre'],
  ['lodz', 'Łódź', 'Łódź'],
  ['office', 'the oﬃce is shut', 'oﬃce'],
  ["l'eau", 'de l’eau', 'l’eau'],
  ['istanbul', 'İSTANBUL', 'İSTANBUL'],
  ['οδος', 'ΟΔΌΣ', 'ΟΔΌΣ'],
  ['счет', 'Ваш СЧЁТ № 5', 'СЧЁТ'],
  ['احمد', 'السيد أَحْمَد', 'أَحْمَد'],
  ['किराय', 'मकान का किराया', 'किराया'],
  ['2027年', '２０２７ 年 ３ 月', '２０２７ 年'],
  ['ガス', 'ｶﾞｽ料金', 'ｶﾞｽ'],
  ['계약', '임대 계약서', '계약'],
  ['amount due', 'Total amount\ndue today', 'amount due'],
  ['agreement', 'this agree-\nment ends', 'agree- ment'],
  ['well-known', 'a well-\nknown fact', 'well- known'],
  ['well-', 'a well-known fact', 'well'],
  ['請求書', 'ご請求\n書です', '請求 書'],
])('%j finds its match in %j', (query, text, match) => {
  expect(highlighted(text, query)).toBe(match);
});

test.each([
  ['rent', 'your entire order'],
  ['काम', 'कम'],
  ['하', '한국'],
])('%j is not found in %j', (query, text) => {
  expect(highlighted(text, query)).toBeUndefined();
});

test('a snippet from the middle of a page starts at a word and marks both cuts', () => {
  const filler = 'alpha bravo charlie\n'.repeat(20);

  const snippet = snippetOf(`${filler}Needle ${filler}`, 'needle');

  expect(snippet).toEqual({
    before: '…alpha bravo charlie ',
    match: 'Needle',
    after: expect.stringMatching(/^ alpha bravo charlie alpha.{90,100}…$/),
  });
});

test('whatever the text, the highlighted part holds what was searched for', () => {
  const anyText = fc.string({ unit: 'grapheme-composite', maxLength: 40 });

  const property = fc.property(anyText, anyText, anyText, (before, query, after) => {
    const term = foldQuery(query);
    fc.pre(term !== '');

    const snippet = snippetOf(`${before} ${query}\n${after}`, term);

    expect(foldText(snippet!.match)).toContain(term);
  });
  fc.assert(property, { seed: 7, numRuns: 2000 });
});
