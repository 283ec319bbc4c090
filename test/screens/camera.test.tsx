import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as Haptics from 'expo-haptics';
import { router } from 'expo-router';
import { AccessibilityInfo } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { getDocument } from '@/db/documents';

import { addDocument } from '../support/addDocument';
import type { Scene } from '../support/live/scenes';
import {
  findReview,
  findShutter,
  firstPage,
  openBatch,
  openCamera,
  openFromReview,
  passingHand,
  pointAt,
  secondPage,
  untilCameraStops,
} from '../support/screens/cameraScreen';
import { renderApp, tap } from '../support/screens/renderApp';
import { draftPageIds } from '../support/screens/takePhotos';
import { openTestApp, settle } from '../support/testApp';

jest.mock('expo-haptics');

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

  test('buying Pro for Batch turns it on', async () => {
    await openCamera();

    await tap('Batch, needs Pro');
    await tap('Start 7-day free trial');

    expect(await screen.findByText('0 of 50 pages')).toBeOnTheScreen();
  });

  test('a link to the camera with no scans left opens the Paywall', async () => {
    const app = await openTestApp();
    for (const scanId of 'abcde') await app.planStore.getState().chargeScan(scanId);

    await renderApp(app, '/camera');

    expect(await screen.findByRole('button', { name: /Restore/ })).toBeOnTheScreen();
    expect(app.services.camera.isRunning()).toBe(false);
  });
});
