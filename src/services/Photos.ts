import type { Size } from '@/model/geometry';

export interface PhotoFile extends Size {
  uri: string;
}

/** What the picker knows without decoding the photo. A size it could not read is 0. */
export interface PickedPhoto extends PhotoFile {
  name: string;
  byteCount: number;
}

export interface Photos {
  /** Opens the system's photo picker, which makes temporary copies. Cancelling gives none. */
  pick(options: { multiple: boolean }): Promise<PickedPhoto[]>;
  read(uri: string): Promise<Uint8Array>;
  /**
   * Makes a temporary JPEG that is upright, opaque, free of EXIF and no longer than `longSide`.
   * Rejects if the file is not an image.
   */
  toUprightJpeg(uri: string, longSide: number): Promise<PhotoFile>;
  /** Removes one temporary photo. A missing one is no error. */
  release(uri: string): Promise<void>;
  /** Removes every temporary file that `pick` and `toUprightJpeg` have made. */
  releaseAll(): Promise<void>;
}
