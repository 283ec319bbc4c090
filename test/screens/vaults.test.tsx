import { screen } from '@testing-library/react-native';
import { AccessibilityInfo, Keyboard } from 'react-native';

import { PRESET_VAULT_IDS } from '@/model/vault';

import { addDocument } from '../support/addDocument';
import { renderApp, tap, typeInto } from '../support/screens/renderApp';
import { openTestApp } from '../support/testApp';

const HOME = { name: 'Home', icon: 'home', locked: false };

const findButton = (name: string | RegExp) => screen.findByRole('button', { name });

test('a new vault joins the list, and a free user’s next one needs Pro', async () => {
  await renderApp(await openTestApp(), '/vaults');

  await tap('New vault');
  await typeInto('Name', 'Home');
  await tap('Save');

  expect(await findButton('Home vault, 0 documents')).toBeOnTheScreen();
  expect(await findButton('New vault, needs Pro')).toBeOnTheScreen();
});

test('a name that is taken is explained under the field', async () => {
  await renderApp(await openTestApp(), '/vault/new');

  await typeInto('Name', 'notes');
  await tap('Save');

  expect(await screen.findByRole('alert')).toHaveTextContent(/already a vault called “Notes”/);
});

test('closing the editor with changes asks first', async () => {
  await renderApp(await openTestApp(), '/vault/new');
  await typeInto('Name', 'Home');

  await tap('Close');
  await tap('Keep editing');

  expect(await screen.findByDisplayValue('Home')).toBeOnTheScreen();
});

test('a question puts away the keyboard that would cover it', async () => {
  await renderApp(await openTestApp(), '/vault/new');
  await typeInto('Name', 'Home');
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');

  await tap('Close');
  await findButton('Keep editing');

  expect(dismissKeyboard).toHaveBeenCalled();
});

test('a screen reader is told of a question as it appears', async () => {
  await renderApp(await openTestApp(), '/vault/new');
  await typeInto('Name', 'Home');
  const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibility').mockClear();

  await tap('Close');
  await findButton('Keep editing');

  expect(announce).toHaveBeenCalledWith('Discard your changes?');
});

test('a vault is locked as soon as its lock is saved', async () => {
  await renderApp(await openTestApp({ pro: true }), '/vaults');

  await tap('Edit IDs');
  await tap('Lock this vault', 'switch');
  await tap('Save');

  expect(await findButton('IDs vault, Locked')).toBeOnTheScreen();
});

test('the lock shows the Pro badge to a free user', async () => {
  await renderApp(await openTestApp(), `/vault/${PRESET_VAULT_IDS.ids}`);

  expect(await screen.findByLabelText('Lock this vault, needs Pro')).toHaveTextContent(/PRO/);
});

test('with nothing enrolled, the lock is disabled and says why', async () => {
  const app = await openTestApp({ pro: true });
  app.services.biometrics.availability.mockResolvedValue('notEnrolled');

  await renderApp(app, `/vault/${PRESET_VAULT_IDS.ids}`);

  expect(await screen.findByText(/Set up face or fingerprint unlock/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Lock this vault')).toBeDisabled();
});

test('deleting a vault asks where its documents go', async () => {
  const app = await openTestApp();
  const vault = await app.libraryStore.getState().createVault(HOME);
  await addDocument(app, { vaultId: vault.id });
  await renderApp(app, '/vaults');

  await tap('Edit Home');
  await tap('Delete vault');
  await tap('Receipts');
  await tap('Delete');

  expect(await findButton('Receipts vault, 1 document')).toBeOnTheScreen();
});

test('a tag can be renamed', async () => {
  const app = await openTestApp();
  await app.libraryStore.getState().createTag('Tax');
  await renderApp(app, '/tags');

  await tap(/^Rename Tax/);
  await typeInto('Name', 'Taxes');
  await tap('Save');

  expect(await screen.findByText('Taxes')).toBeOnTheScreen();
});

test('deleting one of a free user’s three tags makes room for another', async () => {
  const app = await openTestApp();
  for (const name of ['Tax', 'Home', 'Work']) await app.libraryStore.getState().createTag(name);
  await renderApp(app, '/tags');
  await screen.findByLabelText('New tag, needs Pro');

  await tap('Delete Tax');
  await tap('Delete');

  expect(await screen.findByLabelText('New tag')).toBeOnTheScreen();
});
