import type { Reader } from '@/db/Database';
import { belongToOthers } from '@/db/sync/syncRecords';
import { includesVersion, type Bundle } from '@/model/bundle';
import type { SyncProblem } from '@/services/SyncStore';

import type { SyncContext } from '../SyncContext';
import { commitArrival, downloadImages, storeBundle, type Arrival } from './arrival';
import { localBundle } from './localBundle';
import { receiveConflict } from './receiveConflict';

function claimsOthersRows(reader: Reader, id: string, { content }: Bundle): Promise<boolean> {
  const pages = content.kind === 'document' ? content.pages : [];
  const rowIds = pages.flatMap((page) => [page, ...page.annotations]).map((row) => row.id);
  return belongToOthers(reader, id, rowIds);
}

async function receiveUpdate(context: SyncContext, arrival: Arrival): Promise<SyncProblem | null> {
  const problem = await downloadImages(context, arrival);
  if (problem) return problem;

  const { id, remote } = arrival;
  await commitArrival(context, arrival, remote, (transaction, now) =>
    storeBundle(transaction, id, remote, 'synced', now),
  );
  return null;
}

/** Takes in a version that this device has not seen. Nothing changes until all its images are here. */
export async function receiveDocument(
  context: SyncContext,
  id: string,
  remote: Bundle,
): Promise<SyncProblem | null> {
  if (await claimsOthersRows(context.db, id, remote)) return 'damaged';
  const local = await localBundle(context, id);
  if (local === 'busy') return 'busy';

  const isConflict = local !== null && !includesVersion(remote.version, local.version.id);
  if (isConflict) return receiveConflict(context, { id, local, remote });
  return receiveUpdate(context, { id, local, remote });
}
