import type { SkImage } from '@shopify/react-native-skia';

import { disposingAsync, type Own } from '@/imaging/disposing';
import { decodeImage } from '@/imaging/images';
import type { Services } from '@/services/Services';

/** Opens one of a draft's small images for the length of `work`, which may `own` more. */
export function withStoredImage<Result>(
  { skia, files }: Pick<Services, 'skia' | 'files'>,
  path: string,
  work: (image: SkImage, own: Own) => Result | Promise<Result>,
): Promise<Result> {
  return disposingAsync(async (own) => work(own(decodeImage(skia, await files.read(path))), own));
}
