import type { ComponentType, Ref } from 'react';

import type { LiveFrame } from '@/capture/live/LiveFrame';
import type { Point } from '@/model/geometry';

/** An interrupted camera, as during a video call, comes back by itself. A failed one does not. */
export type CameraTrouble = 'missing' | 'interrupted' | 'failed';

export interface ViewfinderHandle {
  /** Resolves with the address of a temporary JPEG, which may be upright only by its EXIF. */
  takePhoto(): Promise<string>;
  /** The point is measured from the viewfinder's top left. */
  focusAt(point: Point): void;
}

export interface ViewfinderProps {
  ref: Ref<ViewfinderHandle>;
  torch: boolean;
  /** Photos can be taken from now on. It comes again when an interruption ends. */
  onReady(camera: { hasTorch: boolean }): void;
  onTrouble(trouble: CameraTrouble): void;
  /** Frames that arrive before the promise settles are dropped, never queued. */
  onFrame(frame: LiveFrame): Promise<void>;
}

export interface Camera {
  hasPermission(): boolean;
  /** Shows the system's question, unless the user has refused for good. */
  requestPermission(): Promise<boolean>;
  /** Fills its parent, with the whole picture centred in it. The camera runs while it is mounted. */
  Viewfinder: ComponentType<ViewfinderProps>;
}
