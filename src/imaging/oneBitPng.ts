import type { SkImage } from '@shopify/react-native-skia';
import { strToU8, zlibSync } from 'fflate';

import type { Size } from '@/model/geometry';

import { readRgba, sizeOf, type EncodedImage } from './images';
import { PNG_SIGNATURE } from './pngChunks';

const SIGNATURE = Uint8Array.from(PNG_SIGNATURE, (letter) => letter.charCodeAt(0));
/** One bit deep, greyscale, deflated, the standard filters, not interlaced. */
const ONE_BIT_GREY = Uint8Array.of(1, 0, 0, 0, 0);
const CRC_POLYNOMIAL = 0xedb88320;
const TOP_BIT = 0x80;
/** Nearly twice as fast as the default, for a file about 4% larger. */
const DEFLATE_LEVEL = 2;

/**
 * Any image as a PNG of one bit a pixel: white where its green, which stands for brightness, is
 * half or more. It has a single IDAT chunk, which a PDF takes as it is.
 */
export function encodeOneBitPng(image: SkImage): EncodedImage {
  const size = sizeOf(image);
  const bytes = concatenate([
    SIGNATURE,
    chunk('IHDR', concatenate([uint32(size.width), uint32(size.height), ONE_BIT_GREY])),
    chunk('IDAT', zlibSync(packRows(readRgba(image), size), { level: DEFLATE_LEVEL })),
    chunk('IEND', new Uint8Array()),
  ]);
  return { ...size, format: 'png', bytes };
}

/** Each row is a zero, for "not filtered", then eight pixels a byte with the leftmost on top. */
function packRows(rgba: Uint8Array, { width, height }: Size): Uint8Array {
  const rowLength = 1 + Math.ceil(width / 8);
  const rows = new Uint8Array(rowLength * height);
  for (let y = 0; y < height; y++) {
    const rowEnd = (y + 1) * rowLength;
    let green = 4 * y * width + 1;
    // Written out, because an inner loop is far slower without a JIT. A row's last byte
    // may read on into the next row, but decoders ignore those bits.
    for (let byte = y * rowLength + 1; byte < rowEnd; byte++, green += 32) {
      rows[byte] =
        (rgba[green] & TOP_BIT) |
        ((rgba[green + 4] & TOP_BIT) >> 1) |
        ((rgba[green + 8] & TOP_BIT) >> 2) |
        ((rgba[green + 12] & TOP_BIT) >> 3) |
        ((rgba[green + 16] & TOP_BIT) >> 4) |
        ((rgba[green + 20] & TOP_BIT) >> 5) |
        ((rgba[green + 24] & TOP_BIT) >> 6) |
        ((rgba[green + 28] & TOP_BIT) >> 7);
    }
  }
  return rows;
}

function chunk(type: string, data: Uint8Array): Uint8Array {
  const body = concatenate([strToU8(type), data]);
  return concatenate([uint32(data.length), body, uint32(crc32(body))]);
}

const CRC_TABLE = Uint32Array.from({ length: 256 }, (_, byte) => {
  let crc = byte;
  for (let bit = 0; bit < 8; bit++) crc = crc & 1 ? CRC_POLYNOMIAL ^ (crc >>> 1) : crc >>> 1;
  return crc;
});

function crc32(bytes: Uint8Array): number {
  return ~bytes.reduce((crc, byte) => CRC_TABLE[(crc ^ byte) & 0xff] ^ (crc >>> 8), ~0);
}

function uint32(value: number): Uint8Array {
  const bytes = new Uint8Array(4);
  new DataView(bytes.buffer).setUint32(0, value);
  return bytes;
}

function concatenate(parts: Uint8Array[]): Uint8Array {
  const whole = new Uint8Array(parts.reduce((length, part) => length + part.length, 0));
  let offset = 0;
  for (const part of parts) {
    whole.set(part, offset);
    offset += part.length;
  }
  return whole;
}
