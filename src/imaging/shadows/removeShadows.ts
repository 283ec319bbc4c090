import type { SkImage } from '@shopify/react-native-skia';

import type { Colour } from '../colour';
import { disposing } from '../disposing';
import { paintImage, resizeImage, sizeOf } from '../images';
import type { SkiaApi } from '../skia';
import { estimateLight, inOneHue } from './estimateLight';
import { findPaper } from './findPaper';
import { cutOutPaper, markArtwork } from './masks';
import { measureTone } from './measureTone';
import { looksLikeCard, truePaperColour, WHITE_PAPER } from './paperColour';
import { relight } from './relight';
import { shrinkPage } from './shrinkPage';
import { surveyPage } from './survey';

/** A page as it would look under even light. The caller disposes of it. */
export interface EvenPage {
  image: SkImage;
  /** The colour of bare paper in that image. */
  paperColour: Colour;
  /** A small image that is red over pictures and green over pale tints. */
  artworkMask: SkImage;
  dispose(): void;
}

export function removeShadows(skia: SkiaApi, page: SkImage): EvenPage {
  return disposing((own) => {
    const small = shrinkPage(skia, page, own);
    const survey = surveyPage(skia, small);
    const found = findPaper(survey);
    if (!found) return asItIs(skia, page);

    const paper = own(cutOutPaper(skia, small.ground, survey, found));
    const light = own(estimateLight(skia, paper, small.detailed));
    const tone = measureTone(skia, { darkest: small.darkest, light, paper });
    const isCard = looksLikeCard(sizeOf(page), tone.artworkShare);
    const paperColour = truePaperColour(tone.litPaper, isCard);
    const divisor = isCard ? own(inOneHue(skia, light, tone.litPaper)) : light;
    const image = relight(skia, page, { light: divisor, tone, paperColour });
    return evenPage(image, paperColour, markArtwork(skia, { paper, ground: small.ground, light }));
  });
}

/** With no paper to judge the light by, any correction would bleach the artwork. */
function asItIs(skia: SkiaApi, page: SkImage): EvenPage {
  const image = resizeImage(skia, page, sizeOf(page));
  const allPicture = paintImage(skia, { width: 1, height: 1 }, (canvas) =>
    canvas.clear(skia.Color('red')),
  );
  return evenPage(image, WHITE_PAPER, allPicture);
}

function evenPage(image: SkImage, paperColour: Colour, artworkMask: SkImage): EvenPage {
  const dispose = () => {
    image.dispose();
    artworkMask.dispose();
  };
  return { image, paperColour, artworkMask, dispose };
}
