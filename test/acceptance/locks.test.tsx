import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { ScanDocument } from '@/model/document';
import { PRESET_VAULT_IDS } from '@/model/vault';

import { addDocument } from '../support/addDocument';
import { afterThisTest } from '../support/cleanUp';
import { leaveAndReturn, setVaultLock } from '../support/library';
import { renderApp, tap, typeInto } from '../support/screens/renderApp';
import { openTestApp, type TestApp } from '../support/testApp';

const { ids, notes } = PRESET_VAULT_IDS;

let app: TestApp;
let passport: ScanDocument;

beforeEach(async () => {
  app = await openTestApp({ pro: true });
  app.processingStore.getState().hold();
  passport = await addDocument(app, { title: 'Passport', vaultId: ids, texts: ['Number X4471'] });
  await addDocument(app, { title: 'Shopping', texts: ['Number of eggs'] });
  await setVaultLock(app, ids);
});

const unlockIds = () => app.lockStore.getState().unlock(ids);

/** Its title, its words and its images, whose paths hold its id. */
function expectNoTraceOfPassport(): void {
  expect(screen.queryAllByText(/Passport|X4471/)).toHaveLength(0);
  expect(screen.queryAllByLabelText(/Passport|X4471/)).toHaveLength(0);
  const images = screen.UNSAFE_root.findAll(({ props }) => props.path?.includes?.(passport.id));
  expect(images).toHaveLength(0);
}

test('check 9: after a return, IDs prompts, and a failure hides it from search too', async () => {
  await renderApp(app);
  await tap('IDs vault, locked');
  await screen.findByText('Passport');
  await tap('All');
  app.services.biometrics.authenticate.mockClear().mockResolvedValue(false);

  leaveAndReturn(app);
  await tap('IDs vault, locked');

  expect(await screen.findByText('This vault is locked')).toBeOnTheScreen();
  expect(app.services.biometrics.authenticate).toHaveBeenCalledWith('Unlock IDs');
  expectNoTraceOfPassport();

  await tap('Search', 'tab');
  await typeInto('Search', 'X447');

  expect(await screen.findByText('No matches')).toBeOnTheScreen();
  expectNoTraceOfPassport();
});

test('All shows nothing from a locked vault', async () => {
  await renderApp(app);

  await screen.findByText('Shopping');

  expectNoTraceOfPassport();
});

test('search results that were left open lose those from the locked vault', async () => {
  await unlockIds();
  await renderApp(app, '/search');
  await typeInto('Search', 'number');
  await screen.findByText('Passport');

  await act(async () => leaveAndReturn(app));

  await screen.findByText('Shopping');
  expectNoTraceOfPassport();
});

test('the Trash shows nothing from a locked vault', async () => {
  await app.libraryStore.getState().trashDocuments([passport.id]);

  await renderApp(app, '/trash');

  await screen.findByText('Nothing in the Trash');
  expectNoTraceOfPassport();
});

test('the list of vaults gives no count for a locked one', async () => {
  await renderApp(app, '/vaults');

  const row = await screen.findByRole('button', { name: 'IDs vault, Locked' });

  expect(row).not.toHaveTextContent(/\d/);
});

test.each(['/document/', '/annotate/', '/share?ids=', '/review?edit='])(
  'a link to %s shows the lock instead',
  async (route) => {
    await renderApp(app, route + passport.id);

    await screen.findByText('This vault is locked');

    expectNoTraceOfPassport();
  },
);

test('a document that was left open is hidden until it is unlocked again', async () => {
  await unlockIds();
  await renderApp(app, `/document/${passport.id}`);
  await tap('Text');
  await screen.findByDisplayValue('Number X4471');

  await act(async () => leaveAndReturn(app));
  expect(screen.queryByDisplayValue('Number X4471')).toBeNull();
  expect(screen.queryByText('Passport')).toBeNull();

  await tap('Unlock');
  expect(await screen.findByDisplayValue('Number X4471')).toBeOnTheScreen();
});

test('a half-typed name is hidden by the lock, not lost', async () => {
  await unlockIds();
  await renderApp(app);
  fireEvent(await screen.findByRole('button', { name: /^Passport,/ }), 'longPress');
  await tap('Rename');
  await typeInto('Name', 'Passport of Ma');

  await act(async () => leaveAndReturn(app));
  expect(screen.queryByDisplayValue('Passport of Ma')).toBeNull();

  await tap('IDs vault, locked');
  expect(await screen.findByDisplayValue('Passport of Ma')).toBeOnTheScreen();
});

test('rows go the moment their vault locks, even while the database is busy', async () => {
  await unlockIds();
  await renderApp(app);
  await screen.findByText('Passport');
  await new Promise<void>((started) => {
    void app.db.read(() => {
      started();
      return new Promise<void>((finish) => afterThisTest(finish));
    });
  });

  await act(async () => app.services.lifecycle.enter('background'));

  expectNoTraceOfPassport();
});

test('a lock that arrives from another device applies at once', async () => {
  await renderApp(app);
  await screen.findByText('Shopping');

  await act(() => setVaultLock(app, notes));

  expect(screen.queryByText('Shopping')).toBeNull();
});

test('a new scan in a locked vault stays in view only until the user leaves it', async () => {
  app.lockStore.getState().keepInView(passport.id);
  await renderApp(app, `/document/${passport.id}`);
  await screen.findByText('Page 1 of 1');

  await tap('Back');

  await waitFor(() => expect(app.lockStore.getState().keptDocumentId).toBeNull());
  expectNoTraceOfPassport();
});
