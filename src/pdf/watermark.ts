import { grayscale, type PDFFont, type PDFPage } from 'pdf-lib/cjs';

export const WATERMARK_TEXT = 'Scanned with Flatleaf';
/** The strip at the foot of the page that the scan leaves free, in points. */
export const FOOTER_HEIGHT = 24;

const FONT_SIZE = 8;
const BASELINE = 11;
const GREY = grayscale(0.4);

export function drawWatermark(page: PDFPage, font: PDFFont): void {
  const x = (page.getWidth() - font.widthOfTextAtSize(WATERMARK_TEXT, FONT_SIZE)) / 2;
  page.drawText(WATERMARK_TEXT, { x, y: BASELINE, size: FONT_SIZE, font, color: GREY });
}
