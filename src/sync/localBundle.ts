import type { Transaction } from '@/db/Database';
import { getSyncRecord, isDocumentBusy, putSyncRecord } from '@/db/syncRecords';
import { imageNamesOf, type Bundle } from '@/model/bundle';

import { readDocumentContent } from './documentContent';
import { bundleOf, editedVersion, recordOf, stampOf } from './versions';

/**
 * This device's side of a document. Edits since the last sync become a new version here, before
 * anything is uploaded, so that after a crash the device never takes its own upload for a rival.
 */
export async function localBundle(
  transaction: Transaction,
  id: string,
  newId: () => string,
): Promise<Bundle | 'busy' | 'unknown'> {
  if (await isDocumentBusy(transaction, id)) return 'busy';

  const content = await readDocumentContent(transaction, id);
  const held = await getSyncRecord(transaction, id);
  if (!held && content.kind === 'purged') return 'unknown';
  if (held?.stamp === stampOf(content)) return bundleOf(held, content);

  const unfinishedId = held?.pushed ? null : held?.version.id;
  const names = imageNamesOf(content);
  const inCloud = Object.entries(held?.images ?? {}).filter(
    ([name, { sentIn }]) => names.includes(name) && sentIn !== unfinishedId,
  );

  const version = editedVersion(newId(), held?.version);
  const bundle = bundleOf({ version, images: Object.fromEntries(inCloud) }, content);
  await putSyncRecord(transaction, recordOf(id, bundle, false));
  return bundle;
}
