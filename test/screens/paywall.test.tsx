import { screen } from '@testing-library/react-native';

import { renderApp, tap } from '../support/screens/renderApp';
import { openTestApp } from '../support/testApp';

const START_TRIAL = 'Start 7-day free trial';

test('the plans are compared', async () => {
  await renderApp(await openTestApp(), '/paywall');

  expect(await screen.findByLabelText('Scans a day. Free: 5. Pro: No limit.')).toBeOnTheScreen();
});

test('the terms name the chosen product’s price, and say that it renews', async () => {
  await renderApp(await openTestApp(), '/paywall');

  await tap('Monthly, $4.99 a month', 'radio');

  expect(await screen.findByText('Free for 7 days, then $4.99 a month')).toBeOnTheScreen();
  expect(screen.getByText(/Renews automatically/)).toBeOnTheScreen();
});

test('someone who has had the trial is not offered it again', async () => {
  const app = await openTestApp();
  app.services.billing.trialUsed = true;

  await renderApp(app, '/paywall');

  expect(await screen.findByRole('button', { name: 'Subscribe' })).toBeOnTheScreen();
  expect(screen.queryByText(/free trial|Free for/)).toBeNull();
});

test('after a purchase the user is back where they were', async () => {
  await renderApp(await openTestApp(), '/settings');
  await tap('Get Flatleaf Pro');

  await tap(START_TRIAL);

  expect(await screen.findByText(/^Pro trial until/)).toBeOnTheScreen();
});

test.each([
  ['cancelled', /was cancelled/],
  ['refused', /store refused/],
  ['pending', /waiting for approval/],
] as const)('a %s purchase leaves the Paywall open and says so', async (outcome, message) => {
  const app = await openTestApp();
  app.services.billing.nextOutcome = outcome;
  await renderApp(app, '/paywall');

  await tap(START_TRIAL);

  expect(await screen.findByText(message)).toBeOnTheScreen();
});

test('a purchase without a network leaves the Paywall open and says so', async () => {
  const app = await openTestApp();
  await renderApp(app, '/paywall');
  await screen.findByText(START_TRIAL);
  app.services.billing.offline = true;

  await tap(START_TRIAL);

  expect(await screen.findByText(/store cannot be reached/)).toBeOnTheScreen();
});

test('prices that did not load can be asked for again', async () => {
  const app = await openTestApp();
  app.services.billing.offline = true;
  await renderApp(app, '/paywall');
  await screen.findByText(/could not be loaded/);
  app.services.billing.offline = false;

  await tap('Try again');

  expect(await screen.findByText('$29.99 a year')).toBeOnTheScreen();
});

test('Restore says when there is nothing to restore', async () => {
  await renderApp(await openTestApp(), '/paywall');

  await tap('Restore');

  expect(await screen.findByText(/no Flatleaf Pro subscription/)).toBeOnTheScreen();
});
