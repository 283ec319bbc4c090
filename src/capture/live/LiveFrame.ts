import type { GreyImage } from '@/imaging/GreyImage';

/** The blueness and redness of any grey. */
export const NEUTRAL = 128;

/** All that is kept of a preview frame: a small upright grey image, and its colour, coarser still. */
export interface LiveFrame {
  grey: GreyImage;
  /** The camera's Cb and Cr planes. */
  blueness: GreyImage;
  redness: GreyImage;
}
