import { pdfFileName } from '@/rules/fileName';

test.each([
  ['Lease für Müller 契約', 'Lease für Müller 契約.pdf'],
  ['Scan 10/03/2027 14:30', 'Scan 10-03-2027 14-30.pdf'],
  ['../../secrets', 'secrets.pdf'],
  ['50% off? [draft] #2\n', '50 off draft 2.pdf'],
  ['bill\u202efdp.exe', 'billfdp.exe.pdf'],
  ['CON', 'Scan CON.pdf'],
  [' ... ', 'Scan.pdf'],
])('the title %j names the file %j', (title, name) => {
  expect(pdfFileName(title)).toBe(name);
});

test('a long title is cut between characters, to fit any file system', () => {
  expect(pdfFileName('📄'.repeat(60))).toBe(`${'📄'.repeat(50)}.pdf`);
});
