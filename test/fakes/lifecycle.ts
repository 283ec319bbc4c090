import { createListeners } from '@/async/listeners';
import type { AppPhase, Lifecycle } from '@/services/Lifecycle';

export interface FakeLifecycle extends Lifecycle {
  enter(phase: AppPhase): void;
  pressBackButton(): void;
}

export function createFakeLifecycle(): FakeLifecycle {
  const changes = createListeners<AppPhase>();
  const backHandlers = new Set<() => void>();
  let current: AppPhase = 'active';

  return {
    phase: () => current,
    onPhaseChange: changes.add,
    pressBackButton: () => [...backHandlers].at(-1)?.(),

    onBackButton(handler) {
      backHandlers.add(handler);
      return () => void backHandlers.delete(handler);
    },

    enter(phase) {
      current = phase;
      changes.notify(phase);
    },
  };
}
