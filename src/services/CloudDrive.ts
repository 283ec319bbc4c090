import type { Files } from './Files';
import type { SyncStore } from './SyncStore';

export interface LocalFile {
  files: Files;
  path: string;
}

/** Plain file storage. Files go by path, and a change may take a while to reach other devices. */
export interface CloudFolder {
  /** The names directly in a folder, or none if it is missing. The empty path is the root. */
  list(folder: string): Promise<string[]>;
  size(path: string): Promise<number>;
  /** Makes missing folders, and replaces an existing file. */
  upload(path: string, from: LocalFile): Promise<void>;
  /** False if the file has not reached this device yet. The destination must not exist. */
  download(path: string, to: LocalFile): Promise<boolean>;
  remove(path: string): Promise<void>;
  removeFolder(folder: string): Promise<void>;
}

/** What differs between iCloud, Google Drive and the fake. `createCloudStore` adds the rest. */
export interface CloudDrive extends Pick<SyncStore, 'name' | 'signIn' | 'status'> {
  hidden: CloudFolder;
  visible: CloudFolder;
}
