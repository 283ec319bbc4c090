import type { SkImage } from '@shopify/react-native-skia';

import { yieldToScreen } from '@/async/yieldToScreen';
import type { PageRecipe } from '@/model/page';

import { cropPage } from './cropPage';
import { disposing, disposingAsync } from './disposing';
import type { EdgeDetector } from './EdgeDetector';
import { applyFilter } from './filters/applyFilter';
import { decodeImage, encodeJpeg, type EncodedImage } from './images';
import { encodeOneBitPng } from './oneBitPng';
import { shrinkImage } from './shrinkImage';
import type { SkiaApi } from './skia';

export interface Imaging {
  skia: SkiaApi;
  edgeDetector: EdgeDetector;
}

export interface RenderedPage {
  /** Cropped, evenly lit and filtered. */
  image: EncodedImage;
  /** The same page before the filter, as a JPEG for text recognition. */
  evenlyLit: EncodedImage;
  thumbnail: EncodedImage;
}

/** The long side of an A4 sheet at 200 dots an inch. */
const PAGE_LONG_SIDE = 2339;
const THUMBNAIL_LONG_SIDE = 320;
const JPEG_QUALITY = { page: 90, thumbnail: 80 };

/** Makes the full-size page from the kept photo, yielding to the screen between steps. */
export function renderPage(
  { skia, edgeDetector }: Imaging,
  photoBytes: Uint8Array,
  recipe: PageRecipe,
): Promise<RenderedPage> {
  return disposingAsync(async (own) => {
    const cropped = own(cropPhoto(skia, photoBytes, recipe));
    await yieldToScreen();

    const even = own(edgeDetector.removeShadows(cropped));
    await yieldToScreen();

    const evenlyLit = encodeJpeg(even.image, JPEG_QUALITY.page);
    await yieldToScreen();

    const finished = applyFilter(skia, even, recipe.filter, PAGE_LONG_SIDE, own);
    const thumbnail = encodeJpeg(
      own(shrinkImage(skia, finished, THUMBNAIL_LONG_SIDE)),
      JPEG_QUALITY.thumbnail,
    );
    await yieldToScreen();

    const encode = {
      original: () => evenlyLit,
      enhanced: () => encodeJpeg(finished, JPEG_QUALITY.page),
      bw: () => encodeOneBitPng(finished),
    };
    return { image: encode[recipe.filter](), evenlyLit, thumbnail };
  });
}

/** The real result at screen size, for Review. The caller disposes of it. */
export function renderPreview(
  { skia, edgeDetector }: Imaging,
  photo: SkImage,
  recipe: PageRecipe,
  longSide: number,
): SkImage {
  return disposing((own) => {
    const even = own(edgeDetector.removeShadows(own(cropPage(skia, photo, recipe, longSide))));
    return shrinkImage(skia, applyFilter(skia, even, recipe.filter, PAGE_LONG_SIDE, own), longSide);
  });
}

/** The decoded photo is the largest image of all, so it is released as soon as it is cropped. */
function cropPhoto(skia: SkiaApi, photoBytes: Uint8Array, recipe: PageRecipe): SkImage {
  return disposing((own) =>
    cropPage(skia, own(decodeImage(skia, photoBytes)), recipe, PAGE_LONG_SIDE),
  );
}
