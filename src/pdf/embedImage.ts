import type { PDFContext, PDFRef } from 'pdf-lib/cjs';

import type { EncodedImage } from '@/imaging/images';
import { findPngChunk } from '@/imaging/pngChunks';

import { ImageStream } from './ImageStream';

/** Tells a PDF reader that each row starts with a PNG filter byte. */
const PNG_PREDICTOR = 15;

/** The deflated rows of a PNG from `encodeOneBitPng`, which puts them in a single chunk. */
function deflatedRows(png: Uint8Array): Uint8Array {
  const rows = findPngChunk(png, 'IDAT');
  if (!rows) throw new Error('The PNG holds no image data.');
  return rows;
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
