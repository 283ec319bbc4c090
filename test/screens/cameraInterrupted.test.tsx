import { screen } from '@testing-library/react-native';

import {
  findReview,
  findShutter,
  firstPage,
  openBatch,
  openCamera,
  openFromReview,
  pointAt,
  untilCameraStops,
} from '../support/screens/cameraScreen';
import { tap } from '../support/screens/renderApp';
import { draftPageIds } from '../support/screens/takePhotos';

jest.mock('expo-haptics');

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
