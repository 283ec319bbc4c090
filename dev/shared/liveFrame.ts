import { NEUTRAL, type LiveFrame } from '@/capture/live/LiveFrame';
import { shrinkFrame } from '@/capture/live/shrinkFrame';
import { yuvPlanes } from '@/capture/live/yuvPlanes';
import type { Size } from '@/model/geometry';

/** Lays a picture out as an iPhone's camera does: full-range Rec. 601, with colour at half size. */
export function cameraPlanes(rgba: ArrayLike<number>, { width, height }: Size) {
  const grey = new Uint8ClampedArray(width * height);
  const colour = new Uint8ClampedArray(width * (height >> 1));
  for (let y = 0, index = 0; y < height; y++) {
    for (let x = 0; x < width; x++, index++) {
      const red = rgba[4 * index];
      const blue = rgba[4 * index + 2];
      grey[index] = 0.299 * red + 0.587 * rgba[4 * index + 1] + 0.114 * blue;
      if (x % 2 === 1 && y % 2 === 1) {
        const pair = (y >> 1) * width + x - 1;
        colour[pair] = NEUTRAL + (blue - grey[index]) / 1.772;
        colour[pair + 1] = NEUTRAL + (red - grey[index]) / 1.402;
      }
    }
  }
  return [
    { width, bytesPerRow: width, getPixelBuffer: () => grey.buffer },
    { width: width >> 1, bytesPerRow: width, getPixelBuffer: () => colour.buffer },
  ];
}

/** Sends a picture the way that a frame goes in the phone's camera worklet. */
export function liveFrameFromRgba(rgba: ArrayLike<number>, size: Size): LiveFrame {
  return shrinkFrame(yuvPlanes(size, cameraPlanes(rgba, size)));
}
