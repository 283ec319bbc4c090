import { cropPage } from '@/imaging/cropPage';
import { disposingAsync } from '@/imaging/disposing';
import { decodeImage, encodeJpeg } from '@/imaging/images';
import type { DraftPage } from '@/model/draft';
import { FULL_FRAME, type Corners } from '@/model/geometry';
import type { Services } from '@/services/Services';

import { LONG_SIDE } from './photoSizes';

const THUMBNAIL_QUALITY = 80;

export type InspectionServices = Pick<Services, 'skia' | 'edgeDetector' | 'files'>;

interface Inspection extends Pick<DraftPage, 'corners' | 'fault' | 'lookalikeIds'> {
  thumbnail: Uint8Array;
}

/** Finds the page on its screen copy, unless its corners are known, and looks at the crop. */
export function inspectPage(
  { skia, edgeDetector, files }: InspectionServices,
  screenCopyPath: string,
  knownCorners: Corners | null,
  _neighbours: DraftPage[],
): Promise<Inspection> {
  return disposingAsync(async (own) => {
    const photo = own(decodeImage(skia, await files.read(screenCopyPath)));
    const found = knownCorners ?? (await edgeDetector.findInPhoto(photo));
    const corners = found ?? FULL_FRAME;
    const small = own(cropPage(skia, photo, { corners, rotation: 0 }, LONG_SIDE.thumbnail));
    return {
      corners,
      fault: found ? null : 'noEdges',
      lookalikeIds: [],
      thumbnail: encodeJpeg(small, THUMBNAIL_QUALITY).bytes,
    };
  });
}
