import type { Unsubscribe } from '@/async/listeners';

/** iOS is "inactive" under its own prompts and in the app switcher. Android never is. */
export type AppPhase = 'active' | 'inactive' | 'background';

export interface Lifecycle {
  phase(): AppPhase;
  onPhaseChange(listener: (phase: AppPhase) => void): Unsubscribe;
  /** Takes over Android's back button. The latest handler wins. */
  onBackButton(handler: () => void): Unsubscribe;
}

export function onReturnToApp(lifecycle: Lifecycle, task: () => unknown): Unsubscribe {
  return lifecycle.onPhaseChange((phase) => {
    if (phase === 'active') task();
  });
}
