import { screen, waitFor } from '@testing-library/react-native';

import { addDocument } from '../support/addDocument';
import { afterThisTest } from '../support/cleanUp';
import { touch } from '../support/screens/markScreens';
import { renderApp, tap } from '../support/screens/renderApp';
import { openTestApp } from '../support/testApp';

test('a link that leads nowhere offers the way back to the Library', async () => {
  await renderApp(await openTestApp(), '/no/such/screen');

  await tap('Go to Library');

  expect(await screen.findByRole('tab', { name: 'Library', selected: true })).toBeOnTheScreen();
});

test('a sheet closes when it is pulled down', async () => {
  await renderApp(await openTestApp(), '/settings');
  await tap('Appearance');
  await screen.findByRole('radio', { name: 'Dark' });

  await touch('pull sheet', [100, 0, 100, 120]);

  await waitFor(() => expect(screen.queryAllByRole('radio').length).toBe(0));
});

describe('a screen that throws', () => {
  let address: jest.SpyInstance;

  beforeEach(async () => {
    const reactLog = jest.spyOn(console, 'error').mockImplementation(() => {});
    afterThisTest(() => reactLog.mockRestore());
    const app = await openTestApp();
    app.processingStore.getState().hold();
    const { id } = await addDocument(app);
    address = jest.spyOn(app.services.files, 'uri').mockImplementation(() => {
      throw new Error('Unexpected');
    });
    await renderApp(app, `/document/${id}`);
    await screen.findByText('Something went wrong');
  });

  test('offers a way back', async () => {
    await tap('Go back');

    expect(await screen.findByRole('tab', { name: 'Library', selected: true })).toBeOnTheScreen();
  });

  test('can be tried again', async () => {
    address.mockRestore();

    await tap('Try again');

    expect(await screen.findByText('Page 1 of 1')).toBeOnTheScreen();
  });
});
