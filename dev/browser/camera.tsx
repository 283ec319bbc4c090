import { shrinkToFit } from '@/model/geometry';
import type { Camera, ViewfinderProps } from '@/services/Camera';
import { useEffect, useEffectEvent, useImperativeHandle, useRef } from 'react';

import { liveFrameFromRgba } from '../shared/liveFrame';

const WEBCAM = { video: { facingMode: 'environment', width: 4096, resizeMode: 'none' } };
const FRAME_LONG_SIDE = 640;
const REST_BETWEEN_FRAMES_MS = 30;
const JPEG_QUALITY = 0.92;

function grab(video: HTMLVideoElement, longSide = Infinity) {
  const size = shrinkToFit({ width: video.videoWidth, height: video.videoHeight }, longSide);
  const canvas = new OffscreenCanvas(size.width, size.height);
  const context = canvas.getContext('2d', { willReadFrequently: true });
  if (!context) throw new Error('The browser has no canvas to spare.');
  context.imageSmoothingQuality = 'high';
  context.drawImage(video, 0, 0, size.width, size.height);
  return context;
}

function close(stream: MediaStream): void {
  stream.getTracks().forEach((track) => track.stop());
}

/** Plays the webcam in `video`, and hands on its frames until the signal says to stop. */
async function film(
  video: HTMLVideoElement,
  signal: AbortSignal,
  { onReady, onFrame }: Pick<ViewfinderProps, 'onReady' | 'onFrame'>,
): Promise<void> {
  const stream = await navigator.mediaDevices.getUserMedia(WEBCAM);
  try {
    video.srcObject = stream;
    await video.play();
    signal.throwIfAborted();
    onReady({ hasTorch: false });
    while (!signal.aborted) {
      if (!stream.active) throw new Error('The webcam was unplugged.');
      const context = grab(video, FRAME_LONG_SIDE);
      const image = context.getImageData(0, 0, context.canvas.width, context.canvas.height);
      await onFrame(liveFrameFromRgba(image.data, image));
      await new Promise((resolve) => setTimeout(resolve, REST_BETWEEN_FRAMES_MS));
    }
  } finally {
    close(stream);
  }
}

function Viewfinder({ ref, ...props }: ViewfinderProps) {
  const video = useRef<HTMLVideoElement>(null);
  const onReady = useEffectEvent(props.onReady);
  const onFrame = useEffectEvent(props.onFrame);
  const onTrouble = useEffectEvent(props.onTrouble);

  useEffect(() => {
    if (!video.current) return;
    const unmounting = new AbortController();
    film(video.current, unmounting.signal, { onReady, onFrame }).catch((error: Error) => {
      if (unmounting.signal.aborted) return;
      onTrouble(error.name === 'NotFoundError' ? 'missing' : 'failed');
    });
    return () => unmounting.abort();
  }, []);

  useImperativeHandle(ref, () => ({
    focusAt: () => {},
    async takePhoto() {
      if (!video.current) throw new Error('The webcam is off.');
      const { canvas } = grab(video.current);
      const photo = await canvas.convertToBlob({ type: 'image/jpeg', quality: JPEG_QUALITY });
      return URL.createObjectURL(photo);
    },
  }));

  const fill = { position: 'absolute', width: '100%', height: '100%' } as const;
  return <video ref={video} muted playsInline style={fill} />;
}

let permitted = false;

export const browserCamera: Camera = {
  Viewfinder,
  hasPermission: () => permitted,

  async requestPermission() {
    try {
      close(await navigator.mediaDevices.getUserMedia(WEBCAM));
      permitted = true;
    } catch (error) {
      // Anything but a refusal, such as having no webcam, is for the viewfinder to report.
      permitted = !(error instanceof DOMException && error.name === 'NotAllowedError');
    }
    return permitted;
  },
};
