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
  /** Opens the system's photo picker. Cancelling gives an empty list. */
  pick(options: { multiple: boolean }): Promise<PickedPhoto[]>;
  /**
   * Makes a temporary JPEG that is upright, opaque, free of EXIF and no longer than `longSide`.
   * Rejects if the file is not a whole image.
   */
  toUprightJpeg(uri: string, longSide: number): Promise<PhotoFile>;
}
