import { millisecondsInDay } from 'date-fns/constants';

import { pdfFileName } from '@/rules/fileName';
import type { Services } from '@/services/Services';

const EXPORTS_FOLDER = 'exports';

/**
 * Stores a PDF under its title, and returns its address. Each has a folder of its own, named after
 * the time, so a mail app that reads its attachment late never gets a later export instead.
 */
export async function storeExport(
  { cache, clock, newId }: Pick<Services, 'cache' | 'clock' | 'newId'>,
  title: string,
  pdf: Uint8Array,
): Promise<string> {
  const path = `${EXPORTS_FOLDER}/${clock.now()}_${newId()}/${pdfFileName(title)}`;
  await cache.write(path, pdf);
  return cache.uri(path);
}

/** Removes exports once they are a day old, and those that a wrong clock dated in the future. */
export async function sweepOldExports({
  cache,
  clock,
}: Pick<Services, 'cache' | 'clock'>): Promise<void> {
  for (const path of await cache.list(EXPORTS_FOLDER)) {
    const [, folder] = path.split('/');
    const isRecent = Math.abs(clock.now() - parseInt(folder, 10)) < millisecondsInDay;
    if (!isRecent) await cache.remove(`${EXPORTS_FOLDER}/${folder}`);
  }
}
