import type { EdgeDetector } from '@/imaging/EdgeDetector';
import { removeShadows } from '@/imaging/shadows/removeShadows';
import type { SkiaApi } from '@/imaging/skia';
import type { Corners } from '@/model/geometry';

export interface FakeEdgeDetector extends EdgeDetector {
  /** What it finds in every frame and photo. Null is no page. */
  corners: Corners | null;
}

export const INSET_CORNERS: Corners = [
  { x: 0.02, y: 0.02 },
  { x: 0.98, y: 0.02 },
  { x: 0.98, y: 0.98 },
  { x: 0.02, y: 0.98 },
];

export function createFakeEdgeDetector(skia: SkiaApi): FakeEdgeDetector {
  const detector: FakeEdgeDetector = {
    corners: INSET_CORNERS,
    findInFrame: async () => detector.corners,
    findInPhoto: async () => detector.corners,
    removeShadows: (croppedPage) => removeShadows(skia, croppedPage),
  };
  return detector;
}
