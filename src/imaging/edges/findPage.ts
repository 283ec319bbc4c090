import type { SkImage } from '@shopify/react-native-skia';

import { FULL_FRAME, type Corners, type Point } from '@/model/geometry';
import { isConvex, mapCorners } from '@/rules/geometry/corners';
import { clampToPhoto, isInFrame } from '@/rules/geometry/points';
import type { ModelRunner } from '@/services/ModelRunner';

import type { GreyImage } from '../GreyImage';
import { sizeOf } from '../images';
import type { SkiaApi } from '../skia';
import { fitToPhoto } from './fitToPhoto';
import { fromTopLeft } from './fromTopLeft';
import { isPrintedBox } from './isPrintedBox';
import { isScreenshotOrScan } from './isScreenshotOrScan';
import { inputFromFrame } from './modelInput';
import { openUnseenSides } from './openUnseenSides';
import type { PageGuess } from './PageGuess';
import { probeSides } from './probeSides';
import { readPage } from './readPage';
import { searchPhoto } from './searchPhoto';
import { seenSides } from './seenSides';

/** How far off the photo a corner is merely on its border, and how far it can be believed. */
const OVERHANG = { negligible: 0.005, greatest: 0.5 };

export async function findPageInFrame(
  model: ModelRunner,
  frame: GreyImage,
): Promise<Corners | null> {
  const guess = readPage(await model.run(inputFromFrame(frame)));
  return guess?.isSure ? fromTopLeft(guess.corners, frame) : null;
}

function withoutNegligibleOverhang(corner: Point): Point {
  const isNegligible = isInFrame(corner, -OVERHANG.negligible);
  return isNegligible ? clampToPhoto(corner) : corner;
}

function chooseCrop(skia: SkiaApi, photo: SkImage, guess: PageGuess): Corners | null {
  const isSeen = seenSides(guess);
  if (!isSeen.includes(true)) return FULL_FRAME;

  const sides = probeSides(skia, photo, guess.corners);
  const fitted = fitToPhoto(sides);
  if (isPrintedBox(sides) || isScreenshotOrScan(skia, photo, fitted)) return FULL_FRAME;

  const opened = openUnseenSides(fitted, isSeen, sizeOf(photo));
  const corners = mapCorners(opened, withoutNegligibleOverhang);
  const isBelievable =
    isConvex(corners) && corners.every((corner) => isInFrame(corner, -OVERHANG.greatest));
  return isBelievable ? fromTopLeft(corners, sizeOf(photo)) : null;
}

/**
 * The corners to crop a photo by: the whole frame if it is all page, and null if it shows none.
 * A corner that the photo cuts off is given where it truly lies, outside 0 to 1.
 */
export async function findPageInPhoto(
  skia: SkiaApi,
  model: ModelRunner,
  photo: SkImage,
): Promise<Corners | null> {
  const guess = await searchPhoto(skia, model, photo);
  return guess && chooseCrop(skia, photo, guess);
}
