import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { listPages } from '@/db/pages';
import { PRESET_VAULT_IDS } from '@/model/vault';

import { addDocument } from '../support/addDocument';
import { capture, draftPages, idsOf, scanOf } from '../support/drafts';
import { setVaultLock } from '../support/library';
import { markPage } from '../support/marks';
import { renderApp, tap } from '../support/screens/renderApp';
import { openTestApp, restart, settle } from '../support/testApp';

async function appWithDocument() {
  const app = await openTestApp({ pro: true });
  const { id, pageIds } = await addDocument(app, { vaultId: PRESET_VAULT_IDS.ids });
  await settle(app);
  return { app, id, pageId: pageIds[0] };
}

test('Edit pages saves its changes and returns to the document', async () => {
  const { app, id } = await appWithDocument();
  await renderApp(app, `/document/${id}`);

  await tap('Edit pages');
  await tap('B&W', 'radio');
  await tap('Save');

  await screen.findByRole('button', { name: 'Share' });
  expect(await listPages(app.db, id)).toMatchObject([{ filter: 'bw' }]);
});

test('closing without a change asks nothing, and leaves no draft', async () => {
  const { app, id } = await appWithDocument();
  await renderApp(app, `/document/${id}`);
  await tap('Edit pages');
  await screen.findByRole('button', { name: 'Save' });

  await tap('Close');

  await screen.findByRole('button', { name: 'Share' });
  expect(scanOf(app).draft).toBeNull();
});

test('a double tap on Close leaves the document open', async () => {
  const { app, id } = await appWithDocument();
  await renderApp(app, `/document/${id}`);
  await tap('Edit pages');
  await screen.findByRole('button', { name: 'Save' });
  const close = screen.getByRole('button', { name: 'Close' });

  fireEvent.press(close);
  fireEvent.press(close);
  await waitFor(() => expect(scanOf(app).draft).toBeNull());
  await settle(app);

  expect(await screen.findByRole('button', { name: 'Annotate' })).toBeOnTheScreen();
});

test.each([
  ['Cancel', 0],
  ['Remove marks', 90],
])('turning a marked page asks first, and %s leaves it at %i degrees', async (answer, rotation) => {
  const { app, id, pageId } = await appWithDocument();
  await markPage(app, pageId);
  await renderApp(app, `/review?edit=${id}`);

  await tap('Rotate');
  await tap(answer);
  await settle(app);

  expect(draftPages(app)).toMatchObject([{ rotation }]);
});

test('an unsaved scan stands in the way, and can be gone back to', async () => {
  const { app, id } = await appWithDocument();
  const pageId = await capture(app);
  await renderApp(app, `/review?edit=${id}`);

  await tap('Go to that scan');

  await screen.findByText('Review');
  expect(idsOf(draftPages(app))).toEqual([pageId]);
});

test('a link cannot open a locked vault’s document for editing', async () => {
  const { app, id } = await appWithDocument();
  await setVaultLock(app, PRESET_VAULT_IDS.ids);
  app.services.biometrics.authenticate.mockResolvedValue(false);

  await renderApp(app, `/review?edit=${id}`);

  await screen.findByRole('button', { name: 'Unlock' });
  expect(scanOf(app).draft).toBeNull();
});

test.each([
  ['/review', 'Save'],
  ['/camera', 'Take photo'],
])('unsaved changes to a locked document keep %s behind the lock', async (location, control) => {
  const { app, id, pageId } = await appWithDocument();
  await scanOf(app).beginEdit(id);
  await scanOf(app).rotate(pageId);
  await setVaultLock(app, PRESET_VAULT_IDS.ids);
  app.services.biometrics.authenticate.mockResolvedValue(false);

  await renderApp(await restart(app), location);

  await screen.findByRole('button', { name: 'Unlock' });
  expect(screen.queryByLabelText(control, { includeHiddenElements: true })).toBeNull();
});
