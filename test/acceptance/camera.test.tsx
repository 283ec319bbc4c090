import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { renderApp, tap } from '../support/screens/renderApp';
import { draftPageIds, takePhotos } from '../support/screens/takePhotos';
import { openTestApp } from '../support/testApp';

test('check 3: at 50 pages the shutter is disabled and "Page limit reached" appears', async () => {
  const app = await openTestApp({ pro: true });
  await renderApp(app);
  await tap('Scan');
  await tap('Batch');

  await takePhotos(app, 50);

  expect(await screen.findByText('Page limit reached')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Take photo' })).toBeDisabled();
  expect(draftPageIds(app)).toHaveLength(50);
});

test('check 10: with the camera denied, Scan explains and offers Settings and Import photo', async () => {
  const app = await openTestApp();
  app.services.camera.permitted = false;
  await renderApp(app);

  await tap('Scan');
  await tap('Open Settings');

  expect(screen.getByText(/Flatleaf needs the camera to scan pages/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Import photo' })).toBeOnTheScreen();
  expect(Linking.openSettings).toHaveBeenCalled();
});
