import { spawnSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { parseScanOptions } from '../../dev/commands/scanOptions';
import { createNodeFiles } from '../../dev/node/files';
import { makeTemporaryFolder } from '../support/cleanUp';
import { readPdf } from '../support/pdf/readPdf';

const ROOT = join(__dirname, '../..');
const INVOICE = join(ROOT, 'dev/samples/invoice.jpg');

function scan(...args: string[]) {
  const command = ['--import', 'tsx', 'dev/commands/scan.ts', ...args];
  return spawnSync(process.execPath, command, { cwd: ROOT, encoding: 'utf8' });
}

async function folderWith(...paths: string[]): Promise<string> {
  const folder = makeTemporaryFolder();
  for (const path of paths) await createNodeFiles(folder).write(path, Uint8Array.of(1));
  return folder;
}

test('the scan command turns a photo into corners, a page and a masked, searchable PDF', () => {
  const out = makeTemporaryFolder();

  const run = scan('--out', out, '--filter', 'bw', '--mask', INVOICE);

  expect(run).toMatchObject({ status: 0, stderr: '' });
  expect(JSON.parse(readFileSync(join(out, 'corners.json'), 'utf8'))[0]).toHaveLength(4);
  expect(readdirSync(join(out, 'pages'))).toEqual(['1.png']);
  const { text } = readPdf(readFileSync(join(out, 'scan.pdf')));
  expect(text).toContain('Lavender seedlings');
  expect(text).not.toContain('4111');
});

test('a reused folder keeps no result of the earlier scan, but all else', async () => {
  const out = await folderWith('pages/2.jpg', 'scan.pdf', 'pages/mine.jpg');

  scan('--out', out, '--stop-after', 'corners', INVOICE);

  expect((await createNodeFiles(out).list('')).sort()).toEqual(['corners.json', 'pages/mine.jpg']);
});

test('a photo that the results would replace is refused', async () => {
  const out = await folderWith('pages/1.jpg');

  expect(() => parseScanOptions(['--out', out, join(out, 'pages/1.jpg')])).toThrow('would replace');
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
