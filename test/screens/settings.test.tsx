import { screen, waitFor } from '@testing-library/react-native';

import { addDocument } from '../support/addDocument';
import { renderApp, tap } from '../support/screens/renderApp';
import { openTestApp } from '../support/testApp';

async function openSettings() {
  const app = await openTestApp();
  app.services.ocr.languages.mockResolvedValue(['en', 'de']);
  await renderApp(app, '/settings');
  return app;
}

test('only the languages that the device can read are offered', async () => {
  await openSettings();

  await tap('OCR languages');

  expect(await screen.findAllByRole('checkbox')).toHaveLength(2);
});

test('a language can be added', async () => {
  const app = await openSettings();
  await tap('OCR languages');

  await tap('German', 'checkbox');

  expect(app.settingsStore.getState().ocrLanguages).toEqual(['en', 'de']);
});

test('the default filter can be changed', async () => {
  const app = await openSettings();
  await tap('Default filter');

  await tap('B&W', 'radio');

  expect(app.settingsStore.getState().defaultFilter).toBe('bw');
});

test('a free user who picks Enhanced is shown the Paywall', async () => {
  await openSettings();
  await tap('Default filter');

  await tap('Enhanced, needs Pro', 'radio');

  expect(await screen.findByRole('heading', { name: 'Flatleaf Pro' })).toBeOnTheScreen();
});

test('auto-capture can be switched off', async () => {
  const app = await openSettings();

  await tap('Auto-capture', 'switch');

  expect(app.settingsStore.getState().autoCapture).toBe(false);
});

test('the chosen appearance reaches the system’s own parts too', async () => {
  const app = await openSettings();
  await tap('Appearance');

  await tap('Dark', 'radio');

  expect(app.services.display.setTheme).toHaveBeenLastCalledWith('dark');
});

test('Android’s back button closes a sheet', async () => {
  const app = await openSettings();
  await tap('Appearance');
  await screen.findByText('Dark');

  app.services.lifecycle.pressBackButton();

  await waitFor(() => expect(screen.queryByText('Dark')).toBeNull());
});

test('Manage subscription opens the store’s page', async () => {
  const app = await openSettings();

  await tap('Manage subscription');

  expect(app.services.billing.managementOpened).toBe(true);
});

test('a free user who turns sync on is shown the Paywall', async () => {
  await openSettings();

  await tap('Sync, needs Pro', 'switch');

  expect(await screen.findByRole('heading', { name: 'Flatleaf Pro' })).toBeOnTheScreen();
});

test.each([
  [true, 'Synced'],
  [false, 'Cloud unavailable'],
])('with sync on and a cloud account %s, the status reads "%s"', async (signedIn, status) => {
  const app = await openTestApp({ pro: true });
  app.services.syncStore.behaviour.signedIn = signedIn;
  await renderApp(app, '/settings');

  await tap('Sync', 'switch');

  expect(await screen.findByText(status)).toBeOnTheScreen();
});

test('Delete all data, once confirmed, empties the Library', async () => {
  await addDocument(await openSettings());
  await tap('Delete all data');

  await tap('Delete all');
  await screen.findByText('All data was deleted.');
  await tap('Library', 'tab');

  expect(await screen.findByText('No scans yet')).toBeOnTheScreen();
});

test('About leads to the licence of each library', async () => {
  await openSettings();
  await tap('About');
  await tap('Licences');

  await tap('zustand');

  expect(await screen.findByText(/Permission is hereby granted/)).toBeOnTheScreen();
});
