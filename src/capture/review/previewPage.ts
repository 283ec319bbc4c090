import { yieldToScreen } from '@/async/yieldToScreen';
import { renderPreview } from '@/imaging/renderPage';
import { ImageFormat } from '@/imaging/skia';
import type { PageRecipe } from '@/model/page';
import type { Services } from '@/services/Services';

import { withStoredImage } from '../withStoredImage';

const PREVIEW_QUALITY = 90;

export interface PreviewRequest extends PageRecipe {
  screenCopyPath: string;
  longSide: number;
}

/**
 * The page as Save will make it, at screen size. It is a data address, so that no file is left to
 * clear away and no Skia object outlives the call. Null if `signal` was aborted before the work began.
 */
export async function previewPage(
  services: Pick<Services, 'skia' | 'edgeDetector' | 'files'>,
  { screenCopyPath, longSide, ...recipe }: PreviewRequest,
  signal: { aborted: boolean },
): Promise<string | null> {
  await yieldToScreen();
  return withStoredImage(services, screenCopyPath, (photo, own) => {
    if (signal.aborted) return null;
    const page = own(renderPreview(services, photo, recipe, longSide));
    return `data:image/jpeg;base64,${page.encodeToBase64(ImageFormat.JPEG, PREVIEW_QUALITY)}`;
  });
}
