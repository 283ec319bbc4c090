import { strFromU8 } from 'fflate';

export const PNG_SIGNATURE = '\x89PNG\r\n\x1a\n';
/** A chunk is its length, its type, its data and a checksum. All but the data take four bytes. */
const FIELD_BYTES = 4;

/** The data of the first chunk of this type, or null if the file ends before there is one. */
export function findPngChunk(png: Uint8Array, type: string): Uint8Array | null {
  const view = new DataView(png.buffer, png.byteOffset, png.byteLength);
  let chunkStart = PNG_SIGNATURE.length;
  while (chunkStart + FIELD_BYTES < png.length) {
    const typeStart = chunkStart + FIELD_BYTES;
    const dataStart = typeStart + FIELD_BYTES;
    const dataEnd = dataStart + view.getUint32(chunkStart);
    const isWanted = strFromU8(png.subarray(typeStart, dataStart)) === type;
    if (isWanted) return png.subarray(dataStart, dataEnd);
    chunkStart = dataEnd + FIELD_BYTES;
  }
  return null;
}
