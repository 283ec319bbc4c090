import type { Box } from './geometry';

export type MaskKind = 'card' | 'iban' | 'idnum' | 'phone' | 'other';

/** A part of a page to paint over in an export. It is never stored. */
export interface MaskRegion {
  pageId: string;
  /** Includes the margin. A number that runs over two lines has a region on each. */
  box: Box;
  /** Empty for a region that the user drew. */
  matchedText: string;
  kind: MaskKind;
  enabled: boolean;
}
