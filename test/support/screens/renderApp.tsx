import { fireEvent, renderAsync, screen, waitFor } from '@testing-library/react-native';
import { ExpoRoot } from 'expo-router';
import { getMockContext } from 'expo-router/testing-library';

import { AppProviders } from '@/components/app/AppProviders';

import { afterThisTest } from '../cleanUp';
import type { TestApp } from '../testApp';

/** Shows the app's real screens, starting at `location` as a link would. */
export async function renderApp(app: TestApp, location = '/'): Promise<void> {
  const { unmountAsync } = await renderAsync(
    <AppProviders app={app}>
      <ExpoRoot context={getMockContext('app')} location={location} />
    </AppProviders>,
  );
  afterThisTest(unmountAsync);
}

/** Waits for an enabled control with this label, and presses it. */
export async function tap(name: string | RegExp, role = 'button'): Promise<void> {
  fireEvent.press(await screen.findByRole(role, { name, disabled: false }));
}

export async function typeInto(label: string | RegExp, text: string): Promise<void> {
  const field = await waitFor(() => {
    const input = screen.getAllByLabelText(label).find(({ type }) => type === 'TextInput');
    if (!input) throw new Error(`No text field is labelled ${label}.`);
    return input;
  });
  fireEvent.changeText(field, text);
}
