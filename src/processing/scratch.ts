import { fileNameOf } from '@/model/paths';

/** The folder of the cache that holds images while they wait for text recognition. */
export const SCRATCH_FOLDER = 'reading';

/**
 * Where a rendered page's evenly lit image waits. It is named after the finished image, which is
 * never changed, so it cannot be taken for that of another crop.
 */
export function evenlyLitPath(processedImagePath: string): string {
  return `${SCRATCH_FOLDER}/${fileNameOf(processedImagePath)}.jpg`;
}
