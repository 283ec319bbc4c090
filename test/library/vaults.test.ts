import { getDocument } from '@/db/documents';
import { listVaults } from '@/db/vaults';
import { PRESET_VAULT_IDS } from '@/model/vault';

import { addDocument } from '../support/addDocument';
import { setVaultLock } from '../support/library';
import { openTestApp, settle, type TestApp } from '../support/testApp';

const { ids, notes, receipts } = PRESET_VAULT_IDS;

function createVault(app: TestApp, name: string, locked = false) {
  return app.libraryStore.getState().createVault({ name, icon: 'home', locked });
}

async function storedVault(app: TestApp, id: string) {
  return (await listVaults(app.db)).find((vault) => vault.id === id);
}

test('new vaults are listed after the presets', async () => {
  const app = await openTestApp({ pro: true });

  await createVault(app, 'Home');
  await createVault(app, 'Car');

  const names = (await listVaults(app.db)).map((vault) => vault.name);
  expect(names).toEqual(['Invoices', 'Receipts', 'Contracts', 'IDs', 'Notes', 'Home', 'Car']);
});

test('a free user’s second vault needs Pro', async () => {
  const app = await openTestApp();
  await createVault(app, 'Home');

  await expect(createVault(app, 'Car')).rejects.toMatchObject({ allowance: 'ownVaults' });
});

test('a preset can be renamed', async () => {
  const app = await openTestApp();

  await app.libraryStore.getState().changeVault(notes, { name: 'Letters' });

  expect(await storedVault(app, notes)).toMatchObject({ name: 'Letters', preset: true });
});

test('a preset cannot be deleted', async () => {
  const { removeVault } = (await openTestApp({ pro: true })).libraryStore.getState();

  await expect(removeVault(ids, notes)).rejects.toThrow('can be renamed, but not deleted');
});

test('a deleted vault hands on all its documents, even those in the trash', async () => {
  const app = await openTestApp();
  const vault = await createVault(app, 'Home');
  const { id } = await addDocument(app, { vaultId: vault.id, deletedAt: app.services.clock.now() });

  await app.libraryStore.getState().removeVault(vault.id, receipts);

  expect(await getDocument(app.db, id)).toMatchObject({ vaultId: receipts });
  expect(await storedVault(app, vault.id)).toBeUndefined();
});

test('the Library goes back to All when the vault it shows is deleted', async () => {
  const app = await openTestApp();
  const vault = await createVault(app, 'Home');
  await settle(app);
  await app.libraryStore.getState().openVault(vault.id);

  await app.libraryStore.getState().removeVault(vault.id, notes);
  await settle(app);

  expect(app.libraryStore.getState().openVaultId).toBeNull();
});

test('a new vault with a lock needs Pro', async () => {
  const app = await openTestApp();

  await expect(createVault(app, 'Home', true)).rejects.toMatchObject({ allowance: 'vaultLock' });
});

test('putting a lock on a vault needs Pro', async () => {
  const app = await openTestApp();

  const locking = app.libraryStore.getState().changeVault(ids, { locked: true });

  await expect(locking).rejects.toMatchObject({ allowance: 'vaultLock' });
});

test('a lock needs an enrolled face or finger', async () => {
  const app = await openTestApp({ pro: true });
  app.services.biometrics.availability.mockResolvedValue('notEnrolled');

  await expect(createVault(app, 'Home', true)).rejects.toThrow('Set up face or fingerprint');
});

test('a lock stays on unless the owner answers the prompt', async () => {
  const app = await openTestApp({ pro: true });
  await setVaultLock(app, ids);
  app.services.biometrics.authenticate.mockResolvedValue(false);

  const removing = app.libraryStore.getState().changeVault(ids, { locked: false });

  await expect(removing).rejects.toThrow('Nothing was changed');
  expect(await storedVault(app, ids)).toMatchObject({ locked: true });
});

test('the owner can remove a lock without Pro', async () => {
  const app = await openTestApp();
  await setVaultLock(app, ids);

  await app.libraryStore.getState().changeVault(ids, { locked: false });

  expect(await storedVault(app, ids)).toMatchObject({ locked: false });
});

test('a locked vault is not deleted unless the owner answers the prompt', async () => {
  const app = await openTestApp({ pro: true });
  const vault = await createVault(app, 'Home', true);
  app.services.biometrics.authenticate.mockResolvedValue(false);

  const deleting = app.libraryStore.getState().removeVault(vault.id, notes);

  await expect(deleting).rejects.toThrow('Nothing was changed');
  expect(await storedVault(app, vault.id)).toEqual(vault);
});
