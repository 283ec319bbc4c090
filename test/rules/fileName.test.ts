import { pdfFileName } from '@/rules/fileName';
import { roughFileSize } from '@/rules/fileSize';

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

test.each([
  [12, '1 KB'],
  [343_000, '340 KB'],
  [999_000, '1 MB'],
  [2_440_000, '2.4 MB'],
])('%d bytes read as %s', (byteCount, size) => {
  expect(roughFileSize(byteCount)).toBe(size);
});
