import type { SkImage } from '@shopify/react-native-skia';

import type { Colour } from '../colour';
import { disposing } from '../disposing';
import { imageFromRgba, resizeImage, sizeOf } from '../images';
import type { SkiaApi } from '../skia';
import { estimateLight } from './estimateLight';
import { findPaper } from './findPaper';
import { measureTone } from './measureTone';
import { looksLikeCard, truePaperColour, WHITE_PAPER } from './paperColour';
import { relight } from './relight';
import { shrinkPage } from './shrinkPage';
import { surveyPage, type Survey } from './survey';

/** A page as it would look under even light. The caller disposes of it. */
export interface EvenPage {
  image: SkImage;
  /** The colour of bare paper in that image. */
  paperColour: Colour;
  /** A small image that is opaque over paper and transparent over artwork. */
  paperMask: SkImage;
  dispose(): void;
}

export function removeShadows(skia: SkiaApi, page: SkImage): EvenPage {
  return disposing((own) => {
    const small = shrinkPage(skia, page, own);
    const survey = surveyPage(skia, small);
    const isPaper = findPaper(survey);
    if (!isPaper) return asItIs(skia, page);

    const paper = own(cutOutPaper(skia, survey, isPaper));
    const light = own(estimateLight(skia, paper, small.detailed));
    const tone = measureTone(skia, { darkest: small.darkest, light, paper });
    const isCard = looksLikeCard(sizeOf(page), tone.artworkShare);
    const paperColour = truePaperColour(tone.litPaper, isCard);
    const image = relight(skia, page, { light, tone, paperColour, isCard });
    return evenPage(image, paperColour, resizeImage(skia, paper, sizeOf(paper)));
  });
}

/** With no paper to judge the light by, any correction would bleach the artwork. */
function asItIs(skia: SkiaApi, page: SkImage): EvenPage {
  const image = resizeImage(skia, page, sizeOf(page));
  return evenPage(
    image,
    WHITE_PAPER,
    imageFromRgba(skia, new Uint8Array(4), { width: 1, height: 1 }),
  );
}

function evenPage(image: SkImage, paperColour: Colour, paperMask: SkImage): EvenPage {
  const dispose = () => {
    image.dispose();
    paperMask.dispose();
  };
  return { image, paperColour, paperMask, dispose };
}

function cutOutPaper(skia: SkiaApi, survey: Survey, isPaper: Uint8Array): SkImage {
  const rgba = survey.ground.slice();
  for (let cell = isPaper.indexOf(0); cell >= 0; cell = isPaper.indexOf(0, cell + 1)) {
    rgba[4 * cell + 3] = 0;
  }
  return imageFromRgba(skia, rgba, survey);
}
