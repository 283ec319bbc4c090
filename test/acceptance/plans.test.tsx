import { screen } from '@testing-library/react-native';

import { DAY } from '../fakes/clock';
import { addDocument } from '../support/addDocument';
import { renderApp, tap } from '../support/screens/renderApp';
import { openTestApp } from '../support/testApp';

async function scanOnePage(): Promise<void> {
  await tap('Scan');
  await tap('Take photo');
  await tap('Save');
  await tap('Back');
}

test('check 1: after five scans today, Scan opens the Paywall and the counter reads 0 left', async () => {
  await renderApp(await openTestApp());
  for (let scan = 0; scan < 5; scan++) await scanOnePage();

  await tap('Scan');

  expect(await screen.findByRole('heading', { name: 'Flatleaf Pro' })).toBeOnTheScreen();
  await tap('Close');
  expect(await screen.findByText('0 of 5 scans left today')).toBeOnTheScreen();
});

test('check 8: a document made 8 days ago is hidden from a free user, and shows after upgrading', async () => {
  const app = await openTestApp();
  await addDocument(app, { title: 'Old letter' });
  app.services.clock.advance(8 * DAY);
  await addDocument(app, { title: 'New letter' });

  await renderApp(app);
  await screen.findByText('New letter');
  expect(screen.queryByText('Old letter')).toBeNull();

  await tap('Settings', 'tab');
  await tap('Get Flatleaf Pro');
  await tap('Start 7-day free trial');
  await tap('Library', 'tab');
  expect(await screen.findByText('Old letter')).toBeOnTheScreen();
});

test('check 12: after a reinstall, Restore brings Pro back and the Pro badges disappear', async () => {
  const app = await openTestApp();
  app.services.billing.restorable = {
    inTrial: false,
    expiresAt: app.services.clock.now() + 30 * DAY,
  };
  await renderApp(app, '/settings');
  expect(await screen.findByText('PRO')).toBeOnTheScreen();

  await tap('Get Flatleaf Pro');
  await tap('Restore');

  await screen.findByRole('switch', { name: 'Auto-capture' });
  expect(app.planStore.getState().isPro).toBe(true);
  expect(screen.queryByText('PRO')).toBeNull();
});
