import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as Haptics from 'expo-haptics';
import { router } from 'expo-router';
import { AccessibilityInfo } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { getDocument } from '@/db/documents';

import { addDocument } from '../support/addDocument';
import { FRAME_MS } from '../support/live/film';
import { frameOf, ON_DESK, type Scene } from '../support/live/scenes';
import { typedSheet } from '../support/live/sheets';
import { renderApp, tap } from '../support/renderApp';
import { draftPageIds, takePhotos } from '../support/takePhotos';
import { openTestApp, settle, type TestApp } from '../support/testApp';

jest.mock('expo-haptics');

const firstPage: Scene = { sheet: typedSheet(1) };
const secondPage: Scene = { sheet: typedSheet(2) };
const passingHand: Scene = { ...firstPage, hand: { skin: [90, 60, 45], reach: 0.6, width: 0.25 } };

const findReview = () => screen.findByRole('button', { name: 'Save' });
const findShutter = () =>
  screen.findByRole('button', { name: 'Take photo', disabled: false, busy: false });

async function openCamera({ pro = false } = {}): Promise<TestApp> {
  jest.clearAllMocks();
  const app = await openTestApp({ pro });
  app.services.edgeDetector.corners = ON_DESK;
  await renderApp(app, '/camera');
  await findShutter();
  return app;
}

async function openBatch(pages = 0): Promise<TestApp> {
  const app = await openCamera({ pro: true });
  await tap('Batch');
  await screen.findByText('0 of 50 pages');
  await takePhotos(app, pages);
  return app;
}

/** Goes from Review of a one-page scan back to the camera. */
async function openFromReview(placement: 'retake' | 'insertBefore') {
  const app = await openCamera({ pro: true });
  await tap('Take photo');
  await findReview();
  const [pageId] = draftPageIds(app);
  router.push({ pathname: '/camera', params: { [placement]: pageId } });
  await findShutter();
  return { app, pageId };
}

async function pointAt({ services }: TestApp, scene: Scene, frames = 10): Promise<void> {
  const frame = frameOf(scene);
  for (let shown = 0; shown < frames; shown++) {
    await services.camera.show(frame);
    services.clock.advance(FRAME_MS);
  }
}

function untilCameraStops({ services }: TestApp): Promise<void> {
  return waitFor(() => expect(services.camera.isRunning()).toBe(false));
}

describe('capturing', () => {
  test('a page held still is captured with a buzz, and Review opens', async () => {
    const app = await openCamera();

    await pointAt(app, firstPage);

    await findReview();
    expect(draftPageIds(app)).toHaveLength(1);
    expect(Haptics.impactAsync).toHaveBeenCalledTimes(1);
  });

  test('with Auto off, a page held still waits for the shutter', async () => {
    const app = await openCamera();
    await tap('Auto-capture');
    await screen.findByRole('button', { name: 'Auto-capture', selected: false });

    await pointAt(app, firstPage, 15);

    expect(await screen.findByText('Ready')).toBeOnTheScreen();
    expect(app.services.camera.takePhoto).not.toHaveBeenCalled();
  });

  test('in a batch, turning the page captures the next one', async () => {
    const app = await openBatch();
    await pointAt(app, firstPage);
    await screen.findByText('Got it. Turn the page');

    await pointAt(app, passingHand, 2);
    await pointAt(app, secondPage);

    expect(await screen.findByText('2 of 50 pages')).toBeOnTheScreen();
  });

  test('a page that looks the same after a hand has passed buzzes, and a tap adds it', async () => {
    const app = await openBatch();
    await pointAt(app, firstPage);
    await screen.findByText('Got it. Turn the page');

    await pointAt(app, passingHand, 2);
    await pointAt(app, firstPage);
    await tap('Same page? Tap to add');

    expect(await screen.findByText('2 of 50 pages')).toBeOnTheScreen();
    expect(Haptics.notificationAsync).toHaveBeenCalledTimes(1);
  });

  test('a double tap on the shutter takes one photo', async () => {
    const app = await openBatch();
    const shutter = await findShutter();

    fireEvent.press(shutter);
    fireEvent.press(shutter);

    await screen.findByText('1 of 50 pages');
    expect(app.services.camera.takePhoto).toHaveBeenCalledTimes(1);
  });

  test('the last page can be taken back', async () => {
    const app = await openBatch(2);
    const [firstId] = draftPageIds(app);

    await tap('Take back last page');

    await screen.findByText('1 of 50 pages');
    expect(draftPageIds(app)).toEqual([firstId]);
  });

  test('a page that was taken back is offered again', async () => {
    const app = await openBatch();
    await pointAt(app, firstPage);
    await tap('Take back last page');
    await screen.findByText('Page taken back.');

    await pointAt(app, firstPage);

    expect(await screen.findByText('Tap to add this page')).toBeOnTheScreen();
  });

  test('a retake replaces its page and returns to Review', async () => {
    const { app, pageId } = await openFromReview('retake');

    await tap('Take photo');

    await findReview();
    expect(draftPageIds(app)).toHaveLength(1);
    expect(draftPageIds(app)).not.toContain(pageId);
  });
});

