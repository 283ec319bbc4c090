import type { Sharing } from '@/services/Sharing';

import { fetchBytes } from './files';

async function asPdfUrl(uri: string): Promise<string> {
  return URL.createObjectURL(new Blob([await fetchBytes(uri)], { type: 'application/pdf' }));
}

/** Sharing downloads the PDF, and printing opens it in a tab. */
export const browserSharing: Sharing = {
  async sharePdf(uri) {
    const link = document.createElement('a');
    link.href = await asPdfUrl(uri);
    link.download = decodeURI(uri.slice(uri.lastIndexOf('/') + 1));
    link.click();
  },

  async printPdf(uri) {
    window.open(await asPdfUrl(uri));
  },
};
