import type { EdgeDetector } from '@/imaging/EdgeDetector';
import { removeShadows } from '@/imaging/shadows/removeShadows';
import type { SkiaApi } from '@/imaging/skia';
import type { Corners } from '@/model/geometry';
import { rectangle } from '@/rules/geometry/corners';

export interface FakeEdgeDetector extends EdgeDetector {
  /** What it finds in every frame and photo. Null is no page. */
  corners: Corners | null;
}

export const INSET_CORNERS = rectangle(0.02, 0.02, 0.98, 0.98);

export function createFakeEdgeDetector(skia: SkiaApi): FakeEdgeDetector {
  const detector: FakeEdgeDetector = {
    corners: INSET_CORNERS,
    findInFrame: async () => detector.corners,
    findInPhoto: async () => detector.corners,
    removeShadows: (croppedPage) => removeShadows(skia, croppedPage),
  };
  return detector;
}
