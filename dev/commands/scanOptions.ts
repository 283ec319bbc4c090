import { statSync } from 'node:fs';
import { resolve } from 'node:path';
import { parseArgs } from 'node:util';

import { LANGUAGES } from '@/model/language';
import { FILTERS } from '@/model/page';

import { listEarlierResults } from './scanResults';

const USAGE = `Usage: npm run scan -- --out DIR [--filter bw|enhanced|original] [--languages en,de]
         [--full-frame] [--mask] [--stop-after corners|pages] PHOTO...`;

const OPTIONS = {
  out: { type: 'string' },
  filter: { type: 'string', default: 'original' },
  languages: { type: 'string', default: 'en' },
  'full-frame': { type: 'boolean', default: false },
  mask: { type: 'boolean', default: false },
  'stop-after': { type: 'string', default: 'pdf' },
} as const;

export type ScanOptions = ReturnType<typeof parseScanOptions>;

function oneOf<Choice extends string>(choices: readonly Choice[], option: string, given: string) {
  const choice = choices.find((each) => each === given.trim());
  if (!choice) throw new Error(`--${option} takes ${choices.join(', ')}, but not “${given}”.`);
  return choice;
}

/** Checks all that it can before any work starts, and says what is wrong. */
export function parseScanOptions(args: string[]) {
  const { values, positionals } = parseArgs({ args, options: OPTIONS, allowPositionals: true });
  if (!values.out) throw new Error(`Name a folder for the results with --out.\n${USAGE}`);
  if (positionals.length === 0) throw new Error(`Name at least one photo.\n${USAGE}`);
  if (statSync(values.out, { throwIfNoEntry: false })?.isFile()) {
    throw new Error(`--out takes a folder, but “${values.out}” is a file.`);
  }
  const missing = positionals.find((file) => !statSync(file, { throwIfNoEntry: false })?.isFile());
  if (missing !== undefined) throw new Error(`There is no file “${missing}”.`);
  const earlierResults = listEarlierResults(values.out);
  const doomed = positionals.find((file) => earlierResults.includes(resolve(file)));
  if (doomed) throw new Error(`The results would replace “${doomed}”. Name another folder.`);

  return {
    photoFiles: positionals,
    out: values.out,
    filter: oneOf(FILTERS, 'filter', values.filter),
    languages: values.languages.split(',').map((code) => oneOf(LANGUAGES, 'languages', code)),
    fullFrame: values['full-frame'],
    mask: values.mask,
    stopAfter: oneOf(['corners', 'pages', 'pdf'], 'stop-after', values['stop-after']),
  };
}
