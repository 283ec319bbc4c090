import type { SkImage } from '@shopify/react-native-skia';

import { FULL_FRAME, shrinkToFit, type Corners } from '@/model/geometry';
import type { ModelRunner } from '@/services/ModelRunner';

import { disposingAsync } from '../disposing';
import type { GreyImage } from '../GreyImage';
import { resizeImage, sizeOf } from '../images';
import { areaOf, homographyOnto, mapCorners, project } from '../perspective';
import type { SkiaApi } from '../skia';
import { fromTopLeft } from './fromTopLeft';
import { inputFromFrame, inputFromPhoto } from './modelInput';
import { readPage } from './readPage';

const WORKING_LONG_SIDE = 1024;
const SMALL_PAGE_AREA = 0.4;
const CLOSER_MARGIN = 0.15;

export async function findPageInFrame(
  model: ModelRunner,
  frame: GreyImage,
): Promise<Corners | null> {
  const corners = readPage(await model.run(inputFromFrame(frame)));
  return corners && fromTopLeft(corners, frame);
}

function boxAround(corners: Corners): Corners {
  const span = (values: number[]) => {
    const [low, high] = [Math.min(...values), Math.max(...values)];
    const margin = CLOSER_MARGIN * (high - low);
    return [Math.max(0, low - margin), Math.min(1, high + margin)];
  };
  const across = span(corners.map(({ x }) => x));
  const down = span(corners.map(({ y }) => y));
  return mapCorners(FULL_FRAME, ({ x, y }) => ({ x: across[x], y: down[y] }));
}

export function findPageInPhoto(
  skia: SkiaApi,
  model: ModelRunner,
  photo: SkImage,
): Promise<Corners | null> {
  return disposingAsync(async (own) => {
    const small = own(resizeImage(skia, photo, shrinkToFit(sizeOf(photo), WORKING_LONG_SIDE)));

    async function lookAt(view: Corners): Promise<Corners | null> {
      const corners = readPage(await model.run(inputFromPhoto(skia, small, view)));
      const toPhoto = homographyOnto(view);
      return corners && mapCorners(corners, (corner) => project(toPhoto, corner));
    }

    const first = await lookAt(FULL_FRAME);
    if (!first) return null;
    const closer = areaOf(first) < SMALL_PAGE_AREA ? await lookAt(boxAround(first)) : null;
    return fromTopLeft(closer ?? first, sizeOf(photo));
  });
}
