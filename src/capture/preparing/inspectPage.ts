import type { SkImage } from '@shopify/react-native-skia';

import { cropPage } from '@/imaging/cropPage';
import { encodeJpeg } from '@/imaging/images';
import { shrinkImage } from '@/imaging/shrinkImage';
import type { DraftPage } from '@/model/draft';
import { FULL_FRAME, type Corners } from '@/model/geometry';
import type { Services } from '@/services/Services';

import type { InkMap } from '../ink/inkMap';
import { LONG_SIDE } from '../photoSizes';
import { withStoredImage } from '../withStoredImage';
import { BLUR_LONG_SIDE, inkOf, isBlank, isBlurred, showSamePage } from './judgePage';

const THUMBNAIL_QUALITY = 90;

export type InspectionServices = Pick<Services, 'skia' | 'edgeDetector' | 'files'>;

interface Inspection extends Pick<DraftPage, 'corners' | 'fault' | 'lookalikeIds'> {
  thumbnail: Uint8Array;
}

function faultOf(page: SkImage, ink: InkMap): DraftPage['fault'] {
  if (isBlank(ink)) return 'blank';
  return isBlurred(page) ? 'blurred' : null;
}

/** A neighbour that has no cropped thumbnail yet makes the comparison when its own turn comes. */
async function findLookalikes(services: InspectionServices, ink: InkMap, neighbours: DraftPage[]) {
  const ids: string[] = [];
  for (const { id, isInspected, fault, thumbnailPath } of neighbours) {
    if (!isInspected || !thumbnailPath || fault === 'blank') continue;
    // The neighbour may have been retaken, and its thumbnail removed, since this step began.
    const theirs = await withStoredImage(services, thumbnailPath, inkOf).catch(() => null);
    if (theirs && showSamePage(ink, theirs)) ids.push(id);
  }
  return ids;
}

/** Finds the page on its screen copy, unless its corners are known, and looks at the crop. */
export function inspectPage(
  services: InspectionServices,
  screenCopyPath: string,
  knownCorners: Corners | null,
  neighbours: DraftPage[],
): Promise<Inspection> {
  const { skia, edgeDetector } = services;
  return withStoredImage(services, screenCopyPath, async (photo, own) => {
    const found = knownCorners ?? (await edgeDetector.findInPhoto(photo));
    const corners = found ?? FULL_FRAME;
    const page = own(cropPage(skia, photo, { corners, rotation: 0 }, BLUR_LONG_SIDE));
    const small = own(shrinkImage(skia, page, LONG_SIDE.thumbnail));
    const ink = inkOf(small);
    return {
      corners,
      fault: found ? faultOf(page, ink) : 'noEdges',
      lookalikeIds: await findLookalikes(services, ink, neighbours),
      thumbnail: encodeJpeg(small, THUMBNAIL_QUALITY).bytes,
    };
  });
}
