import type { SkImage } from '@shopify/react-native-skia';

import type { Point, Size } from '@/model/geometry';

import { disposing } from './disposing';
import { sizeOf } from './images';
import { runShader } from './runShader';
import { FilterMode, type SkiaApi } from './skia';

type Extreme = 'darkest' | 'brightest';

const SKSL_FUNCTION = { darkest: 'min', brightest: 'max' };

/** The samples are written out one by one, because a loop is slow on the CPU. */
function extremeShader(extreme: Extreme, offsets: Point[]): string {
  const winner = offsets
    .map(({ x, y }) => `image.eval(at + float2(${x}, ${y}))`)
    .reduce((soFar, sample) => `${SKSL_FUNCTION[extreme]}(${soFar}, ${sample})`);
  return `
    uniform shader image;
    half4 main(float2 at) { return ${winner}; }`;
}

export function halfSizeOf(image: SkImage): Size {
  return { width: Math.ceil(image.width() / 2), height: Math.ceil(image.height() / 2) };
}

/** Halves an image, keeping each channel's extreme of every four pixels. */
export function pool(skia: SkiaApi, image: SkImage, extreme: Extreme): SkImage {
  const quarters = [-0.25, 0.25].flatMap((y) => [-0.25, 0.25].map((x) => ({ x, y })));
  return runShader(skia, {
    sksl: extremeShader(extreme, quarters),
    size: halfSizeOf(image),
    images: [image],
    sampling: FilterMode.Nearest,
  });
}

/** Gives each pixel the extreme of the square round it: an erosion or a dilation. */
export function spread(skia: SkiaApi, image: SkImage, extreme: Extreme, radius: number): SkImage {
  const steps = Array.from({ length: 2 * radius + 1 }, (_, index) => index - radius);
  const across = steps.map((x) => ({ x, y: 0 }));
  const down = steps.map((y) => ({ x: 0, y }));
  const pass = (source: SkImage, offsets: Point[]) =>
    runShader(skia, {
      sksl: extremeShader(extreme, offsets),
      size: sizeOf(image),
      images: [source],
      sampling: FilterMode.Nearest,
    });
  return disposing((own) => pass(own(pass(image, across)), down));
}
