import { Banner } from '@/components/ui';

import type { ShareOptions } from './useShareOptions';

function describeFindings({ pages, regions }: ShareOptions): string {
  const found = regions.filter(({ kind }) => kind !== 'other');
  const numbers = pages
    .filter(({ id }) => found.some(({ pageId }) => pageId === id))
    .map((page) => page.number);

  if (numbers.length === 0) {
    return 'No sensitive numbers were found. Draw a mask over anything that should stay private.';
  }
  const where = `${numbers.length === 1 ? 'page' : 'pages'} ${numbers.join(', ')}`;
  return `Numbers found on ${where}. Check for handwriting, barcodes and birth dates.`;
}

/** Says where auto-mask found numbers, and what it cannot find. */
export function FindingsBanner({ options }: { options: ShareOptions }) {
  return <Banner icon="information-circle-outline" text={describeFindings(options)} announced />;
}
