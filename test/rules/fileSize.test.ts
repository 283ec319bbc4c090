import { roughFileSize } from '@/rules/fileSize';

test.each([
  [12, '1 KB'],
  [343_000, '340 KB'],
  [999_000, '1 MB'],
  [2_440_000, '2.4 MB'],
])('%d bytes read as %s', (byteCount, size) => {
  expect(roughFileSize(byteCount)).toBe(size);
});
