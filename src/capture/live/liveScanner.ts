import type { EdgeDetector } from '@/imaging/EdgeDetector';
import type { Corners } from '@/model/geometry';

import { createAutoCapture, type Sight } from './autoCapture';
import type { LiveFrame } from './LiveFrame';
import { createOutlineSteadier } from './steadyOutline';

/** How long a page must lie still. A single page ends the scan, so it leaves more time to aim. */
const HOLD_MS = { batch: 300, single: 700 };

export type CaptureMode = keyof typeof HOLD_MS;

export interface Look {
  outline: Corners | null;
  sight: Sight;
}

export type LiveScanner = ReturnType<typeof createLiveScanner>;

/** All that is done with a frame once it has left the camera's thread. */
export function createLiveScanner(detector: Pick<EdgeDetector, 'findInFrame'>) {
  const steady = createOutlineSteadier();
  const { see, noteCaptured, noteDropped } = createAutoCapture();

  async function look(frame: LiveFrame, time: number, mode: CaptureMode): Promise<Look> {
    const corners = await detector.findInFrame(frame.grey);
    return { outline: steady(corners, time), sight: see(frame, corners, time, HOLD_MS[mode]) };
  }

  return { look, noteCaptured, noteDropped };
}
