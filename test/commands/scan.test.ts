import { spawnSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { parseScanOptions } from '../../dev/commands/scanOptions';
import { makeTemporaryFolder } from '../support/cleanUp';
import { readPdf } from '../support/pdf/readPdf';

const ROOT = join(__dirname, '../..');
const INVOICE = join(ROOT, 'dev/samples/invoice.jpg');

test('the scan command turns a photo into corners, a page and a masked, searchable PDF', () => {
  const out = makeTemporaryFolder();
  const args = ['--out', out, '--filter', 'bw', '--mask', INVOICE];

  const run = spawnSync(process.execPath, ['--import', 'tsx', 'dev/commands/scan.ts', ...args], {
    cwd: ROOT,
    encoding: 'utf8',
  });

  expect(run).toMatchObject({ status: 0, stderr: '' });
  expect(JSON.parse(readFileSync(join(out, 'corners.json'), 'utf8'))[0]).toHaveLength(4);
  expect(readdirSync(join(out, 'pages'))).toEqual(['1.png']);
  const { text } = readPdf(readFileSync(join(out, 'scan.pdf')));
  expect(text).toContain('Lavender seedlings');
  expect(text).not.toContain('4111');
});

test.each([
  ['no folder', [INVOICE], /--out/],
  ['a file as the folder', ['--out', INVOICE, INVOICE], /takes a folder/],
  ['no photo', ['--out', 'results'], /at least one photo/],
  ['a missing photo', ['--out', 'results', 'gone.jpg'], /no file “gone.jpg”/],
  ['an unknown filter', ['--out', 'results', '--filter', 'sepia', INVOICE], /not “sepia”/],
  ['an unknown language', ['--out', 'results', '--languages', 'en,xx', INVOICE], /not “xx”/],
  ['an unknown step', ['--out', 'results', '--stop-after', 'tea', INVOICE], /not “tea”/],
])('%s is refused with the reason', (_, args, reason) => {
  expect(() => parseScanOptions(args)).toThrow(reason);
});
