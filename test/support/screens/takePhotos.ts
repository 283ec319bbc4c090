import { screen } from '@testing-library/react-native';

import { draftPages, idsOf } from '../drafts';
import type { TestApp } from '../testApp';
import { tap } from './renderApp';

export function draftPageIds(app: TestApp): string[] {
  return idsOf(draftPages(app));
}

function nextPageAdded(app: TestApp): Promise<void> {
  const before = draftPageIds(app).length;
  return new Promise((resolve) => {
    const stop = app.scanStore.subscribe(() => {
      if (draftPageIds(app).length === before) return;
      stop();
      resolve();
    });
  });
}

/** With batch on, taps the shutter once a second, so that no two taps count as a double tap. */
export async function takePhotos(app: TestApp, count: number): Promise<void> {
  for (let taken = 0; taken < count; taken++) {
    await Promise.all([nextPageAdded(app), tap('Take photo')]);
    await screen.findByText(`${draftPageIds(app).length} of 50 pages`);
    await screen.findByRole('button', { name: 'Take photo', busy: false });
    app.services.clock.advance(1000);
  }
}