describe('aiming', () => {
  test('a hint that lasts is spoken once', async () => {
    const app = await openCamera();
    const dark: Scene = { ...firstPage, light: [0.1, 0.1, 0.1] };
    await pointAt(app, dark, 4);
    await screen.findByText('Too dark. Add some light');

    await pointAt(app, dark, 30);

    const spoken = jest.mocked(AccessibilityInfo.announceForAccessibility).mock.calls;
    expect(spoken).toEqual([['Too dark. Add some light']]);
  });

  test('frames do not render the screen while the hint stays the same', async () => {
    const app = await openCamera();
    await pointAt(app, passingHand, 11);
    await screen.findByText('Move your hand away');
    const rendersBefore = app.services.camera.renderCount();

    await pointAt(app, passingHand, 20);
    await findShutter();

    expect(app.services.camera.renderCount()).toBe(rendersBefore);
  });

  test('saved pages are not worked on until the camera closes', async () => {
    const app = await openCamera();
    const { id } = await addDocument(app, { pdfPath: null });

    await settle(app);
    expect(await getDocument(app.db, id)).toMatchObject({ pdfPath: null });
    await tap('Close');
    await untilCameraStops(app);
    await settle(app);

    expect(await getDocument(app.db, id)).toMatchObject({ pdfPath: expect.any(String) });
  });

  test('the torch can be lit', async () => {
    const { services } = await openCamera();

    await tap('Turn torch on');

    await waitFor(() => expect(services.camera.isTorchOn()).toBe(true));
  });

  test('a tap on the picture focuses there', async () => {
    const { services } = await openCamera();

    fireGestureHandler(getByGestureTestId('focus'), [{ state: State.END, x: 120, y: 200 }]);

    expect(services.camera.focusAt).toHaveBeenCalledWith({ x: 120, y: 200 });
  });
});

describe('the free plan', () => {
  test('Batch opens the Paywall, and stays off', async () => {
    const app = await openCamera();

    await tap('Batch, needs Pro');
    await screen.findByRole('button', { name: /Restore/ });
    await untilCameraStops(app);
    router.back();

    expect(await screen.findByRole('button', { name: /Batch/ })).not.toBeSelected();
  });

  test('a link to the camera with no scans left opens the Paywall', async () => {
    const app = await openTestApp();
    for (const scanId of 'abcde') await app.planStore.getState().chargeScan(scanId);

    await renderApp(app, '/camera');

    expect(await screen.findByRole('button', { name: /Restore/ })).toBeOnTheScreen();
    expect(app.services.camera.isRunning()).toBe(false);
  });
});

describe('leaving', () => {
  test('Close discards the pages once the user has confirmed', async () => {
    const app = await openBatch(2);

    await tap('Close');
    await tap('Discard');

    await untilCameraStops(app);
    expect(draftPageIds(app)).toEqual([]);
  });

  test('the back button asks too, and nothing is captured behind the question', async () => {
    const app = await openBatch(1);

    app.services.lifecycle.pressBackButton();
    await screen.findByText('Discard this scan?');
    await pointAt(app, firstPage);
    await tap('Keep');

    await findShutter();
    expect(draftPageIds(app)).toHaveLength(1);
  });

  test('Close returns to Review without a question when the user came from there', async () => {
    const { app, pageId } = await openFromReview('insertBefore');

    await tap('Close');

    await findReview();
    expect(draftPageIds(app)).toEqual([pageId]);
  });

  test('Done waits for a photo that is still being taken', async () => {
    const app = await openBatch(1);
    const { camera } = app.services;
    const uri = await camera.takePhoto();
    let finishPhoto = () => {};
    camera.takePhoto.mockReturnValueOnce(new Promise((done) => (finishPhoto = () => done(uri))));

    await tap('Take photo');
    await tap('Done');
    await screen.findByRole('button', { name: 'Take photo', busy: true });
    finishPhoto();

    await findReview();
    expect(draftPageIds(app)).toHaveLength(2);
  });
});

describe('trouble', () => {
  test('the camera is off in the background, and does not repeat the page afterwards', async () => {
    const app = await openBatch();
    await pointAt(app, firstPage);
    await screen.findByText('1 of 50 pages');

    app.services.lifecycle.enter('background');
    await untilCameraStops(app);
    app.services.lifecycle.enter('active');
    await findShutter();
    await pointAt(app, firstPage);

    expect(app.services.camera.takePhoto).toHaveBeenCalledTimes(1);
  });

  test('during a call the screen says that it is waiting, and then carries on', async () => {
    const { services } = await openBatch();

    services.camera.report('interrupted');
    await screen.findByText(/The camera is busy/);
    services.camera.resume();

    expect(await findShutter()).toBeEnabled();
  });

  test('a camera that failed can be started again, with the batch intact', async () => {
    const { services } = await openBatch(2);

    services.camera.report('failed');
    await tap('Try again');

    expect(await screen.findByText('2 of 50 pages')).toBeOnTheScreen();
  });

  test('a revoked permission leaves a way on to Review', async () => {
    const app = await openBatch(2);

    app.services.camera.permitted = false;
    app.services.lifecycle.enter('active');
    await tap('Review 2 pages');

    await findReview();
    expect(draftPageIds(app)).toHaveLength(2);
  });

  test('a full disk is named, and the pages so far are kept', async () => {
    const app = await openBatch(1);
    app.services.camera.takePhoto.mockRejectedValueOnce(new Error('ENOSPC'));

    await tap('Take photo');

    expect(await screen.findByText(/out of space/)).toBeOnTheScreen();
    expect(draftPageIds(app)).toHaveLength(1);
  });

  test('the shutter works when the detector does not', async () => {
    const app = await openCamera();
    app.services.edgeDetector.findInFrame = () => Promise.reject(new Error('No model'));

    await pointAt(app, firstPage);
    await tap('Take photo');

    expect(await findReview()).toBeOnTheScreen();
  });
});
