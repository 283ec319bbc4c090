import fc from 'fast-check';

import { findMaskRegions } from '@/rules/masks/findMaskRegions';

import { layOutWords } from '../../support/words';

const SEEDED = { seed: 8, numRuns: 300 };

function regionsIn(text: string) {
  const ocrBlocks = layOutWords(text).map((word) => ({ ...word, lang: 'en' }));
  return findMaskRegions({ id: 'page', width: 2100, height: 2970, ocrBlocks });
}

function maskedIn(text: string): string {
  return regionsIn(text)
    .map((region) => region.matchedText)
    .join(' ');
}

test.each([
  ['card', '4111 1111 1111 1111'],
  ['card', '4111111111111111'],
  ['card', '5500–0000–0000–0004'],
  ['card', '3782 822463 10005'],
  ['card', '4222222222222'],
  ['iban', 'DE89 3704 0044 0532 0130 00'],
  ['iban', 'GB29 NWBK 6016 1331 9268 19'],
  ['iban', 'gb29 nwbk 6016 1331 9268 19'],
  ['iban', 'FR14 2004 1010 0505 0001 3M02 606'],
  ['iban', 'MT84 MALT 0110 0001 2345 MTLC AST0 01S'],
  ['iban', 'IT60 X 05428 11101 000000123456'],
  ['iban', 'NL91ABNA0417164300'],
  ['iban', 'AB12CDEFGHIJKL'],
  ['idnum', '123456789'],
  ['idnum', '123-45-6789'],
  ['idnum', '123.456.789-09'],
  ['idnum', '756.1234.5678.97'],
  ['idnum', '85.07.30-033.61'],
  ['idnum', '850730/1234'],
  ['idnum', '2345 6789 0123'],
  ['idnum', 'X1234567'],
  ['idnum', 'C01X00T47'],
  ['idnum', '12AB34567'],
  ['idnum', '12345678-Z'],
  ['idnum', 'QQ 12 34 56 C'],
  ['phone', '+44 20 7946 0958'],
  ['phone', '+49 (0)30 / 901820'],
  ['phone', '(415) 555-0142'],
  ['phone', '415.555.0142'],
  ['phone', '555-0142'],
  ['phone', '01.23.45.67.89'],
  ['phone', '22 33 44 55'],
  ['phone', '0475 26.05.10'],
  ['phone', '(03) 1966 2071'],
])('the %s %s is masked, and the words around it are not', (kind, number) => {
  expect(regionsIn(`Please use ${number} from today`)).toMatchObject([
    { kind, matchedText: number },
  ]);
});

test.each([
  '10.03.2027',
  '03/10/2027 14:30:05',
  '2027-03-10T14:30:05Z',
  '01.03.2027 - 31.03.2027',
  '01.03.2027-31.03.2027',
  '10 March 2027\n10115 Berlin',
  '2024 2025 2026 2027',
  'Season 2026-2027',
  '2027年12月10日14時30分',
  '12AUG1974',
  '09:00-17:30 10:00-14:00',
  '1.50 2.50 3.50 4.50',
  '2 1250.00 2500.00',
  '$1,234,567,890.00',
  '1.234.567,89 €',
  '1 234 567,89',
  "CHF 1'234'567.50",
  '₹12,34,56,789',
  'Rp 125.000.000',
  'Total: 125000000',
  '$100 $200 $300 $400',
  '12500\n13750\n26250',
  '1200\n1500\n3000\n5700',
  'Chairs       12       1500       18000',
  'ISO9001 and COVID-19',
])('the everyday numbers in %j are not masked', (text) => {
  expect(maskedIn(text)).toBe('');
});

test.each([
  ['a line break', 'Card 4111 1111\n1111 1111 thanks', '4111 1111 1111 1111'],
  ['a dash and a line break', 'SSN 123-45-\n6789 thanks', '123-45- 6789'],
  ['a line break without any gap', 'Number 12345\n6789 thanks', '12345 6789'],
  ['a line break in an IBAN', 'Pay GB29 NWBK\n6016 1331 9268 19', 'GB29 NWBK 6016 1331 9268 19'],
  ['groups stacked on a card', '4111\n1111\n1111\n1111', '4111 1111 1111 1111'],
  ['groups far apart', '4111       1111       1111       1111', '4111 1111 1111 1111'],
  ['the far groups of a short card', '4222       2222       2222       2', '4222 2222 2222 2'],
  ['a group that was not recognised', '4111 1111       1111', '4111 1111 1111'],
  ['gaps in the wrong places', '41 11111 1 1111111 1', '41 11111 1 1111111 1'],
  ['the boxes of a form', [...'123456789'].join('       '), '1 2 3 4 5 6 7 8 9'],
])('a number is found across %s', (_, text, number) => {
  expect(maskedIn(text)).toBe(number);
});

