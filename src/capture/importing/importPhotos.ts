import { errorMessage } from '@/rules/errorMessage';
import { allowsBatch, type Plan } from '@/rules/plans';
import { countOf } from '@/rules/plural';
import type { PickedPhoto } from '@/services/Photos';
import type { Services } from '@/services/Services';

import { importPhoto } from './importPhoto';

/** More would not fit in a notice. */
const MOST_REASONS_SHOWN = 3;

interface Destination {
  plan: Plan;
  /** How many more pages it takes. */
  room: number;
  add(uprightUri: string): Promise<unknown>;
  onProgress(added: number): void;
}

export interface ImportOutcome {
  added: number;
  /** What was left out and why, or null if nothing was. */
  message: string | null;
}

function pageLimitReason(plan: Plan): string {
  const scan = allowsBatch(plan) ? 'A scan' : 'Without Pro, a scan';
  return `${scan} holds ${countOf(plan.pagesPerScan, 'page')}.`;
}

function shorten(reasons: string[]): string[] {
  const more = reasons.length - MOST_REASONS_SHOWN;
  if (more <= 0) return reasons;
  return [...reasons.slice(0, MOST_REASONS_SHOWN), `${more} more could not be read.`];
}

/** Adds picked photos in order while there is room. A bad one is skipped, and takes up none. */
export async function importPhotos(
  services: Pick<Services, 'photos'>,
  picked: PickedPhoto[],
  { plan, room, add, onProgress }: Destination,
): Promise<ImportOutcome> {
  const failures = new Set<string>();
  let added = 0;
  let ranOutOfRoom = false;

  for (const photo of picked) {
    onProgress(added);
    try {
      ranOutOfRoom = added === room;
      if (ranOutOfRoom) continue;
      const { uri } = await importPhoto(services, photo);
      await add(uri);
      added += 1;
    } catch (error) {
      failures.add(errorMessage(error));
    } finally {
      // What cannot be removed now goes at the next launch.
      await services.photos.release(photo.uri).catch(() => {});
    }
  }

  const leftOut = picked.length - added;
  if (leftOut === 0) return { added, message: null };

  const lines = shorten([...failures]);
  if (ranOutOfRoom) lines.push(pageLimitReason(plan));
  if (picked.length > 1) lines.unshift(`Left out ${leftOut} of ${picked.length} photos.`);
  return { added, message: lines.join('\n') };
}
