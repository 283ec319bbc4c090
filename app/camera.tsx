import { Redirect, useFocusEffect } from 'expo-router';
import { useState } from 'react';

import { requireRoom } from '@/capture/draft/scanLimits';
import { CameraUnavailable } from '@/components/camera/CameraUnavailable';
import { LiveCamera } from '@/components/camera/LiveCamera';
import { DraftGate } from '@/components/review/DraftGate';
import { useCameraStatus } from '@/hooks/camera/useCameraStatus';
import { usePlacement } from '@/hooks/camera/usePlacement';
import { useScanSession } from '@/hooks/camera/useScanSession';
import { useApp } from '@/hooks/useApp';
import type { Placement } from '@/model/draft';
import { ProRequiredError, type Allowance } from '@/rules/plans';
import type { OpenApp } from '@/store/openApp';

/** The limit of the free plan that would refuse any photo taken now, if there is one. */
function limitInTheWay({ scanStore, planStore }: OpenApp, placement: Placement): Allowance | null {
  try {
    requireRoom(scanStore.getState().draft, placement, planStore.getState());
    return null;
  } catch (error) {
    return error instanceof ProRequiredError ? error.allowance : null;
  }
}

function Camera() {
  const { processingStore } = useApp();
  const session = useScanSession();
  const camera = useCameraStatus();

  // Work on saved pages would stall the outline.
  useFocusEffect(processingStore.getState().hold);

  const { status } = camera;
  if (status === 'denied' || status === 'missing' || status === 'failed') {
    return <CameraUnavailable reason={status} session={session} onRetry={camera.restart} />;
  }
  return <LiveCamera camera={camera} session={session} />;
}

export default function CameraScreen() {
  const app = useApp();
  const placement = usePlacement();
  const [reason] = useState(() => limitInTheWay(app, placement));

  if (reason) return <Redirect href={{ pathname: '/paywall', params: { reason } }} />;
  return (
    <DraftGate>
      <Camera />
    </DraftGate>
  );
}
