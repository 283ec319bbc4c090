import {
  getSyncRecord,
  isDocumentBusy,
  putSyncRecord,
  type SyncRecord,
} from '@/db/sync/syncRecords';
import { imageNamesOf, type Bundle, type BundleContent } from '@/model/bundle';

import type { SyncContext } from '../SyncContext';
import { bundleOf, editedVersion, recordOf, stampOf } from '../versions';
import { readDocumentContent } from './documentContent';

/** Those that a new version need not upload. An unfinished upload's own may not have arrived. */
function imagesInCloud({ images, version, pushed }: SyncRecord, content: BundleContent) {
  const used = imageNamesOf(content);
  const arrived = Object.entries(images).filter(
    ([, { sentIn }]) => pushed || sentIn !== version.id,
  );
  return Object.fromEntries(arrived.filter(([name]) => used.includes(name)));
}

/**
 * This device's side of a document, or null if it has never had it. Edits since the last sync are
 * recorded as a new version before any upload, so a device never takes its own for a rival's.
 */
export function localBundle(
  { db, services }: SyncContext,
  id: string,
): Promise<Bundle | null | 'busy'> {
  return db.writeQuietly(async (transaction) => {
    if (await isDocumentBusy(transaction, id)) return 'busy';

    const content = await readDocumentContent(transaction, id, services.clock.now());
    const held = await getSyncRecord(transaction, id);
    if (!held && content.kind === 'purged') return null;
    if (held?.stamp === stampOf(content)) return bundleOf(held, content);

    const version = editedVersion(services.newId(), held?.version);
    const images = held ? imagesInCloud(held, content) : {};
    const edited = bundleOf({ version, images }, content);
    await putSyncRecord(transaction, recordOf(id, edited, false));
    return edited;
  });
}
