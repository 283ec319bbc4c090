import * as Haptics from 'expo-haptics';
import { useEffect, useLayoutEffect, useRef, useState } from 'react';

import type { Sight } from '@/capture/live/autoCapture';
import { createHintCalmer } from '@/capture/live/hints';
import type { LiveFrame } from '@/capture/live/LiveFrame';
import type { CaptureMode, LiveScanner, Look } from '@/capture/live/liveScanner';

import { useApp } from '../useApp';
import { useOutline } from './useOutline';

const NOTHING_SEEN: Look = { outline: null, sight: 'noPage' };

/** Turns the camera's frames into the outline and the hint. Only a new hint renders the screen. */
export function useLiveScan(scanner: LiveScanner, mode: CaptureMode, onPageReady: () => void) {
  const { clock } = useApp().services;
  const outline = useOutline();
  const [hint, setHint] = useState<Sight>('noPage');
  const [calm] = useState(() => createHintCalmer(setHint));

  // The user may tap Close while the model is looking, so it is the latest handler that counts.
  const latestOnPageReady = useRef(onPageReady);
  useLayoutEffect(() => {
    latestOnPageReady.current = onPageReady;
  });

  useEffect(() => {
    if (hint === 'samePage') {
      void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning);
    }
  }, [hint]);

  async function onFrame(frame: LiveFrame): Promise<void> {
    const time = clock.now();
    // Should the detector fail, there is no outline, but the shutter still works.
    const look = await scanner.look(frame, time, mode).catch(() => NOTHING_SEEN);
    outline.show(look.outline, frame.grey);
    calm(look.sight, time);
    if (look.sight === 'ready') latestOnPageReady.current();
  }

  return { outline, hint, onFrame };
}
