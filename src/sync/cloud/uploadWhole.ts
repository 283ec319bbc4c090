import type { CloudFolder, LocalFile } from '@/services/CloudDrive';

/** An upload that fails can leave an empty file behind, so its size is checked. */
export async function uploadWhole(
  folder: CloudFolder,
  path: string,
  from: LocalFile,
): Promise<void> {
  await folder.upload(path, from);
  if ((await folder.size(path)) !== (await from.files.size(from.path))) {
    await folder.remove(path);
    throw new Error('An upload did not arrive whole.');
  }
}
