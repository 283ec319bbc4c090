import type { SkImage } from '@shopify/react-native-skia';

import { disposing } from '../disposing';
import { imageFromRgba, sizeOf } from '../images';
import { pool, spread } from '../morphology';
import { runShader } from '../runShader';
import { shrinkImage } from '../shrinkImage';
import type { SkiaApi } from '../skia';
import type { Paper } from './findPaper';
import type { Survey } from './survey';

/** A copy of the page this many pixels long gives the colour round each cell. */
const SURROUNDINGS_LONG_SIDE = 6;

const HIDE_HIGHLIGHTER = `
uniform shader paper;
uniform shader surroundings;
uniform float3 paperColour;

// The tint that paper may have, as a share of its brightness, and what a shadow may add to it.
const float PAPER_TINT = 0.08;
const float TINT_PER_SHADE = 0.6;

bool isTinted(float3 colour, float3 usual) {
  float brightness = luma(colour) / max(luma(usual), 0.01);
  float3 tint = colour - brightness * usual;
  float allowed = PAPER_TINT + TINT_PER_SHADE * abs(1 - brightness);
  return strongest(tint) - weakest(tint) > allowed * strongest(usual);
}

half4 main(float2 at) {
  half4 here = paper.eval(at);
  // A second lamp tints the surroundings too, and a picture nearby tints only them.
  bool isMarked = isTinted(here.rgb, paperColour) && isTinted(here.rgb, surroundings.eval(at).rgb);
  return isMarked ? half4(0) : here;
}`;

/**
 * The page's ground, transparent over artwork. Highlighter is too pale and ragged to have an
 * outline, so it is found here by its colour. The caller disposes of the image.
 */
export function cutOutPaper(
  skia: SkiaApi,
  ground: SkImage,
  survey: Survey,
  { isPaper, colour }: Paper,
): SkImage {
  const rgba = survey.ground.slice();
  for (let cell = isPaper.indexOf(0); cell >= 0; cell = isPaper.indexOf(0, cell + 1)) {
    rgba[4 * cell + 3] = 0;
  }
  return disposing((own) => {
    const size = sizeOf(ground);
    const paper = own(imageFromRgba(skia, rgba, size));
    const surroundings = own(shrinkImage(skia, ground, SURROUNDINGS_LONG_SIDE));
    return runShader(skia, {
      sksl: HIDE_HIGHLIGHTER,
      size,
      images: [paper, surroundings],
      uniforms: colour,
    });
  });
}

/** In pairs of cells. Artwork is a picture if it is wider than about 9 mm of an A4 sheet. */
const PICTURE_RADIUS = 2;

const MARK_ARTWORK = `
uniform shader paper;
uniform shader roundPictures;
uniform shader ground;
uniform shader darkestGround;
uniform shader light;

const float PALE = 0.72;

half4 main(float2 at) {
  float pale = PALE * luma(light.eval(at).rgb);
  bool isPicture = roundPictures.eval(at).a < 0.5 && luma(darkestGround.eval(at).rgb) < pale;
  bool isTint = paper.eval(at).a < 0.5 && luma(ground.eval(at).rgb) >= pale;
  return half4(isPicture ? 1 : 0, isTint ? 1 : 0, 0, 1);
}`;

/** Red over pictures, and green over pale tints. The caller disposes of the image. */
export function markArtwork(
  skia: SkiaApi,
  { paper, ground, light }: Record<'paper' | 'ground' | 'light', SkImage>,
): SkImage {
  return disposing((own) => {
    const halfPaper = own(pool(skia, paper, 'darkest'));
    const withoutSmallArtwork = own(spread(skia, halfPaper, 'brightest', PICTURE_RADIUS));
    const roundPictures = own(spread(skia, withoutSmallArtwork, 'darkest', PICTURE_RADIUS));
    const quarterGround = own(pool(skia, own(pool(skia, ground, 'darkest')), 'darkest'));
    const darkestGround = own(spread(skia, quarterGround, 'darkest', 1));
    const images = [halfPaper, roundPictures, ground, darkestGround, light];
    return runShader(skia, { sksl: MARK_ARTWORK, size: sizeOf(halfPaper), images });
  });
}
