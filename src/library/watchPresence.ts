import type { Services } from '@/services/Services';

/** Android reports a passcode's result just before it resumes the app. */
const RESUME_WITHIN_MS = 3000;

export interface Presence {
  /** Shows the system's prompt, without that counting as leaving the app. */
  authenticate(reason: string): Promise<boolean>;
}

/**
 * Calls `onLeave` when the user leaves the app. Android also sends the app to the background for
 * its own passcode screen, so a pause during a prompt is judged by how the prompt ends.
 */
export function watchPresence(
  { biometrics, clock, lifecycle }: Pick<Services, 'biometrics' | 'clock' | 'lifecycle'>,
  onLeave: () => void,
): Presence {
  let openPrompt: { paused: boolean } | null = null;
  let passedInBackgroundAt: number | null = null;

  lifecycle.onPhaseChange((phase) => {
    if (phase === 'background') {
      if (openPrompt) openPrompt.paused = true;
      else onLeave();
    }
    if (phase === 'active' && passedInBackgroundAt !== null) {
      const awayMs = Math.abs(clock.now() - passedInBackgroundAt);
      passedInBackgroundAt = null;
      if (awayMs > RESUME_WITHIN_MS) onLeave();
    }
  });

  return {
    async authenticate(reason) {
      if (openPrompt) return false;
      const prompt = { paused: false };
      openPrompt = prompt;

      let passed = false;
      try {
        passed = await biometrics.authenticate(reason);
        if (passed && lifecycle.phase() === 'background') passedInBackgroundAt = clock.now();
        return passed;
      } finally {
        openPrompt = null;
        if (prompt.paused && !passed) onLeave();
      }
    },
  };
}
