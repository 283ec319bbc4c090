import { useEffect, useState } from 'react';
import { CommonResolutions, useFrameOutput, type Frame } from 'react-native-vision-camera';
import { createSynchronizable, scheduleOnRN } from 'react-native-worklets';

import type { LiveFrame } from '@/capture/live/LiveFrame';
import { shrinkFrame } from '@/capture/live/shrinkFrame';
import { yuvPlanes } from '@/capture/live/yuvPlanes';

import type { ViewfinderProps } from '../Camera';

type FrameHandler = ViewfinderProps['onFrame'];

/** Lets through every other frame of a camera's 30 a second at most, which spares the battery. */
const LEAST_GAP_MS = 45;

/** Carries frames from the camera's thread to JavaScript, one at a time. */
function createFrameRelay() {
  const isBusy = createSynchronizable(false);
  let handler: FrameHandler | undefined;

  function deliver(frame: LiveFrame): void {
    const gap = new Promise((resolve) => setTimeout(resolve, LEAST_GAP_MS));
    void Promise.all([handler?.(frame), gap]).finally(() => isBusy.setBlocking(false));
  }

  function onCameraFrame(frame: Frame): void {
    'worklet';
    try {
      if (isBusy.getBlocking()) return;
      const small = shrinkFrame(yuvPlanes(frame, frame.getPlanes()));
      isBusy.setBlocking(true);
      scheduleOnRN(deliver, small);
    } finally {
      frame.dispose();
    }
  }

  function connect(next: FrameHandler): () => void {
    handler = next;
    return () => (handler = undefined);
  }

  return { onCameraFrame, connect };
}

export function useLiveFrames(onFrame: FrameHandler) {
  const [relay] = useState(createFrameRelay);
  useEffect(() => relay.connect(onFrame), [relay, onFrame]);

  return useFrameOutput({
    targetResolution: CommonResolutions.VGA_4_3,
    pixelFormat: 'yuv',
    enablePhysicalBufferRotation: true,
    onFrame: relay.onCameraFrame,
    // Dropping frames is intended. Without a handler, the library warns of each one.
    onFrameDropped: () => {},
  });
}
