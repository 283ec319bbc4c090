import { strToU8 } from 'fflate';
import { PDFStream, type PDFDict } from 'pdf-lib/cjs';

const OPENING = strToU8('\nstream\n');
const CLOSING = strToU8('\nendstream');

/** pdf-lib saves its own streams a byte at a time, which is slow for megabytes of images. */
export class ImageStream extends PDFStream {
  private readonly bytes: Uint8Array;

  constructor(dict: PDFDict, bytes: Uint8Array) {
    super(dict);
    this.bytes = bytes;
  }

  override getContentsSize(): number {
    return this.bytes.length;
  }

  override copyBytesInto(file: Uint8Array, start: number): number {
    this.updateDict();
    let end = start + this.dict.copyBytesInto(file, start);
    for (const part of [OPENING, this.bytes, CLOSING]) {
      file.set(part, end);
      end += part.length;
    }
    return end - start;
  }
}
