import type { SkImage } from '@shopify/react-native-skia';

import { imageFromRgba } from '@/imaging/images';
import type { SkiaApi } from '@/imaging/skia';
import type { Box, Size } from '@/model/geometry';

import { seededRandom } from './seededRandom';

/** Red, green and blue, from 0 to 255. */
export type Rgb = number[];

/** The share of each channel that print or a shadow leaves at a place, from 0 to 1 on the page. */
export type Layer = (x: number, y: number) => number[];

export interface Scene {
  paper?: Rgb;
  layers: Layer[];
  /** Stray light in the lens, which is added to every pixel. */
  glare?: number;
  noise?: number;
  size?: Size;
}

const CLEAR = [1, 1, 1];
export const grey = (share: number) => [share, share, share];

export const TEXT_AREA = { x: 0.08, y: 0.08, w: 0.84, h: 0.5 };

function isInside(box: Box, x: number, y: number): boolean {
  return x >= box.x && x < box.x + box.w && y >= box.y && y < box.y + box.h;
}

export function patch(box: Box, leaves: number[]): Layer {
  return (x, y) => (isInside(box, x, y) ? leaves : CLEAR);
}

/** Lines of upright strokes: 20 lines to the page's height, and 40 strokes to its width. */
export function text(box = TEXT_AREA, leaves = grey(0.2)): Layer {
  const isOnStroke = (x: number, y: number) => (x * 40) % 1 < 0.33 && (y * 20) % 1 < 0.5;
  return (x, y) => (isInside(box, x, y) && isOnStroke(x, y) ? leaves : CLEAR);
}

/** Overlapping shapes in dark and middling colours, each softly shaded. */
export function photo(box: Box): Layer {
  const random = seededRandom(7);
  const shapes = Array.from({ length: 40 }, () => ({
    x: box.x + box.w * random(),
    y: box.y + box.h * random(),
    radius: 0.04 + 0.1 * random(),
    leaves: CLEAR.map(() => 0.15 + 0.55 * random()),
  }));
  return (x, y) => {
    if (!isInside(box, x, y)) return CLEAR;
    const shape = shapes.find((one) => Math.hypot(x - one.x, y - one.y) < one.radius);
    return shape?.leaves.map((share) => share * (1 + x - shape.x)) ?? [0.3, 0.4, 0.3 + 0.3 * y];
  };
}

/** `softness` is the width of its edge. A box that runs off the page is a shadow cast from outside. */
export function shadow(box: Box, leaves = grey(0.4), softness = 0.04): Layer {
  return (x, y) => {
    const inward = Math.min(x - box.x, box.x + box.w - x, y - box.y, box.y + box.h - y);
    const cover = Math.min(Math.max(0.5 + inward / softness, 0), 1);
    return leaves.map((share) => 1 - cover * (1 - share));
  };
}

export const RIGHT_HALF = { x: 0.55, y: -1, w: 2, h: 3 };

/** The scene as a camera would see it. The caller disposes of the image. */
export function photograph(skia: SkiaApi, scene: Scene): SkImage {
  const { paper = [215, 210, 200], layers, glare = 0, noise = 2 } = scene;
  const { width, height } = scene.size ?? { width: 240, height: 320 };
  const random = seededRandom(1);
  const rgba = new Uint8ClampedArray(4 * width * height).fill(255);

  for (let pixel = 0; pixel < width * height; pixel++) {
    const x = ((pixel % width) + 0.5) / width;
    const y = (Math.floor(pixel / width) + 0.5) / height;
    const shares = layers.map((layer) => layer(x, y));
    const grain = noise * (2 * random() - 1);
    paper.forEach((level, channel) => {
      const lit = shares.reduce((left, share) => left * share[channel], level);
      rgba[4 * pixel + channel] = lit + glare + grain;
    });
  }
  return imageFromRgba(skia, new Uint8Array(rgba.buffer), { width, height });
}
