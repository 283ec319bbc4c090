import { screen } from '@testing-library/react-native';

import { renderApp, tap } from '../support/renderApp';
import { openTestApp } from '../support/testApp';

test('a link that leads nowhere offers the way back to the Library', async () => {
  await renderApp(await openTestApp(), '/no/such/screen');

  await tap('Go to Library');

  expect(await screen.findByRole('tab', { name: 'Library', selected: true })).toBeOnTheScreen();
});
