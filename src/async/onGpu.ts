import type { Lifecycle } from '@/services/Lifecycle';

import { yieldToScreen } from './yieldToScreen';

/** The app went to the background while it was drawing. The work is to be done again on return. */
export class GpuLostError extends Error {}

/**
 * iOS refuses the GPU to an app in the background, and Skia then reads back black pixels without
 * an error. So the result of `work` counts only if the app stayed in front from start to end.
 */
export async function onGpu<Result>(
  lifecycle: Lifecycle,
  work: () => Promise<Result>,
): Promise<Result> {
  const phases = [lifecycle.phase()];
  const stopWatching = lifecycle.onPhaseChange((phase) => phases.push(phase));
  try {
    const result = await work();
    // Word that the app has left cannot arrive while JavaScript is busy.
    await yieldToScreen();
    if (phases.includes('background')) throw new GpuLostError();
    return result;
  } finally {
    stopWatching();
  }
}