test.each([
  ['an expiry date', '4111 1111 1111 1111 12/28'],
  ['a date', '10.03.2027 4111 1111 1111 1111'],
  ['a price', '4111 1111 1111 1111 1249.99'],
])('a card number beside %s is masked without it', (_, text) => {
  expect(maskedIn(text)).toBe('4111 1111 1111 1111');
});

test.each([
  '4lll llll llll llll',
  '55OO OOOO OOOO OOO4',
  '4111, 1111. 1111 1111',
  '4111 1:11 1111 1111',
  '4111 © 1111 1111 1111',
])('a card number misread as %s is masked', (number) => {
  expect(maskedIn(`Visa ${number}`)).toBe(number);
});

test.each([
  ['Arabic', '٤١١١ ١١١١ ١١١١ ١١١١'],
  ['Persian', '۰۹۱۲۳۴۵۶۷۸۹'],
  ['Devanagari', '२३४५ ६७८९ ०१२३'],
  ['full-width', '０３ー１２３４ー５６７８'],
])('a number in %s digits is masked', (_, number) => {
  expect(maskedIn(number)).toBe(number);
});

test('a word that only starts like a currency does not make a number an amount', () => {
  expect(maskedIn('241 798 730 Europe')).toBe('241 798 730');
});

test('a short number is masked when it is labelled as a phone number', () => {
  expect(maskedIn('Order 7654321\nTel: 9018205')).toBe('9018205');
});

test('both machine-readable lines of a passport are masked whole, with the name', () => {
  const lines = [
    'P<UTOERIKSSON<<ANNA <MARIA<<<<KKccc',
    'L898902C36UTO7408122F1204159ZE184226B<<<<<10',
  ];

  expect(maskedIn(['Passport', ...lines].join('\n'))).toBe(lines.join(' '));
});

test('a region reaches beyond its words on every side', () => {
  const [{ box: word }] = layOutWords('123456789');

  const [{ box }] = regionsIn('123456789');

  expect(box.x).toBeLessThan(word.x);
  expect(box.y).toBeLessThan(word.y);
  expect(box.x + box.w).toBeGreaterThan(word.x + word.w);
  expect(box.y + box.h).toBeGreaterThan(word.y + word.h);
});

const digits = (minLength: number, maxLength = minLength) =>
  fc.string({ unit: fc.constantFrom(...'0123456789'), minLength, maxLength });

const inFours = (number: string, gap: string) => number.match(/.{1,4}/g)!.join(gap);

test('any run of nine or more digits is masked', () => {
  const isMasked = fc.property(digits(9, 30), (number) => {
    expect(maskedIn(`Reference ${number} applies`)).toBe(number);
  });

  fc.assert(isMasked, SEEDED);
});

test('any card number is masked whole, whichever digit is misread and as whatever', () => {
  const card = fc
    .tuple(fc.constantFrom('3', '4', '5', '6'), digits(15))
    .map((parts) => parts.join(''));
  const misreading = fc.constantFrom(...'0123456789OlISBGTAZgqe$%&?!|');
  const gap = fc.constantFrom(' ', '-', '');

  const isMasked = fc.property(card, fc.nat(15), misreading, gap, (number, at, wrong, between) => {
    const read = inFours(number.slice(0, at) + wrong + number.slice(at + 1), between);
    expect(maskedIn(`Paid with ${read} today`)).toBe(read);
  });

  fc.assert(isMasked, SEEDED);
});

test('any IBAN is masked whole, with or without its spaces', () => {
  const bank = fc.constantFrom('', 'NWBK');

  const isMasked = fc.property(
    digits(2),
    bank,
    digits(10, 26),
    fc.constantFrom(' ', ''),
    (check, code, account, gap) => {
      const iban = inFours(`GB${check}${code}${account}`, gap);
      expect(maskedIn(`IBAN ${iban} BIC NWBKGB2L`)).toBe(iban);
    },
  );

  fc.assert(isMasked, SEEDED);
});

test('no date is masked, even with a time and a price beside it', () => {
  const date = fc.date({ min: new Date('1930'), max: new Date('2090'), noInvalidDate: true });
  const locale = fc.constantFrom('en-GB', 'en-US', 'de-DE', 'de-CH', 'nl-NL', 'sv-SE', 'ja-JP');

  const staysVisible = fc.property(date, fc.nat(99_999_999), locale, (day, cents, where) => {
    const time = day.toISOString().slice(11, 16);
    const price = (cents / 100).toLocaleString(where, { minimumFractionDigits: 2 });
    expect(maskedIn(`${day.toLocaleDateString(where, { timeZone: 'UTC' })} ${time} ${price}`)).toBe(
      '',
    );
  });

  fc.assert(staysVisible, SEEDED);
});
