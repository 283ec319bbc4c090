import { PURGED_STAMP, type SyncRecord } from '@/db/sync/syncRecords';
import { BUNDLE_FORMAT, type Bundle, type BundleContent, type Version } from '@/model/bundle';

function historyOf({ ancestors, id }: Version): string[] {
  return [...ancestors, id];
}

export function editedVersion(id: string, base: Version | undefined): Version {
  return { id, ancestors: base ? historyOf(base) : [], edit: id };
}

/** Descends from both sides of a conflict, which tells every device that it has been settled. */
export function mergedVersion(id: string, winner: Version, loser: Version): Version {
  const ancestors = [...new Set([...historyOf(winner), ...historyOf(loser)])];
  return { id, ancestors, edit: winner.edit };
}

export function stampOf(content: BundleContent): string {
  switch (content.kind) {
    case 'document':
      return String(content.document.updatedAt);
    case 'purged':
      return PURGED_STAMP;
    case 'library':
      return JSON.stringify(content.entries);
  }
}

export function bundleOf(
  { version, images }: Pick<Bundle, 'version' | 'images'>,
  content: BundleContent,
): Bundle {
  return { format: BUNDLE_FORMAT, version, images, content };
}

export function recordOf(
  id: string,
  { version, images, content }: Bundle,
  pushed: boolean,
): SyncRecord {
  return { id, version, images, stamp: stampOf(content), pushed };
}
