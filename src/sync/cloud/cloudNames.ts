import { LIBRARY_BUNDLE_ID, type CloudImage } from '@/model/bundle';
import type { CloudFolder } from '@/services/CloudDrive';

export const IMAGES_FOLDER = 'images';

const UUID = '[0-9a-f-]{36}';
const BUNDLE_NAME = new RegExp(`^(${UUID}|${LIBRARY_BUNDLE_ID})\\.(${UUID})\\.json$`);

/** Every version has a name of its own, so two devices never write different things to one file. */
export function bundleName(documentId: string, versionId: string): string {
  return `${documentId}.${versionId}.json`;
}

export function imagesFolderOf(documentId: string): string {
  return `${IMAGES_FOLDER}/${documentId}`;
}

export function cloudImageName(name: string, { sentIn }: CloudImage): string {
  return `${sentIn}.${name}`;
}

export function versionThatSent(cloudName: string): string {
  return cloudName.split('.')[0];
}

/** The version ids of each bundle, from the names alone. */
export async function listVersions(hidden: CloudFolder): Promise<Map<string, string[]>> {
  const versions = new Map<string, string[]>();
  for (const name of await hidden.list('')) {
    const [, documentId, versionId] = BUNDLE_NAME.exec(name) ?? [];
    if (documentId) versions.set(documentId, [...(versions.get(documentId) ?? []), versionId]);
  }
  return versions;
}
