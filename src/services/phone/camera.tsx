import { useEffect, useImperativeHandle, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import {
  Camera as CameraView,
  getDefaultCameraDevice,
  usePhotoOutput,
  VisionCamera,
  type CameraRef,
} from 'react-native-vision-camera';

import type { Camera, ViewfinderProps } from '../Camera';
import { useLiveFrames } from './cameraFrames';

/** A request to focus or light the torch is rejected when a later one, or closing, overtakes it. */
function ignoreOvertaken(): void {}

function Viewfinder({ ref, torch, onReady, onTrouble, onFrame }: ViewfinderProps) {
  const camera = useRef<CameraRef>(null);
  const [isRunning, setIsRunning] = useState(false);
  const photos = usePhotoOutput({ containerFormat: 'jpeg' });
  const frames = useLiveFrames(onFrame);

  useImperativeHandle(ref, () => ({
    async takePhoto() {
      const { filePath } = await photos.capturePhotoToFile({ enableShutterSound: false }, {});
      return `file://${filePath}`;
    },
    focusAt: (point) => void camera.current?.focusTo(point).catch(ignoreOvertaken),
  }));

  // Android refuses the torch until the camera runs. The `torchMode` prop would report every
  // overtaken request as a failure of the camera.
  useEffect(() => {
    const controller = camera.current?.controller;
    if (!isRunning || !controller?.device.hasTorch) return;
    controller.setTorchMode(torch ? 'on' : 'off').catch(ignoreOvertaken);
  }, [isRunning, torch]);

  function handleRunning(): void {
    setIsRunning(true);
    onReady({ hasTorch: camera.current?.controller?.device.hasTorch ?? false });
  }

  function handleInterruption(): void {
    setIsRunning(false);
    onTrouble('interrupted');
  }

  async function handleError(): Promise<void> {
    const device = await getDefaultCameraDevice('back').catch(() => undefined);
    onTrouble(device ? 'failed' : 'missing');
  }

  return (
    <CameraView
      ref={camera}
      isActive
      device="back"
      outputs={[photos, frames]}
      // Gravity cannot tell which way is up for a phone that is held flat over a desk.
      orientationSource="interface"
      resizeMode="contain"
      // Android's default surface cannot be layered, or slide in with its screen.
      implementationMode="compatible"
      allowHapticsAndSystemSoundsPlayback
      onStarted={handleRunning}
      onStopped={() => setIsRunning(false)}
      onInterruptionStarted={handleInterruption}
      onInterruptionEnded={handleRunning}
      onError={handleError}
      style={StyleSheet.absoluteFill}
    />
  );
}

export const phoneCamera: Camera = {
  hasPermission: () => VisionCamera.cameraPermissionStatus === 'authorized',
  requestPermission: () => VisionCamera.requestCameraPermission(),
  Viewfinder,
};
