import { zlibSync } from 'fflate';
import type { PDFContext, PDFRef } from 'pdf-lib/cjs';

/** Adds a compressed stream to the PDF. */
export function addStream(
  context: PDFContext,
  content: Uint8Array,
  entries: Record<string, number> = {},
): PDFRef {
  return context.register(context.stream(zlibSync(content), { ...entries, Filter: 'FlateDecode' }));
}
