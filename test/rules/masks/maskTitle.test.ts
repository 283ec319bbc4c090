import { maskTitle } from '@/rules/masks/maskTitle';

test('a sensitive number leaves the title, even if no page holds it', () => {
  expect(maskTitle('Visa 4111 1111 1111 1111 front', [])).toBe('Visa front');
});

test('part of a masked number leaves the title', () => {
  expect(maskTitle('Card ending x0004', ['5500', '0000', '0000', '0004'])).toBe('Card ending');
});

test('a masked number leaves the title when the page has it in another script', () => {
  expect(maskTitle('Card 4111', ['٤١١١'])).toBe('Card');
});

test('a name under a drawn mask leaves the title', () => {
  expect(maskTitle('Eriksson’s passport', ['ERIKSSON,'])).toBe('passport');
});

test('a title that is a date and time stays as it is', () => {
  expect(maskTitle('Scan 10 Mar 2027, 14:30', ['123456789'])).toBe('Scan 10 Mar 2027, 14:30');
});
