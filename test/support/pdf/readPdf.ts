import { execFileSync } from 'node:child_process';
import { join } from 'node:path';

import type { Box, Point, Size } from '@/model/geometry';

export interface PdfImage extends Size {
  /** Red, green and blue, at a point from 0 to 1 on the image. */
  colourAt(point: Point): number[];
}

/** Its size is in points. */
export interface PdfPageReading extends Size {
  /** What selecting the whole page and copying it gives. */
  text: string;
  /** Each stretch of text and where it lies, from 0 to 1 on the page. */
  runs: { text: string; box: Box }[];
  /** Empty unless they were asked for. */
  images: PdfImage[];
}

export interface PdfReading {
  pages: PdfPageReading[];
  /** The text of all pages. */
  text: string;
  /** The metadata, under the PDF's own names, such as Title. */
  info: Record<string, unknown>;
}

function toImage({ width, height, rgb }: Size & { rgb: string }): PdfImage {
  const pixels = Buffer.from(rgb, 'base64');
  function colourAt({ x, y }: Point): number[] {
    const start = 3 * (Math.floor(y * height) * width + Math.floor(x * width));
    return [...pixels.subarray(start, start + 3)];
  }
  return { width, height, colourAt };
}

/** Reads a PDF with pdf.js, in a process of its own because Jest cannot load its ES modules. */
export function readPdf(bytes: Uint8Array, { images = false } = {}): PdfReading {
  const command = [join(__dirname, 'readPdfProcess.mjs'), ...(images ? ['--images'] : [])];
  const output = execFileSync(process.execPath, command, { input: bytes, maxBuffer: Infinity });
  const { pages, info } = JSON.parse(output.toString());
  return {
    pages: pages.map((page) => ({ ...page, images: page.images.map(toImage) })),
    text: pages.map((page) => page.text).join('\n'),
    info,
  };
}
