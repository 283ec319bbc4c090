import { writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { listBundledFiles, PROJECT_ROOT } from '../release/bundles';
import { collectLicences } from '../release/licences';

const licences = collectLicences(listBundledFiles());
writeFileSync(join(PROJECT_ROOT, 'assets/licences.json'), `${JSON.stringify(licences, null, 2)}\n`);
console.log(`Wrote ${licences.length} licences to assets/licences.json.`);
