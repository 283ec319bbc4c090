import { useIsFocused } from 'expo-router';
import { useEffect, useState, useSyncExternalStore } from 'react';

import type { CameraTrouble } from '@/services/Camera';
import { onReturnToApp } from '@/services/Lifecycle';

import { useApp } from '../useApp';

export type Unavailability = 'denied' | Exclude<CameraTrouble, 'interrupted'>;
type CameraStatus = 'off' | 'starting' | 'ready' | 'interrupted' | Unavailability;

function usePermission(): 'asking' | 'granted' | 'denied' {
  const { camera, lifecycle } = useApp().services;
  const [isGranted, setIsGranted] = useState<boolean | null>(camera.hasPermission() || null);

  useEffect(() => {
    if (!camera.hasPermission()) {
      camera.requestPermission().then(setIsGranted, () => setIsGranted(false));
    }
    // The user may have changed it in Settings.
    return onReturnToApp(lifecycle, () => setIsGranted(camera.hasPermission()));
  }, [camera, lifecycle]);

  if (isGranted === null) return 'asking';
  return isGranted ? 'granted' : 'denied';
}

/** The camera runs only while it is allowed to, and its screen is in front. */
export function useCameraStatus() {
  const { lifecycle } = useApp().services;
  const permission = usePermission();
  const phase = useSyncExternalStore(lifecycle.onPhaseChange, lifecycle.phase);
  const isOn = useIsFocused() && phase !== 'background' && permission === 'granted';

  const [reported, setReported] = useState<CameraStatus>('starting');
  const [hasTorch, setHasTorch] = useState(false);
  if (!isOn && reported !== 'starting') setReported('starting');

  const whileOff = permission === 'denied' ? 'denied' : 'off';
  const status: CameraStatus = isOn ? reported : whileOff;

  return {
    status,
    hasTorch,
    restart: () => setReported('starting'),
    onTrouble: (trouble: CameraTrouble) => setReported(trouble),
    onReady(camera: { hasTorch: boolean }) {
      setHasTorch(camera.hasTorch);
      setReported('ready');
    },
  };
}
