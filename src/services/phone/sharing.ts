import { printAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import type { Sharing } from '../Sharing';
import { hasErrorCode } from './hasErrorCode';

export const phoneSharing: Sharing = {
  sharePdf: (uri) => shareAsync(uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' }),

  async printPdf(uri) {
    try {
      await printAsync({ uri });
    } catch (error) {
      // iOS rejects when the user closes the print dialog, which is no failure.
      if (!hasErrorCode(error, 'ERR_PRINT_INCOMPLETE')) throw error;
    }
  },
};
