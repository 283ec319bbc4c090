import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { PROJECT_ROOT } from './bundles';
import project from '../../package.json';

interface Licence {
  name: string;
  licence: string;
  text: string;
}

/** What ships in the app without being an npm package. */
const OTHER_WORKS = [
  { name: 'Inter', licence: 'OFL-1.1', file: 'assets/fonts/OFL.txt' },
  { name: 'Native libraries and data', licence: 'Several', file: 'THIRD_PARTY_NOTICES.md' },
  {
    name: 'Tesseract and its language data',
    licence: 'Apache-2.0',
    file: 'modules/text-recognition/android/src/main/assets/tessdata/LICENSE.txt',
  },
];

const PACKAGE_FOLDER = /node_modules\/(?:.*node_modules\/)?(?:@[^/]+\/)?[^/]+/;

function read(...path: string[]): string {
  return readFileSync(join(PROJECT_ROOT, ...path), 'utf8').trim();
}

/** Licence files break their lines for a terminal, which a phone's screen would break again. */
function unwrap(text: string): string {
  const paragraphs = text.split(/\r?\n\s*\n/);
  return paragraphs.map((paragraph) => paragraph.replace(/\s+/g, ' ').trim()).join('\n\n');
}

function licenceOf(folder: string): Licence {
  const { name, license } = JSON.parse(read(folder, 'package.json'));
  const file = readdirSync(join(PROJECT_ROOT, folder)).find((entry) => /^licen[cs]e/i.test(entry));
  const text = file
    ? unwrap(read(folder, file))
    : `Published by its authors under the ${license} licence.`;
  return { name, licence: license, text };
}

/** Of every package with code in the bundles, and every dependency, since some are only native. */
export function collectLicences(bundledFiles: string[]): Licence[] {
  const folders = new Set([
    ...bundledFiles.flatMap((file) => file.match(PACKAGE_FOLDER) ?? []),
    ...Object.keys(project.dependencies).map((name) => `node_modules/${name}`),
  ]);
  const packages = new Map(
    [...folders]
      .sort()
      .map(licenceOf)
      .map((entry) => [entry.name, entry]),
  );
  const sorted = [...packages.values()].sort((a, b) => a.name.localeCompare(b.name, 'en'));
  const others = OTHER_WORKS.map(({ file, ...work }) => ({ ...work, text: unwrap(read(file)) }));
  return [...others, ...sorted];
}
