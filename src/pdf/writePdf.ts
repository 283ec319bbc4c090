import { strToU8 } from 'fflate';
import { PDFDocument, PDFName, StandardFonts, type PDFPage } from 'pdf-lib/cjs';

import { yieldToScreen } from '@/async/yieldToScreen';
import type { EncodedImage } from '@/imaging/images';
import { fitWithin } from '@/model/geometry';
import type { OcrBlock } from '@/model/page';

import { addStream } from './addStream';
import { embedImage } from './embedImage';
import { paperSizeFor } from './paperSize';
import { createTextFont, type TextFont } from './textFont';
import { TEXT_FONT_KEY, textLayer } from './textLayer';
import { drawWatermark, FOOTER_HEIGHT } from './watermark';

export interface PdfPage {
  /** Embedded as it is, never encoded again. */
  image: EncodedImage;
  words: OcrBlock[];
}

export interface PdfOptions {
  title: string;
  /** Adds a footer below each page's content. */
  watermark: boolean;
}

const IMAGE_KEY = 'Scan';

function addScan(
  pdf: PDFDocument,
  { image, words }: PdfPage,
  font: TextFont,
  footerHeight: number,
): PDFPage {
  const paper = paperSizeFor(image);
  const room = { width: paper.width, height: paper.height - footerHeight };
  const size = fitWithin(image, room);
  const left = (room.width - size.width) / 2;
  const bottom = footerHeight + (room.height - size.height) / 2;

  const content = [
    `q 1 0 0 1 ${left.toFixed(2)} ${bottom.toFixed(2)} cm`,
    `q ${size.width.toFixed(2)} 0 0 ${size.height.toFixed(2)} 0 0 cm /${IMAGE_KEY} Do Q`,
    textLayer(words, size, font),
    'Q',
  ].join('\n');

  const page = pdf.addPage([paper.width, paper.height]);
  page.node.setXObject(PDFName.of(IMAGE_KEY), embedImage(pdf.context, image));
  page.node.setFontDictionary(PDFName.of(TEXT_FONT_KEY), font.ref);
  page.node.addContentStream(addStream(pdf.context, strToU8(content)));
  return page;
}

/** A searchable PDF. It names its title and Flatleaf, and holds no date, device or place. */
export async function writePdf(pages: PdfPage[], options: PdfOptions): Promise<Uint8Array> {
  const pdf = await PDFDocument.create({ updateMetadata: false });
  pdf.setTitle(options.title);
  pdf.setProducer('Flatleaf');

  const textFont = createTextFont(pdf.context);
  const footerFont = options.watermark ? pdf.embedStandardFont(StandardFonts.Helvetica) : null;
  for (const scan of pages) {
    const page = addScan(pdf, scan, textFont, footerFont ? FOOTER_HEIGHT : 0);
    if (footerFont) drawWatermark(page, footerFont);
    await yieldToScreen();
  }
  textFont.embed();
  return pdf.save();
}
