import type { CloudStorage, CloudStorageScope } from 'react-native-cloud-storage';

import type { LocalFile } from '../../CloudDrive';

/** The part of react-native-cloud-storage that is used. It is handed in, so tests can script it. */
export type CloudClient = Pick<
  CloudStorage,
  | 'downloadFile'
  | 'exists'
  | 'isCloudAvailable'
  | 'mkdir'
  | 'readdir'
  | 'rmdir'
  | 'setProviderOptions'
  | 'stat'
  | 'triggerSync'
  | 'unlink'
  | 'uploadFile'
>;

export type Scopes = Record<'hidden' | 'visible', CloudStorageScope>;

/** The library takes plain paths, not file addresses. */
export function nativePath({ files, path }: LocalFile): string {
  return decodeURIComponent(files.uri(path).replace(/^file:\/\//, ''));
}

export function uploadOptions(path: string): { mimeType: string } {
  return { mimeType: path.endsWith('.pdf') ? 'application/pdf' : 'application/octet-stream' };
}
