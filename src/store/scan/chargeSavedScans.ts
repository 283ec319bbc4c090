import { deleteUnchargedScan, listUnchargedScans } from '@/db/unchargedScans';

import type { Core } from '../Core';

/** Charging the latest scan twice counts once, so a kill between these two writes does no harm. */
export async function chargeSavedScans({ db, planStore }: Core): Promise<void> {
  for (const scanId of await listUnchargedScans(db)) {
    await planStore.getState().chargeScan(scanId);
    await db.writeQuietly((transaction) => deleteUnchargedScan(transaction, scanId));
  }
}
