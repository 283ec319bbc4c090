import { useKeepAwake } from 'expo-keep-awake';
import { useIsFocused } from 'expo-router';
import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Sight } from '@/capture/live/autoCapture';
import { HINTS } from '@/capture/live/hints';
import { LightStatusBar, Screen } from '@/components/ui';
import type { useCameraStatus } from '@/hooks/camera/useCameraStatus';
import { useLiveScan } from '@/hooks/camera/useLiveScan';
import type { ScanSession } from '@/hooks/camera/useScanSession';
import { useShutter } from '@/hooks/camera/useShutter';
import { useApp } from '@/hooks/useApp';
import { useBackButton } from '@/hooks/useBackButton';
import { useSetting } from '@/hooks/useSetting';
import type { ViewfinderHandle } from '@/services/Camera';
import { ColoursContext, darkColours } from '@/theme';

import { CameraControls } from './CameraControls';
import { CameraHeader } from './CameraHeader';
import { FocusArea } from './FocusArea';
import { PageOutline } from './PageOutline';
import { ShutterButton } from './ShutterButton';
import { StatusPill, type StatusPillProps } from './StatusPill';

const OFFERS_TO_ADD: Sight[] = ['samePage', 'dropped'];
const GOOD_PAGE: Sight[] = ['ready', 'captured', ...OFFERS_TO_ADD];

interface LiveCameraProps {
  camera: ReturnType<typeof useCameraStatus>;
  session: ScanSession;
}

export function LiveCamera({ camera, session }: LiveCameraProps) {
  const { Viewfinder } = useApp().services.camera;
  const viewfinder = useRef<ViewfinderHandle>(null);
  const [isAuto] = useSetting('autoCapture');
  const [isTorchOn, setIsTorchOn] = useState(false);
  const isReady = camera.status === 'ready';
  const canShoot = isReady && !session.isFull && !session.isPaused;

  const shutter = useShutter(viewfinder, session.scanner, session.addPhoto);
  const mode = session.isBatch ? 'batch' : 'single';
  const { outline, hint, onFrame } = useLiveScan(session.scanner, mode, () => {
    if (isAuto && canShoot) shutter.press('auto');
  });

  // Leaving stops the camera, which would lose a photo that is still being taken.
  const close = () => shutter.whenIdle().then(session.close);
  const finish = () => shutter.whenIdle().then(session.openReview);

  useBackButton(close, useIsFocused());
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });

  function status(): StatusPillProps {
    if (shutter.isShooting) return { text: HINTS.moving };
    if (session.isFull) return { text: 'Page limit reached' };
    if (camera.status === 'interrupted') return { text: 'The camera is busy. Waiting for it…' };
    if (!isReady) return { text: 'Starting the camera…' };
    const onPress = canShoot && OFFERS_TO_ADD.includes(hint) ? pressShutter : undefined;
    return { text: HINTS[hint], onPress };
  }

  function pressShutter(): void {
    shutter.press('tap');
  }

  const torch = { isOn: isTorchOn, toggle: () => setIsTorchOn(!isTorchOn) };
  return (
    <ColoursContext value={darkColours}>
      <Screen background="stage">
        <LightStatusBar />
        <CameraHeader session={session} onClose={close} torch={camera.hasTorch ? torch : null} />
        <View style={styles.stage} onLayout={outline.onLayout}>
          {camera.status !== 'off' && (
            <Viewfinder
              ref={viewfinder}
              torch={isTorchOn}
              onReady={camera.onReady}
              onTrouble={camera.onTrouble}
              onFrame={session.isPaused ? ignoreFrame : onFrame}
            />
          )}
          {isReady && <PageOutline outline={outline} isGood={GOOD_PAGE.includes(hint)} />}
          <FocusArea onFocus={(point) => viewfinder.current?.focusAt(point)} />
          {!session.isPaused && <StatusPill {...status()} />}
        </View>
        <CameraControls session={session} onDone={finish}>
          <ShutterButton
            onPress={pressShutter}
            disabled={!canShoot}
            isShooting={shutter.isShooting}
          />
        </CameraControls>
      </Screen>
    </ColoursContext>
  );
}

async function ignoreFrame(): Promise<void> {}

const styles = StyleSheet.create({ stage: { flex: 1, overflow: 'hidden' } });
