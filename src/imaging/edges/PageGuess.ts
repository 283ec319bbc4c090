import type { Corners } from '@/model/geometry';

/** What the model takes for the page in a photo. */
export interface PageGuess {
  /** Clockwise, from any corner. */
  corners: Corners;
  isSure: boolean;
  /** For the side after each corner, how plainly the model sees an edge there, from 0 to 1. */
  clarity: number[];
}

/** Real edges score about 0.8, and those that the model imagines around print about 0.4. */
export const CLARITY = { clear: 0.65, fair: 0.5, faint: 0.25 };
