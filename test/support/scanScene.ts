import type { SkImage } from '@shopify/react-native-skia';

import { luma } from '@/imaging/colour';
import { disposing } from '@/imaging/disposing';
import { applyFilter } from '@/imaging/filters/applyFilter';
import { readRgba, sizeOf } from '@/imaging/images';
import { removeShadows } from '@/imaging/shadows/removeShadows';
import { mean, quantile } from '@/imaging/shadows/statistics';
import type { Box } from '@/model/geometry';
import type { Filter } from '@/model/page';

import { photograph, type Rgb, type Scene } from './paperScenes';
import { loadSkia } from '../../dev/node/skia';

const LONG_SIDE = 640;

/** Measures boxes of an image, in levels from 0 to 255. */
export function inspect(image: SkImage) {
  const { width, height } = sizeOf(image);
  const rgba = readRgba(image);

  function pixels(box: Box): Rgb[] {
    const found = [];
    for (let y = Math.round(box.y * height); y < Math.round((box.y + box.h) * height); y++) {
      for (let x = Math.round(box.x * width); x < Math.round((box.x + box.w) * width); x++) {
        const at = 4 * (y * width + x);
        found.push([rgba[at], rgba[at + 1], rgba[at + 2]]);
      }
    }
    return found;
  }
  const levels = (box: Box) => pixels(box).map(([r, g, b]) => Math.round(luma([r, g, b])));

  return {
    width,
    height,
    levels,
    level: (box: Box) => mean(levels(box)),
    darkest: (box: Box) => quantile(levels(box), 0),
    /** Strokes cover a sixth of a box of text. */
    ink: (box: Box) => quantile(levels(box), 0.05),
    colour: (box: Box) => [0, 1, 2].map((channel) => mean(pixels(box).map((rgb) => rgb[channel]))),
  };
}

export async function scanScene(scene: Scene, filter: Filter = 'original') {
  const skia = await loadSkia();
  return disposing((own) => {
    const even = own(removeShadows(skia, own(photograph(skia, scene))));
    return inspect(applyFilter(skia, even, filter, LONG_SIDE, own));
  });
}

export async function viewScene(scene: Scene) {
  const skia = await loadSkia();
  return disposing((own) => inspect(own(photograph(skia, scene))));
}

/** The root of the mean squared difference. */
export function difference(first: number[], second: number[]): number {
  return Math.sqrt(mean(first.map((value, index) => (value - second[index]) ** 2)));
}

export function colourfulness(colour: Rgb): number {
  return Math.max(...colour) - Math.min(...colour);
}
