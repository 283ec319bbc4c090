import { basename } from 'node:path';
import { fileURLToPath } from 'node:url';

import type { Box } from '@/model/geometry';

import { readPdf, type PdfImage } from './readPdf';
import { readUri } from '../../../dev/node/files';

/** An export as its receiver gets it: the file, its text and its pixels. */
export async function readExport(uri: string) {
  const bytes = Buffer.from(await readUri(uri));
  return { ...readPdf(bytes, { images: true }), bytes, fileName: basename(fileURLToPath(uri)) };
}

/** JPEG leaves black a few levels off. */
const BLACK_BELOW = 48;

/** The share of a box's pixels that are black: 1 under a mask, 0 on bare paper. */
export function blackShare({ width, height, colourAt }: PdfImage, box: Box): number {
  const pixels: number[][] = [];
  for (let y = box.y; y < box.y + box.h; y += 1 / height) {
    for (let x = box.x; x < box.x + box.w; x += 1 / width) pixels.push(colourAt({ x, y }));
  }
  return pixels.filter((pixel) => Math.max(...pixel) < BLACK_BELOW).length / pixels.length;
}
