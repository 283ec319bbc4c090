import type { SkImage } from '@shopify/react-native-skia';

import type { Size } from '@/model/geometry';

import type { Own } from '../disposing';
import { resizeImage, sizeOf } from '../images';
import { pool, spread } from '../morphology';
import type { SkiaApi } from '../skia';

/** The small copies of a page that its light is judged from. A cell is about 1 mm of an A4 sheet. */
export interface SmallPage {
  /** The page itself, at two by two pixels a cell. */
  detailed: SkImage;
  /** The darkest of each cell, which is its ink if it has any. */
  darkest: SkImage;
  /** Each cell with its text wiped off, which leaves paper, shadows and artwork. */
  ground: SkImage;
}

/** Statistics are taken over tiles of this many cells a side. */
export const TILE_SIDE = 8;

const MAX_CELLS = 75_000;
/** Marks up to twice this many cells wide count as text. */
const TEXT_RADIUS = 2;

export function shrinkPage(skia: SkiaApi, page: SkImage, own: Own): SmallPage {
  const { width, height } = gridFor(sizeOf(page));
  const detailed = own(resizeImage(skia, page, { width: 2 * width, height: 2 * height }));
  const brightest = own(pool(skia, detailed, 'brightest'));
  // Brightening wipes the text but also pushes back each shadow's edge; darkening returns the edge.
  const brightened = own(spread(skia, brightest, 'brightest', TEXT_RADIUS));
  const ground = own(spread(skia, brightened, 'darkest', TEXT_RADIUS));
  return { detailed, darkest: own(pool(skia, detailed, 'darkest')), ground };
}

function gridFor({ width, height }: Size): Size {
  const scale = Math.min(1 / 2, Math.sqrt(MAX_CELLS / (width * height)));
  const inWholeTiles = (pixels: number) =>
    Math.max(1, Math.round((pixels * scale) / TILE_SIDE)) * TILE_SIDE;
  return { width: inWholeTiles(width), height: inWholeTiles(height) };
}
