import type { GreyImage } from '@/imaging/GreyImage';
import type { Size } from '@/model/geometry';

import type { LiveFrame } from './LiveFrame';

const GREY_LONG_SIDE = 320;
const COLOUR_LONG_SIDE = 80;

/** One channel of a frame, as it lies in the camera's memory. */
export interface Plane extends Size {
  bytes: Uint8Array;
  bytesPerRow: number;
  bytesPerPixel: number;
}

/**
 * Averages four of the plane's pixels for each new one, so any size of frame costs the same. They
 * lie on a tilted square, each in a row and column of its own, so that few thin strokes slip between.
 */
function shrinkPlane(plane: Plane, longSide: number): GreyImage {
  'worklet';
  const { bytes, bytesPerRow, bytesPerPixel } = plane;
  const scale = Math.min(1, longSide / Math.max(plane.width, plane.height));
  const width = Math.round(plane.width * scale);
  const height = Math.round(plane.height * scale);

  const taps = (count: number, length: number, stride: number) =>
    [1 / 8, 3 / 8, 5 / 8, 7 / 8].map((within) =>
      new Int32Array(count).map((_, at) => Math.floor(((at + within) * length) / count) * stride),
    );
  const [left, midLeft, midRight, right] = taps(width, plane.width, bytesPerPixel);
  const rows = taps(height, plane.height, bytesPerRow);

  const pixels = new Uint8Array(width * height);
  for (let y = 0, index = 0; y < height; y++) {
    const [top, upper, lower, bottom] = rows.map((starts) => starts[y]);
    for (let x = 0; x < width; x++) {
      const above = bytes[top + midRight[x]] + bytes[upper + left[x]];
      const below = bytes[lower + right[x]] + bytes[bottom + midLeft[x]];
      pixels[index++] = (above + below + 2) >> 2;
    }
  }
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
