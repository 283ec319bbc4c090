import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';

import { useEffect, useImperativeHandle, useState } from 'react';

import type { LiveFrame } from '@/capture/live/LiveFrame';
import type { SkiaApi } from '@/imaging/skia';
import type { CameraTrouble, ViewfinderProps } from '@/services/Camera';
import type { Services } from '@/services/Services';

import { fillBox, paintJpeg } from '../support/paint';

/** A small white page with a few dark lines on it. */
function smallPhoto(skia: SkiaApi): Uint8Array {
  return paintJpeg(skia, { width: 150, height: 200 }, (canvas) => {
    for (let y = 30; y < 170; y += 14) fillBox(skia, canvas, { x: 20, y, w: 110, h: 3 }, 'black');
  });
}

/** Tests without screens load this too, so it must not import react-native. */
export function createFakeCamera({ skia, cache }: Pick<Services, 'skia' | 'cache'>) {
  let mounted: ViewfinderProps | null = null;
  let renders = 0;

  const camera = {
    permitted: true,
    /** The file that each photo is a copy of. Without one, photos show a small lined page. */
    photoFile: null as string | null,

    isRunning: () => mounted !== null,
    renderCount: () => renders,
    isTorchOn: () => mounted?.torch ?? false,
    report: (trouble: CameraTrouble) => mounted?.onTrouble(trouble),
    resume: () => mounted?.onReady({ hasTorch: true }),
    show: async (frame: LiveFrame) => mounted?.onFrame(frame),

    focusAt: jest.fn(),
    takePhoto: jest.fn(async (): Promise<string> => {
      const path = `camera/${randomUUID()}.jpg`;
      await cache.write(path, camera.photoFile ? readFileSync(camera.photoFile) : smallPhoto(skia));
      return cache.uri(path);
    }),

    hasPermission: (): boolean => camera.permitted,
    requestPermission: async (): Promise<boolean> => camera.permitted,

    Viewfinder(props: ViewfinderProps): null {
      const [{ onReady }] = useState(props);
      useImperativeHandle(props.ref, () => camera);
      useEffect(() => {
        mounted = props;
        renders += 1;
        return () => void (mounted = null);
      });
      useEffect(() => onReady({ hasTorch: true }), [onReady]);
      return null;
    },
  };
  return camera;
}
