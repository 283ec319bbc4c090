import { screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';

import { FRAME_MS } from '../live/film';
import { frameOf, ON_DESK, type Scene } from '../live/scenes';
import { typedSheet } from '../live/sheets';
import { openTestApp, type TestApp } from '../testApp';
import { renderApp, tap } from './renderApp';
import { draftPageIds, takePhotos } from './takePhotos';

export const firstPage: Scene = { sheet: typedSheet(1) };
export const secondPage: Scene = { sheet: typedSheet(2) };
export const passingHand: Scene = {
  ...firstPage,
  hand: { skin: [90, 60, 45], reach: 0.6, width: 0.25 },
};

export const findReview = () => screen.findByRole('button', { name: 'Save' });
export const findShutter = () =>
  screen.findByRole('button', { name: 'Take photo', disabled: false, busy: false });

export async function openCamera({ pro = false } = {}): Promise<TestApp> {
  jest.clearAllMocks();
  const app = await openTestApp({ pro });
  app.services.edgeDetector.corners = ON_DESK;
  await renderApp(app, '/camera');
  await findShutter();
  return app;
}

export async function openBatch(pages = 0): Promise<TestApp> {
  const app = await openCamera({ pro: true });
  await tap('Batch');
  await screen.findByText('0 of 50 pages');
  await takePhotos(app, pages);
  return app;
}

/** Goes from Review of a one-page scan back to the camera. */
export async function openFromReview(placement: 'retake' | 'insertBefore') {
  const app = await openCamera({ pro: true });
  await tap('Take photo');
  await findReview();
  const [pageId] = draftPageIds(app);
  router.push({ pathname: '/camera', params: { [placement]: pageId } });
  await findShutter();
  return { app, pageId };
}

export async function pointAt({ services }: TestApp, scene: Scene, frames = 10): Promise<void> {
  const frame = frameOf(scene);
  for (let shown = 0; shown < frames; shown++) {
    await services.camera.show(frame);
    services.clock.advance(FRAME_MS);
  }
}

export function untilCameraStops({ services }: TestApp): Promise<void> {
  return waitFor(() => expect(services.camera.isRunning()).toBe(false));
}
