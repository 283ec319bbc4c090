import { fireEvent, screen } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { Dimensions } from 'react-native';

import { listPages, updatePage } from '@/db/pages';
import type { Page } from '@/model/page';

import { DAY } from '../fakes/clock';
import { addDocument } from '../support/addDocument';
import { renderApp, tap, typeInto } from '../support/screens/renderApp';
import { openTestApp, type TestApp } from '../support/testApp';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));

let app: TestApp;
let releaseQueue: () => void;
beforeEach(async () => {
  app = await openTestApp();
  releaseQueue = app.processingStore.getState().hold();
});

async function openDocument(
  texts: string[],
  firstPageChanges: Partial<Page> = {},
): Promise<string> {
  const { id } = await addDocument(app, { title: 'Lease', texts });
  const [first] = await listPages(app.db, id);
  await app.db.write((transaction) => updatePage(transaction, { ...first, ...firstPageChanges }));
  await renderApp(app, `/document/${id}`);
  return id;
}

test('a swipe turns the page', async () => {
  await openDocument(['One', 'Two', 'Three']);
  const frame = Dimensions.get('window');

  fireEvent.scroll(await screen.findByLabelText('Scan of page 1'), {
    nativeEvent: {
      contentOffset: { x: frame.width, y: 0 },
      contentSize: { ...frame, width: 3 * frame.width },
      layoutMeasurement: frame,
    },
  });

  expect(await screen.findByText('Page 2 of 3')).toBeOnTheScreen();
});

test('a long document does not load all its images', async () => {
  await openDocument(Array(12).fill('Clause'));

  const images = await screen.findAllByLabelText(/^Scan of page/);

  expect(images.length).toBeLessThanOrEqual(3);
});

test('Copy takes the text of the page that was chosen by its thumbnail', async () => {
  await openDocument(['One', 'Two']);

  await tap('Go to page 2');
  await tap('Text');
  await tap('Copy');

  expect(setStringAsync).toHaveBeenLastCalledWith('Two');
});

test('a page that is not rendered yet shows progress', async () => {
  await openDocument(['', 'Two'], { stage: 'toRender', processedImagePath: null });

  expect(await screen.findByText('Preparing this page…')).toBeOnTheScreen();
  expect(screen.getByText('Reading the text: 1 of 2 pages done')).toBeOnTheScreen();
});

test('a page whose image is gone is queued to be made again', async () => {
  const id = await openDocument(['One'], { processedImagePath: 'documents/gone.jpg' });

  await screen.findByText('Reading the text: 0 of 1 page done');

  expect(await listPages(app.db, id)).toMatchObject([{ stage: 'toRender' }]);
});

test('Retry reads a page that failed', async () => {
  releaseQueue();
  await openDocument([''], { stage: 'readFailed' });
  await tap('Text');

  await tap('Retry');

  expect(await screen.findByDisplayValue(/garden club/)).toBeOnTheScreen();
});

test('Re-run OCR reads a finished page again', async () => {
  releaseQueue();
  await openDocument(['']);
  await tap('Text');

  await tap('More');
  await tap('Re-run OCR');

  expect(await screen.findByDisplayValue(/garden club/)).toBeOnTheScreen();
});

test('tapping the title renames the document', async () => {
  await openDocument(['One']);

  await tap('Lease');
  await typeInto('Name', 'Flat lease');
  await tap('Save');

  expect(await screen.findByRole('heading', { name: 'Flat lease' })).toBeOnTheScreen();
});

test('Delete goes back to a Library without the document', async () => {
  await openDocument(['One']);

  await tap('More');
  await tap('Delete');

  expect(await screen.findByText('No scans yet')).toBeOnTheScreen();
});

test('a link does not get round the free plan’s history', async () => {
  const { id } = await addDocument(app, { createdAt: app.services.clock.now() - 8 * DAY });

  await renderApp(app, `/document/${id}`);

  expect(await screen.findByText('This document is hidden')).toBeOnTheScreen();
});

test('a link to a deleted document points to the Trash', async () => {
  const { id } = await addDocument(app, { deletedAt: app.services.clock.now() });

  await renderApp(app, `/document/${id}`);

  expect(await screen.findByText('This document is in the Trash')).toBeOnTheScreen();
});

test('a link to no document says so', async () => {
  await renderApp(app, '/document/nonsense?page=1');

  expect(await screen.findByText('Document not found')).toBeOnTheScreen();
});
