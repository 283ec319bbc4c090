import type { Sight } from '@/capture/live/autoCapture';
import { createLiveScanner, type CaptureMode } from '@/capture/live/liveScanner';
import type { Corners } from '@/model/geometry';
import { mapCorners } from '@/rules/geometry/corners';
import { clampToPhoto } from '@/rules/geometry/points';

import { seededRandom } from '../seededRandom';
import { frameOf, ON_DESK, type Scene } from './scenes';

export const FRAME_MS = 100;
/** Shares of the frame. */
const SHAKE = 0.006;
const DETECTOR_ERROR = 0.006;

/** Shoots frames with a slightly shaky hand, each with the corners that a fair detector finds. */
export function createHandheldCamera(seed: number) {
  const random = seededRandom(seed);
  const off = (range: number) => (random() - 0.5) * range;
  let count = 0;

  return (scene: Scene) => {
    const shake = { x: off(SHAKE), y: off(SHAKE) };
    const corners = mapCorners(scene.corners ?? ON_DESK, ({ x, y }) => ({
      x: x + shake.x,
      y: y + shake.y,
    }));
    const found = mapCorners(corners, ({ x, y }) =>
      clampToPhoto({ x: x + off(DETECTOR_ERROR), y: y + off(DETECTOR_ERROR) }),
    );
    return { frame: frameOf({ ...scene, corners }, count++), found };
  };
}

/** Plays scenes to the live scanner, and captures whenever it says so. */
export function startFilm(mode: CaptureMode = 'batch') {
  const shoot = createHandheldCamera(1);
  let corners: Corners | null = null;
  const scanner = createLiveScanner({ findInFrame: async () => corners });
  const sights: Sight[] = [];

  async function play(scene: Scene, frames: number, isPageFound: boolean): Promise<void> {
    for (let played = 0; played < frames; played++) {
      const { frame, found } = shoot(scene);
      corners = isPageFound ? found : null;
      const { sight } = await scanner.look(frame, sights.length * FRAME_MS, mode);
      if (sight === 'ready') scanner.noteCaptured();
      sights.push(sight);
    }
  }

  return {
    scanner,
    show: (scene: Scene, frames = 5) => play(scene, frames, true),
    losePage: (scene: Scene) => play(scene, 2, false),
    sight: () => sights.at(-1),
    captureTimes: () => sights.flatMap((sight, at) => (sight === 'ready' ? [at * FRAME_MS] : [])),
  };
}
