import { importPhoto } from '@/capture/importing/importPhoto';
import { LONG_SIDE } from '@/capture/photoSizes';
import { flattenPage } from '@/export/flattenPage';
import { disposingAsync } from '@/imaging/disposing';
import { decodeImage } from '@/imaging/images';
import { renderPage } from '@/imaging/renderPage';
import { FULL_FRAME, type Corners } from '@/model/geometry';
import type { PageRecipe } from '@/model/page';
import type { PdfPage } from '@/pdf/writePdf';
import { readText, wordsAsThePageLies } from '@/processing/reading/readText';
import { findMaskRegions } from '@/rules/masks/findMaskRegions';
import type { PhotoFile } from '@/services/Photos';
import type { Services } from '@/services/Services';

import type { ScanOptions } from './scanOptions';
import { describePhoto } from '../node/photos';

export type ScanServices = Pick<
  Services,
  'skia' | 'edgeDetector' | 'photos' | 'ocr' | 'cache' | 'newId'
>;

/** The app looks for the page on a copy that is no larger than the screen. */
async function findCorners({ skia, edgeDetector, photos }: ScanServices, photo: PhotoFile) {
  const isSmall = Math.max(photo.width, photo.height) <= LONG_SIDE.screenCopy;
  const copy = isSmall ? photo : await photos.toUprightJpeg(photo.uri, LONG_SIDE.screenCopy);
  const bytes = await photos.read(copy.uri);
  return disposingAsync((own) => edgeDetector.findInPhoto(own(decodeImage(skia, bytes))));
}

async function makePage(
  services: ScanServices,
  photo: Uint8Array,
  recipe: PageRecipe,
  { stopAfter, languages, fullFrame }: ScanOptions,
): Promise<PdfPage> {
  const { image, evenlyLit } = await renderPage(services, photo, recipe);
  if (stopAfter === 'pages') return { image, words: [] };

  const text = await readText(services, evenlyLit.bytes, languages);
  if (text.turn === 0 || fullFrame) return { image, words: wordsAsThePageLies(text) };
  const upright = await renderPage(services, photo, { ...recipe, rotation: text.turn });
  return { image: upright.image, words: text.words };
}

export function maskPage(services: ScanServices, page: PdfPage): PdfPage {
  const regions = findMaskRegions({ ...page.image, id: services.newId(), ocrBlocks: page.words });
  return flattenPage(services, page, { annotations: [], masks: regions.map(({ box }) => box) });
}

/** Takes one photo through the app's own steps, as far as the options ask. */
export async function scanPhoto(
  services: ScanServices,
  file: string,
  options: ScanOptions,
): Promise<{ corners: Corners | null; page: PdfPage | null }> {
  const photo = await importPhoto(services, await describePhoto(file));
  const corners = options.fullFrame ? FULL_FRAME : await findCorners(services, photo);
  if (options.stopAfter === 'corners') return { corners, page: null };

  const bytes = await services.photos.read(photo.uri);
  const recipe: PageRecipe = {
    corners: corners ?? FULL_FRAME,
    rotation: 0,
    filter: options.filter,
  };
  return { corners, page: await makePage(services, bytes, recipe, options) };
}
