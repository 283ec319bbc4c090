import { strFromU8 } from 'fflate';
import type { PDFContext, PDFRef } from 'pdf-lib/cjs';

import type { EncodedImage } from '@/imaging/images';

import { ImageStream } from './ImageStream';

const PNG_SIGNATURE_BYTES = 8;
/** A chunk is its length, its type, its data and a checksum. All but the data take four bytes. */
const FIELD_BYTES = 4;
/** Tells a PDF reader that each row starts with a PNG filter byte. */
const PNG_PREDICTOR = 15;

/** The deflated rows of a PNG from `encodeOneBitPng`, which puts them in a single chunk. */
function deflatedRows(png: Uint8Array): Uint8Array {
  const view = new DataView(png.buffer, png.byteOffset, png.byteLength);
  let chunkStart = PNG_SIGNATURE_BYTES;
  while (chunkStart < png.length) {
    const typeStart = chunkStart + FIELD_BYTES;
    const dataStart = typeStart + FIELD_BYTES;
    const dataEnd = dataStart + view.getUint32(chunkStart);
    const type = strFromU8(png.subarray(typeStart, dataStart));
    if (type === 'IDAT') return png.subarray(dataStart, dataEnd);
    chunkStart = dataEnd + FIELD_BYTES;
  }
  throw new Error('The PNG holds no image data.');
}

/** Puts an image's bytes into the PDF as they are. pdf-lib would decode a PNG, for many seconds. */
export function embedImage(context: PDFContext, image: EncodedImage): PDFRef {
  const { format, bytes, width, height } = image;
  const encoding =
    format === 'jpg'
      ? { ColorSpace: 'DeviceRGB', BitsPerComponent: 8, Filter: 'DCTDecode' }
      : {
          ColorSpace: 'DeviceGray',
          BitsPerComponent: 1,
          Filter: 'FlateDecode',
          DecodeParms: { Predictor: PNG_PREDICTOR, BitsPerComponent: 1, Columns: width },
        };
  const entries = { Type: 'XObject', Subtype: 'Image', Width: width, Height: height, ...encoding };
  const data = format === 'jpg' ? bytes : deflatedRows(bytes);
  return context.register(new ImageStream(context.obj(entries), data));
}
