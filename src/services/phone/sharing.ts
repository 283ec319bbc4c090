import { printAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import type { Sharing } from '../Sharing';

/** iOS rejects when the user closes the print dialog, which is no failure. */
function isCancelledPrint(error: unknown): boolean {
  return error instanceof Error && 'code' in error && error.code === 'ERR_PRINT_INCOMPLETE';
}

export const phoneSharing: Sharing = {
  sharePdf: (uri) => shareAsync(uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' }),

  async printPdf(uri) {
    try {
      await printAsync({ uri });
    } catch (error) {
      if (!isCancelledPrint(error)) throw error;
    }
  },
};
