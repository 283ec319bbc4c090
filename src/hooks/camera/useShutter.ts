import * as Haptics from 'expo-haptics';
import { useState, type RefObject } from 'react';

import type { LiveScanner } from '@/capture/live/liveScanner';
import { createShutter, type Trigger } from '@/capture/live/shutter';
import { UserError } from '@/model/UserError';
import { isDiskFull } from '@/rules/errorMessage';
import type { ViewfinderHandle } from '@/services/Camera';

import { useApp } from '../useApp';
import { useAttempt } from '../useAttempt';

async function takePhoto(viewfinder: ViewfinderHandle): Promise<string> {
  try {
    return await viewfinder.takePhoto();
  } catch (error) {
    if (isDiskFull(error)) throw error;
    throw new UserError('The camera could not take that photo. Please try again.');
  }
}

export function useShutter(
  viewfinder: RefObject<ViewfinderHandle | null>,
  scanner: LiveScanner,
  addPhoto: (uri: string) => Promise<void>,
) {
  const { clock } = useApp().services;
  const attempt = useAttempt();
  const [shutter] = useState(() => createShutter(clock));
  const [isShooting, setIsShooting] = useState(false);

  async function shoot(): Promise<void> {
    const camera = viewfinder.current;
    if (!camera) return;

    scanner.noteCaptured();
    setIsShooting(true);
    const isKept = await attempt(async () => addPhoto(await takePhoto(camera)));
    setIsShooting(false);

    // The buzz is the cue to turn the page. Any sooner, it would also shake the photo.
    if (isKept) {
      void Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium);
    } else {
      scanner.noteDropped();
      void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error);
    }
  }

  return {
    isShooting,
    whenIdle: shutter.whenIdle,
    press: (trigger: Trigger) => void shutter.press(trigger, shoot),
  };
}
