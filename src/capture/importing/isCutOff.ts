import { findPngChunk, PNG_SIGNATURE } from '@/imaging/pngChunks';

const JPEG = { marker: 0xff, startOfScan: 0xda, endOfImage: 0xd9 };

/** A four-byte length and a four-letter type, as both RIFF and HEIF begin their parts. */
const BOX_HEADER = 8;
/** A HEIF box with this length has its real one in the next eight bytes. */
const LONG_BOX = 1;

function hasText(bytes: Uint8Array, offset: number, text: string): boolean {
  return [...text].every((letter, index) => bytes[offset + index] === letter.charCodeAt(0));
}

function jpegIsWhole(bytes: Uint8Array, view: DataView): boolean {
  // The headers are stepped over, since the thumbnail inside them has an end marker of its own.
  let scanStart = 2;
  while (view.getUint8(scanStart + 1) !== JPEG.startOfScan) {
    const isSegment = bytes[scanStart] === JPEG.marker && bytes[scanStart + 1] !== JPEG.marker;
    scanStart += isSegment ? 2 + view.getUint16(scanStart + 2) : 1;
  }

  // The marker need not be last: a motion photo carries its video after it.
  let end = bytes.lastIndexOf(JPEG.endOfImage);
  while (end > scanStart && bytes[end - 1] !== JPEG.marker) {
    end = bytes.lastIndexOf(JPEG.endOfImage, end - 1);
  }
  return end > scanStart;
}

function pngIsWhole(bytes: Uint8Array): boolean {
  return findPngChunk(bytes, 'IEND') !== null;
}

function webpIsWhole(bytes: Uint8Array, view: DataView): boolean {
  return BOX_HEADER + view.getUint32(4, true) <= bytes.length;
}

function heifIsWhole(bytes: Uint8Array, view: DataView): boolean {
  function endOf(box: number): number {
    const stated = view.getUint32(box);
    const length = stated === LONG_BOX ? view.getUint32(box + BOX_HEADER + 4) : stated;
    // A length of 0 means "to the end of the file".
    return length === 0 ? bytes.length : box + length;
  }

  let box = 0;
  while (!hasText(bytes, box + 4, 'mdat')) box = endOf(box);
  return endOf(box) <= bytes.length;
}

const FORMATS = [
  { offset: 0, signature: '\xff\xd8', isWhole: jpegIsWhole },
  { offset: 0, signature: PNG_SIGNATURE, isWhole: pngIsWhole },
  { offset: 8, signature: 'WEBP', isWhole: webpIsWhole },
  { offset: 4, signature: 'ftyp', isWhole: heifIsWhole },
];

/**
 * Whether an image file ends before its picture does. Decoders do not say so: they fill in the
 * missing part with grey or black. A format that is not listed here is left to the decoder.
 */
export function isCutOff(bytes: Uint8Array): boolean {
  const format = FORMATS.find(({ offset, signature }) => hasText(bytes, offset, signature));
  if (!format) return false;
  try {
    return !format.isWhole(bytes, new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength));
  } catch {
    // The view throws when a header points past the end of the file.
    return true;
  }
}
