import { hasNewPhotos, type Draft, type Placement } from '@/model/draft';
import { UserError } from '@/model/UserError';
import { allowsBatch, ProRequiredError, type Plan } from '@/rules/plans';

import { findPage } from './draftEdits';

/** How many photos the draft can take at this place. Throws, with the reason, if it is none. */
export function requireRoom(
  draft: Draft | null,
  placement: Placement,
  { plan, scansLeft }: { plan: Plan; scansLeft: number },
): number {
  // A scan that has begun may be finished, even if Pro lapses and leaves no scans for today.
  const hasBegun = draft !== null && hasNewPhotos(draft);
  if (!hasBegun && scansLeft === 0) throw new ProRequiredError('scansPerDay');
  if (findPage(draft, placement.retake)) return 1;

  const room = plan.pagesPerScan - (draft?.pages.length ?? 0);
  if (room > 0) return room;
  if (!allowsBatch(plan)) throw new ProRequiredError('pagesPerScan');
  throw new UserError(`Page limit reached. A scan holds up to ${plan.pagesPerScan} pages.`);
}
