import type { GreyImage } from '@/imaging/GreyImage';
import type { Size } from '@/model/geometry';

import type { LiveFrame } from './LiveFrame';

const GREY_LONG_SIDE = 320;
const COLOUR_LONG_SIDE = 80;

/**
 * Where each new pixel is sampled, in sixteenths of it. Every tap has a row and a column
 * of its own, so that thin strokes do not slip between them and flicker as the phone sways.
 */
const TAP_SETS = [
  { xs: [11, 3, 15, 7], ys: [1, 5, 9, 13] },
  { xs: [5, 13, 1, 9], ys: [3, 7, 11, 15] },
];
/** Up to this factor of shrinking, the first set of taps is enough. */
const MILD_SHRINKING = 3;

/** One channel of a frame, as it lies in the camera's memory. */
export interface Plane extends Size {
  bytes: Uint8Array;
  bytesPerRow: number;
  bytesPerPixel: number;
}

/** Averages a few of the plane's pixels for each new one, so even a huge frame costs little. */
function shrinkPlane(plane: Plane, longSide: number): GreyImage {
  'worklet';
  const factor = Math.max(1, plane.width / longSide, plane.height / longSide);
  const width = Math.round(plane.width / factor);
  const height = Math.round(plane.height / factor);
  const offset = (x: number, y: number) =>
    Math.floor((y * plane.height) / height) * plane.bytesPerRow +
    Math.floor((x * plane.width) / width) * plane.bytesPerPixel;

  const columns = new Int32Array(width).map((_, x) => offset(x, 0));
  const tapSets = factor <= MILD_SHRINKING ? TAP_SETS.slice(0, 1) : TAP_SETS;
  const halvings = Math.round(Math.log2(4 * tapSets.length));
  const pixels = new Uint8Array(width * height);

  function addTaps([first, second, third, fourth]: Uint8Array[]): void {
    for (let y = 0, index = 0; y < height; y++) {
      const row = offset(0, y);
      for (let x = 0; x < width; x++, index++) {
        const at = row + columns[x];
        pixels[index] += (first[at] + second[at] + third[at] + fourth[at] + 2) >> halvings;
      }
    }
  }

  tapSets.forEach(({ xs, ys }) => {
    addTaps(xs.map((x, tap) => plane.bytes.subarray(offset(x / 16, ys[tap] / 16))));
  });
  return { width, height, pixels };
}

/** Runs on the camera's thread. The result shares no memory with the camera's frame. */
export function shrinkFrame(planes: Record<keyof LiveFrame, Plane>): LiveFrame {
  'worklet';
  return {
    grey: shrinkPlane(planes.grey, GREY_LONG_SIDE),
    blueness: shrinkPlane(planes.blueness, COLOUR_LONG_SIDE),
    redness: shrinkPlane(planes.redness, COLOUR_LONG_SIDE),
  };
}
