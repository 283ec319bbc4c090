import type { Size } from '@/model/geometry';

/** A small image for work in JavaScript: one byte a pixel, row after row. */
export interface GreyImage extends Size {
  pixels: Uint8Array;
}
