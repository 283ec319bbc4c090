import { UserError } from '@/model/UserError';
import { isDiskFull } from '@/rules/errorMessage';
import type { PhotoFile, Photos, PickedPhoto } from '@/services/Photos';
import type { Services } from '@/services/Services';

import { LONG_SIDE } from '../photoSizes';
import { isCutOff } from './isCutOff';

const MAX_MEGABYTES = 100;
const MAX_MEGAPIXELS = 110;
const MEGA = 1_000_000;

/** The limits come first, so that an oversized file is refused without being opened. */
async function findFault(photos: Photos, picked: PickedPhoto): Promise<string | null> {
  if (picked.byteCount > MAX_MEGABYTES * MEGA) return `is over the limit of ${MAX_MEGABYTES} MB`;
  if (picked.width * picked.height > MAX_MEGAPIXELS * MEGA) {
    return `is over the limit of ${MAX_MEGAPIXELS} megapixels`;
  }
  const bytes = await photos.read(picked.uri);
  if (bytes.length === 0) return 'is empty';
  return isCutOff(bytes) ? 'is cut off, so part of the picture is missing' : null;
}

/**
 * Checks a picked photo, and makes the temporary JPEG that a page keeps as its original. A file
 * that will not do is refused with a UserError that names it and says why.
 */
export async function importPhoto(
  { photos }: Pick<Services, 'photos'>,
  picked: PickedPhoto,
): Promise<PhotoFile> {
  const refusal = (fault: string) => new UserError(`“${picked.name}” ${fault}.`);
  try {
    const fault = await findFault(photos, picked);
    if (fault) throw refusal(fault);
    return await photos.toUprightJpeg(picked.uri, LONG_SIDE.original);
  } catch (error) {
    if (error instanceof UserError || isDiskFull(error)) throw error;
    throw refusal('is not a picture that Flatleaf can read');
  }
}
