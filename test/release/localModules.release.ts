import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import { basename, join } from 'node:path';

import kotlin from '@ast-grep/lang-kotlin';
import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage } from '@ast-grep/napi';

import { PROJECT_ROOT } from '../../dev/release/bundles';

registerDynamicLanguage({ kotlin, swift });

const MODULES = join(PROJECT_ROOT, 'modules');
const files = readdirSync(MODULES, { recursive: true, encoding: 'utf8' });

function autolinked(platform: string): string {
  const args = [
    require.resolve('expo/bin/autolinking'),
    'resolve',
    '--platform',
    platform,
    '--json',
  ];
  return execFileSync(process.execPath, args, { cwd: PROJECT_ROOT, encoding: 'utf8' });
}

describe.each([
  { platform: 'apple', language: 'swift', extension: '.swift' },
  { platform: 'android', language: 'kotlin', extension: '.kt' },
])('on $platform', ({ platform, language, extension }) => {
  const sources = files.filter((file) => file.endsWith(extension));
  const moduleClasses = sources
    .map((file) => basename(file, extension))
    .filter((name) => name.endsWith('Module'));
  const linked = autolinked(platform);

  test.each(sources)('%s parses', (file) => {
    const tree = parse(language, readFileSync(join(MODULES, file), 'utf8'));

    const errors = tree.root().findAll({ rule: { kind: 'ERROR' } });

    expect(errors.map((error) => error.text())).toEqual([]);
  });

  test.each(moduleClasses)('%s is autolinked', (name) => {
    expect(linked).toContain(`${name}"`);
  });
});
