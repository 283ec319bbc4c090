import type { SkImage } from '@shopify/react-native-skia';

import { FULL_FRAME, type Corners } from '@/model/geometry';
import { areaOf, mapCorners, rectangle, startingAt } from '@/rules/geometry/corners';
import { homographyOnto, project } from '@/rules/geometry/perspective';
import type { ModelRunner } from '@/services/ModelRunner';

import type { SkiaApi } from '../skia';
import { clarityOf, coverBulges } from './fitToOutline';
import { sidesOf } from './lines';
import { inputFromPhoto } from './modelInput';
import { CLARITY, type PageGuess } from './PageGuess';
import { readPage } from './readPage';
import { runBothWays } from './runBothWays';

/** How much of its surroundings a closer look shows, as a share of the page on each side. */
const MARGIN = 0.2;
/** If a closer look changes the page's area by more than this share, it was badly framed. */
const SETTLED = 0.1;
/** Where to look for a page that was too small to notice: people aim at the middle. */
const MIDDLE = rectangle(0.3, 0.3, 0.7, 0.7);

function boxAround(corners: Corners): Corners {
  const span = (values: number[]) => {
    const [low, high] = [Math.min(...values), Math.max(...values)];
    const margin = MARGIN * (high - low);
    return [Math.max(0, low - margin), Math.min(1, high + margin)];
  };
  const [left, right] = span(corners.map(({ x }) => x));
  const [top, bottom] = span(corners.map(({ y }) => y));
  return rectangle(left, top, right, bottom);
}

/** Shows the model the whole photo, then the page in it: four runs, or six if they disagree. */
export async function searchPhoto(
  skia: SkiaApi,
  model: ModelRunner,
  photo: SkImage,
): Promise<PageGuess | null> {
  async function lookAt(view: Corners): Promise<PageGuess | null> {
    const maps = await runBothWays(model, inputFromPhoto(skia, photo, view));
    const page = readPage(maps);
    if (!page) return null;
    const toPhoto = homographyOnto(view);
    return {
      corners: mapCorners(coverBulges(maps, page.corners), (corner) => project(toPhoto, corner)),
      isSure: page.isSure,
      clarity: sidesOf(page.corners).map((side) => clarityOf(maps, side)),
    };
  }

  async function lookCloser(expected: Corners): Promise<PageGuess | null> {
    // Upside down, so that it is a fresh opinion even on a page that fills the photo.
    const guess = await lookAt(startingAt(boxAround(expected), 2));
    if (!guess) return null;
    const isSettled = Math.abs(areaOf(guess.corners) / areaOf(expected) - 1) < SETTLED;
    return isSettled ? guess : lookAt(boxAround(guess.corners));
  }

  const overview = await lookAt(FULL_FRAME);
  const closeUp = await lookCloser(overview?.corners ?? MIDDLE);
  if (overview?.isSure) return closeUp?.isSure ? closeUp : overview;

  // From close up, many things look a little like paper. A doubtful page must show four edges.
  const isConfirmed = closeUp?.isSure && closeUp.clarity.every((side) => side >= CLARITY.clear);
  return isConfirmed ? closeUp : null;
}
