import { existsSync, readdirSync } from 'node:fs';
import { join, resolve } from 'node:path';

export const RESULTS = { corners: 'corners.json', pages: 'pages', pdf: 'scan.pdf' };

const PAGE_NAME = /^\d+\.(jpg|png)$/;

/** The full paths of what an earlier scan may have left in `out`. All else there is the user's. */
export function listEarlierResults(out: string): string[] {
  const folder = join(out, RESULTS.pages);
  const names = existsSync(folder) ? readdirSync(folder) : [];
  const pages = names.filter((name) => PAGE_NAME.test(name)).map((name) => resolve(folder, name));
  return [resolve(out, RESULTS.corners), resolve(out, RESULTS.pdf), ...pages];
}
