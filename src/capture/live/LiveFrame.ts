import type { GreyImage } from '@/imaging/GreyImage';

/** All that is kept of a preview frame: a small upright grey image, and its colour, coarser still. */
export interface LiveFrame {
  grey: GreyImage;
  /** The camera's Cb and Cr planes, in which 128 is neutral. */
  blueness: GreyImage;
  redness: GreyImage;
}
