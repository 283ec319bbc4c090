import { checkedName, checkedUniqueName } from '@/rules/names';

test('a name is trimmed and put on one line', () => {
  expect(checkedName('document', '  Gas\n\tbill\0 ')).toBe('Gas bill');
});

test.each(['', '   ', '\u200b\u200d'])('the empty name %j is refused', (name) => {
  expect(() => checkedName('vault', name)).toThrow('Give the vault a name.');
});

test.each([
  ['document', 120],
  ['vault', 40],
  ['tag', 30],
] as const)('the name of a %s may have %i characters and no more', (kind, limit) => {
  expect(checkedName(kind, 'x'.repeat(limit))).toHaveLength(limit);
  expect(() => checkedName(kind, 'x'.repeat(limit + 1))).toThrow(`at most ${limit} characters`);
});

test('a name of emoji alone is kept whole', () => {
  expect(checkedName('tag', '👨‍👩‍👧🇨🇭')).toBe('👨‍👩‍👧🇨🇭');
});

test('a name with too many emoji is told how they count', () => {
  expect(() => checkedName('tag', '🏠'.repeat(16))).toThrow('An emoji counts as two or more.');
});

test('a name that another has is refused in any case', () => {
  const existing = [{ id: 'a', name: 'Tax' }];

  expect(() => checkedUniqueName('tag', { id: 'b', name: ' TAX ' }, existing)).toThrow(
    'There is already a tag called “Tax”.',
  );
});

test('one of two namesakes from different devices may keep its name', () => {
  const existing = [
    { id: 'a', name: 'Home' },
    { id: 'b', name: 'Home' },
  ];

  expect(checkedUniqueName('vault', { id: 'b', name: 'HOME' }, existing)).toBe('HOME');
});
