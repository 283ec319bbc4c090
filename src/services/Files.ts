/** One folder of the app's own. Paths are relative, since iOS moves the folder between launches. */
export interface Files {
  /** The address by which images, the share sheet and native code reach a file. Never store it. */
  uri(path: string): string;
  read(path: string): Promise<Uint8Array>;
  /** Like `moveIn` and `copy`, this makes missing folders and replaces an existing file. */
  write(path: string, bytes: Uint8Array): Promise<void>;
  /** Takes over a temporary file that another service made. */
  moveIn(uri: string, path: string): Promise<void>;
  copy(fromPath: string, toPath: string): Promise<void>;
  /** In bytes, or null if there is no such file. */
  size(path: string): Promise<number | null>;
  /** A digest of the content, worked out without loading the file into JavaScript. */
  checksum(path: string): Promise<string>;
  /** The paths of all files below a folder, at any depth. The empty path is the root. */
  list(folder: string): Promise<string[]>;
  /** Removes a file or a whole folder. A missing one is no error. */
  remove(path: string): Promise<void>;
}

/** A file that cannot be removed now is swept later, so that is no reason to fail. */
export async function discardFiles(files: Files, paths: string[]): Promise<void> {
  for (const path of paths) await files.remove(path).catch(() => {});
}

/** A phone that loses power can leave a file empty, although its row was stored. */
export async function isLost(files: Files, path: string): Promise<boolean> {
  const size = await files.size(path);
  return size === null || size === 0;
}
