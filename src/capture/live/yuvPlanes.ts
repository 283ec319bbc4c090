import type { Size } from '@/model/geometry';

import type { LiveFrame } from './LiveFrame';
import type { Plane } from './shrinkFrame';

/** A plane as VisionCamera hands it over. */
export interface CameraPlane {
  width: number;
  bytesPerRow: number;
  getPixelBuffer(): ArrayBuffer;
}

/** Finds the three channels of a YUV 4:2:0 frame, without copying them. */
export function yuvPlanes(size: Size, planes: CameraPlane[]): Record<keyof LiveFrame, Plane> {
  'worklet';
  const half = { width: size.width >> 1, height: size.height >> 1 };
  const channel = (plane: CameraPlane, { width, height }: Size, step: number, start = 0) => ({
    width,
    height,
    bytes: new Uint8Array(plane.getPixelBuffer(), start),
    bytesPerRow: plane.bytesPerRow,
    bytesPerPixel: step,
  });
  const grey = channel(planes[0], size, 1);

  // iOS keeps Cb and Cr in one plane, byte by byte in turn.
  if (planes.length === 2) {
    return { grey, blueness: channel(planes[1], half, 2), redness: channel(planes[1], half, 2, 1) };
  }

  // Android has a plane for each, and gives its width as its row stride over its pixel stride.
  const step = Math.round(planes[1].bytesPerRow / planes[1].width);
  return {
    grey,
    blueness: channel(planes[1], half, step),
    redness: channel(planes[2], half, step),
  };
}
