import type { SkImage } from '@shopify/react-native-skia';

import type { Corners } from '@/model/geometry';

import { LUMA_WEIGHTS } from '../colour';
import { disposing } from '../disposing';
import type { GreyImage } from '../GreyImage';
import { readRgba } from '../images';
import { MipmapMode, type SkiaApi } from '../skia';
import { warpImage } from '../warpImage';
import { INPUT_SIDE } from './pageMaps';

/** Brightness from 0 to 1, row after row. */
export type ModelInput = Float32Array<ArrayBuffer>;

const WHITE = 255;
const INPUT_SIZE = { width: INPUT_SIDE, height: INPUT_SIDE };

/** For each input pixel, the frame's pixel that lies `within` of the way across it. */
function taps(frameLength: number, within: number): Int32Array {
  const scale = frameLength / INPUT_SIDE;
  return new Int32Array(INPUT_SIDE).map((_, index) => Math.floor((index + within) * scale));
}

/** Averages four pixels for each one, which suits a frame up to twice the input's size. */
export function inputFromFrame({ pixels, width, height }: GreyImage): ModelInput {
  const side = INPUT_SIDE;
  const [lefts, rights] = [taps(width, 1 / 4), taps(width, 3 / 4)];
  const [tops, bottoms] = [taps(height, 1 / 4), taps(height, 3 / 4)];
  const input = new Float32Array(side * side);
  for (let y = 0; y < side; y++) {
    const upper = pixels.subarray(tops[y] * width);
    const lower = pixels.subarray(bottoms[y] * width);
    for (let x = 0; x < side; x++) {
      const left = lefts[x];
      const right = rights[x];
      input[y * side + x] = (upper[left] + upper[right] + lower[left] + lower[right]) / (4 * WHITE);
    }
  }
  return input;
}

/** The part of a photo within `view`, which is a rectangle. */
export function inputFromPhoto(skia: SkiaApi, photo: SkImage, view: Corners): ModelInput {
  const warp = { corners: view, size: INPUT_SIZE, mipmaps: MipmapMode.Linear };
  const rgba = disposing((own) => readRgba(own(warpImage(skia, photo, warp))));
  // The same weights as in a camera's own grey plane, and in training.
  const [red, green, blue] = LUMA_WEIGHTS.map((weight) => weight / WHITE);
  const input = new Float32Array(INPUT_SIDE * INPUT_SIDE);
  for (let index = 0, byte = 0; index < input.length; index++, byte += 4) {
    input[index] = rgba[byte] * red + rgba[byte + 1] * green + rgba[byte + 2] * blue;
  }
  return input;
}
