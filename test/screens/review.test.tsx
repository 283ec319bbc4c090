import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { FULL_FRAME } from '@/model/geometry';

import { INSET_CORNERS } from '../fakes/edgeDetector';
import { capturePages, draftPages, idsOf, scanOf } from '../support/drafts';
import { renderApp, tap } from '../support/screens/renderApp';
import { openTestApp, restart } from '../support/testApp';

async function reviewing(pageCount: number, { findsEdges = true } = {}) {
  const app = await openTestApp({ pro: pageCount > 1 });
  if (!findsEdges) app.services.edgeDetector.corners = null;
  const ids = await capturePages(app, pageCount);
  await renderApp(app, '/review');
  return { app, ids };
}

async function previewIn(filter: string): Promise<unknown> {
  return (await screen.findByLabelText(`Preview in ${filter}`)).props.source;
}

async function askScreenReaderTo(actionName: string, label: string | RegExp): Promise<void> {
  fireEvent(await screen.findByLabelText(label), 'accessibilityAction', {
    nativeEvent: { actionName },
  });
}

describe('a page', () => {
  test('is drawn again when its filter changes', async () => {
    await reviewing(1);
    const original = await previewIn('Original');

    await tap('B&W', 'radio');

    await waitFor(async () => expect(await previewIn('B&W')).not.toEqual(original));
  });

  test('offers its new filter to all pages', async () => {
    const { app } = await reviewing(2);

    await tap('B&W', 'radio');
    await tap('Apply B&W to all');

    await waitFor(() =>
      expect(draftPages(app)).toMatchObject([{ filter: 'bw' }, { filter: 'bw' }]),
    );
  });

  test('offers its new rotation to all pages', async () => {
    const { app } = await reviewing(2);

    await tap('Rotate');
    await tap('Apply rotation to all');

    await waitFor(() =>
      expect(draftPages(app)).toMatchObject([{ rotation: 90 }, { rotation: 90 }]),
    );
  });

  test('without edges asks for its corners, and leads to the next such page', async () => {
    await reviewing(2, { findsEdges: false });
    await screen.findByText('No edges found. Adjust the corners.');

    await tap('Next page to check');

    expect(await screen.findByText('Page 2 of 2')).toBeOnTheScreen();
  });

  test('comes back with Undo after it is deleted', async () => {
    const { app, ids } = await reviewing(2);
    await tap('Delete');

    await tap('Undo');

    await waitFor(() => expect(idsOf(draftPages(app))).toEqual(ids));
  });

  test('opens one camera for a double tap on Retake', async () => {
    await reviewing(1);
    const retake = await screen.findByRole('button', { name: 'Retake' });

    fireEvent.press(retake);
    fireEvent.press(retake);
    await screen.findByRole('button', { name: 'Take photo', disabled: false });

    expect(screen.getAllByText('Retake page', { includeHiddenElements: true }).length).toBe(1);
  });

  test('is retaken in place through the camera', async () => {
    const { app, ids } = await reviewing(2);

    await tap('Retake');
    await tap('Take photo');

    await screen.findByText('Page 1 of 2');
    expect(idsOf(draftPages(app))).toEqual([expect.not.stringMatching(ids[0]), ids[1]]);
  });
});

describe('the strip', () => {
  test('moves a page that is dragged', async () => {
    const { app, ids } = await reviewing(3);
    await screen.findByText('Page 1 of 3');

    fireGestureHandler(getByGestureTestId('reorder pages'), [
      { state: State.BEGAN, x: 40 },
      { state: State.ACTIVE, x: 40 },
      { x: 170 },
      { state: State.END, x: 170 },
    ]);

    await waitFor(() => expect(idsOf(draftPages(app))).toEqual([ids[1], ids[2], ids[0]]));
  });

  test('moves a page for a screen reader', async () => {
    const { app, ids } = await reviewing(2);

    await askScreenReaderTo('Move later', /^Page 1/);

    await waitFor(() => expect(idsOf(draftPages(app))).toEqual([ids[1], ids[0]]));
  });
});

describe('cropping', () => {
  test('Whole photo keeps the full frame', async () => {
    const { app } = await reviewing(1);

    await tap('Crop');
    await tap('Whole photo');
    await tap('Done');

    await waitFor(() => expect(draftPages(app)[0].corners).toEqual(FULL_FRAME));
  });

  test('Detect again puts the corners on the page', async () => {
    const { app } = await reviewing(1, { findsEdges: false });
    await tap('Crop');
    app.services.edgeDetector.corners = INSET_CORNERS;

    await tap('Detect again');
    await tap('Done');

    await waitFor(() => expect(draftPages(app)[0].corners).toEqual(INSET_CORNERS));
  });

  test('a screen reader can move a corner', async () => {
    const { app } = await reviewing(1);
    await tap('Crop');

    await askScreenReaderTo('Move right', 'Top left corner');
    await tap('Done');

    await waitFor(() => expect(draftPages(app)[0].corners?.[0]).toEqual({ x: 0.04, y: 0.02 }));
  });
});

describe('leaving', () => {
  test('Close asks, and Keep stays with the scan', async () => {
    const { app, ids } = await reviewing(1);

    await tap('Close');
    await tap('Keep');

    expect(await screen.findByRole('button', { name: 'Save' })).toBeOnTheScreen();
    expect(idsOf(draftPages(app))).toEqual(ids);
  });

  test('going back asks, and Discard returns to the Library', async () => {
    const { app } = await reviewing(1);
    await screen.findByText('Review');

    router.back();
    await tap('Discard');

    await screen.findByText('No scans yet');
    expect(scanOf(app).draft).toBeNull();
  });

  test('the Library offers to resume a scan after a restart', async () => {
    const app = await openTestApp({ pro: true });
    await capturePages(app, 2);
    await renderApp(await restart(app));

    await tap('Resume: Unsaved scan of 2 pages');

    expect(await screen.findByText('Page 1 of 2')).toBeOnTheScreen();
  });
});

describe('Save', () => {
  test('opens the document, with the Library behind it', async () => {
    await reviewing(1);

    await tap('Save');
    await tap('Back');

    expect(await screen.findByText('4 of 5 scans left today')).toBeOnTheScreen();
  });

  test('shows a bar for each page, and lets the user go on without waiting', async () => {
    const { app } = await reviewing(2);
    app.processingStore.getState().hold();

    await tap('Save');
    await screen.findByRole('progressbar', { name: 'Page 2' });
    await tap('Continue without waiting');

    expect(await screen.findByRole('button', { name: 'Share' })).toBeOnTheScreen();
  });

  test('that fails says why, and returns to the pages', async () => {
    const { app } = await reviewing(1);
    await previewIn('Original');
    jest.spyOn(app.db, 'write').mockRejectedValueOnce(new Error('database or disk is full'));

    await tap('Save');

    await screen.findByText(/out of space/);
    expect(await screen.findByRole('button', { name: 'Save' })).toBeOnTheScreen();
  });
});
