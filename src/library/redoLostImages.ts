import type { Database } from '@/db/Database';
import { listShownPages } from '@/db/pages';
import { requeueImage } from '@/db/processing/pageStages';
import { isLost } from '@/services/Files';
import type { Services } from '@/services/Services';

/** Has the page queue make lost images again from their photos. Says whether there were any. */
export async function redoLostImages(
  { db, services }: { db: Database; services: Pick<Services, 'files' | 'clock'> },
  documentId: string,
): Promise<boolean> {
  let foundAny = false;
  for (const { processedImagePath: path } of await listShownPages(db, documentId)) {
    if (path === null || !(await isLost(services.files, path))) continue;
    const now = services.clock.now();
    await db.write((transaction) => requeueImage(transaction, documentId, path, now));
    foundAny = true;
  }
  return foundAny;
}
