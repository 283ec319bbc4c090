import type { SkImage } from '@shopify/react-native-skia';

import type { Corners } from '@/model/geometry';
import type { ModelRunner } from '@/services/ModelRunner';

import { findPageInFrame, findPageInPhoto } from './edges/findPage';
import type { GreyImage } from './GreyImage';
import { removeShadows, type EvenPage } from './shadows/removeShadows';
import type { SkiaApi } from './skia';

/** Finds the page in a picture, and evens out the light on it. Null corners mean no page. */
export interface EdgeDetector {
  /** One quick look, for the live outline. */
  findInFrame(frame: GreyImage): Promise<Corners | null>;
  /** The close fit that a page is cropped by. */
  findInPhoto(photo: SkImage): Promise<Corners | null>;
  removeShadows(croppedPage: SkImage): EvenPage;
}

export function createEdgeDetector(skia: SkiaApi, model: ModelRunner): EdgeDetector {
  return {
    findInFrame: (frame) => findPageInFrame(model, frame),
    findInPhoto: (photo) => findPageInPhoto(skia, model, photo),
    removeShadows: (croppedPage) => removeShadows(skia, croppedPage),
  };
}
