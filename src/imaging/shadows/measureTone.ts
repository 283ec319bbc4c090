import type { SkImage } from '@shopify/react-native-skia';

import { clamp } from '@/rules/numbers';

import { colourAt, colourFrom, luma, type Colour } from '../colour';
import { disposing } from '../disposing';
import { readRgba, resizeImage, sizeOf } from '../images';
import { pool } from '../morphology';
import { runShader } from '../runShader';
import type { SkiaApi } from '../skia';
import { TILE_SIDE } from './shrinkPage';
import { mean, quantile } from './statistics';

/** Depth is how far below its paper a mark lies: 0 is bare paper and 1 is black. */
export interface Tone {
  /** The paper where the light is best. */
  litPaper: Colour;
  artworkShare: number;
  /** The depth of the page's darkest print. */
  inkDepth: number;
  /** The share by which the camera deepened ink from full light to none. Glare makes it negative. */
  deepening: Colour;
  /** How much the camera, exposing for a shadow, washed out the flanks of strokes in the light. */
  thinning: number;
}

interface Tile {
  paper: Colour;
  paperShare: number;
  inkDepth: Colour;
}

const BEST_LIT = 0.85;
const DARKEST_PRINT = 0.95;
const FAINTEST_INK = 0.2;
const ALL_PAPER = 0.98;

/** A camera's tone curve deepens ink in shadow by about this much. */
const USUAL_DEEPENING = 0.2;
/** The page's own ink outweighs that once its shade has more variance than this. */
const TELLING_VARIANCE = 0.008;

const SHARE_OF_LIGHT = `
uniform shader darkest;
uniform shader light;

half4 main(float2 at) {
  return half4(saturate(darkest.eval(at).rgb / light.eval(at).rgb), 1);
}`;

interface Cells {
  darkest: SkImage;
  light: SkImage;
  paper: SkImage;
}

export function measureTone(skia: SkiaApi, cells: Cells): Tone {
  const tiles = readTiles(skia, cells);
  const litPaper = bestLit(tiles.filter((tile) => tile.paperShare > 0).map((tile) => tile.paper));
  const inked = tiles.filter((tile) => luma(tile.inkDepth) > FAINTEST_INK);
  const depths = inked.map((tile) => luma(tile.inkDepth));
  const text = inked.filter((tile) => tile.paperShare > ALL_PAPER);
  return {
    litPaper,
    artworkShare: 1 - mean(tiles.map((tile) => tile.paperShare)),
    inkDepth: Math.max(quantile(depths, DARKEST_PRINT), FAINTEST_INK),
    ...compareInkAcrossShade(text, litPaper),
  };
}

function readTiles(skia: SkiaApi, { darkest, light, paper }: Cells): Tile[] {
  return disposing((own) => {
    let ink = own(
      runShader(skia, { sksl: SHARE_OF_LIGHT, size: sizeOf(light), images: [darkest, light] }),
    );
    for (let side = 1; side < TILE_SIDE; side *= 2) ink = own(pool(skia, ink, 'darkest'));
    const inks = readRgba(ink);
    const lights = readRgba(own(resizeImage(skia, light, sizeOf(ink))));
    const papers = readRgba(own(resizeImage(skia, paper, sizeOf(ink))));

    return Array.from({ length: ink.width() * ink.height() }, (_, tile) => ({
      paper: colourAt(lights, tile),
      paperShare: papers[4 * tile + 3] / 255,
      inkDepth: colourFrom((channel) => 1 - inks[4 * tile + channel] / 255),
    }));
  });
}

function bestLit(papers: Colour[]): Colour {
  const threshold = quantile(papers.map(luma), BEST_LIT);
  const lit = papers.filter((paper) => luma(paper) >= threshold);
  return colourFrom((channel) => mean(lit.map((paper) => paper[channel])));
}

/** Fits the slope of ink's depth against shade, by least squares. */
function compareInkAcrossShade(
  text: Tile[],
  litPaper: Colour,
): Pick<Tone, 'deepening' | 'thinning'> {
  const shades = text.map(({ paper }) => Math.max(0, 1 - luma(paper) / luma(litPaper)));
  const meanShade = mean(shades);
  const variance = mean(shades.map((shade) => (shade - meanShade) ** 2));
  const meanDepth = Math.max(mean(text.map((tile) => luma(tile.inkDepth))), FAINTEST_INK);

  const deepening = colourFrom((channel) => {
    const covariance = mean(
      text.map((tile, index) => (shades[index] - meanShade) * tile.inkDepth[channel]),
    );
    return (
      (covariance / meanDepth + USUAL_DEEPENING * TELLING_VARIANCE) / (variance + TELLING_VARIANCE)
    );
  });
  const certainty = variance / (variance + TELLING_VARIANCE);
  return { deepening, thinning: certainty * clamp(luma(deepening), 0, 1) };
}
