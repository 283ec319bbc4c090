import { listVaults } from '@/db/vaults';
import { PRESET_VAULT_IDS } from '@/model/vault';

import { DAY, MINUTE } from '../fakes/clock';
import { addDocument } from '../support/addDocument';
import { libraryOf } from '../support/libraryOf';
import {
  createRemote,
  edit,
  openDevice,
  openSyncedPair,
  saveVault,
  sync,
  titlesOn,
} from '../support/sync/devices';

/** The documents' bundles are older than the lock, so only the library's bundle tells of it. */
async function openBeforeLockArrives() {
  const remote = createRemote();
  const phone = await openDevice(remote);
  const tablet = await openDevice(remote);
  await addDocument(phone, { vaultId: PRESET_VAULT_IDS.ids });
  await addDocument(phone, { vaultId: PRESET_VAULT_IDS.ids });
  await sync(phone);
  const locked = await saveVault(phone, { id: PRESET_VAULT_IDS.ids, locked: true });
  await sync(phone);

  function holdLibraryBack(): void {
    const { size } = remote;
    remote.size = async (path) => (path.includes('library') ? null : size(path));
  }
  return { remote, tablet, locked, holdLibraryBack };
}

test('a download that is cut short has brought the lock already', async () => {
  const { tablet, locked } = await openBeforeLockArrives();
  const { syncStore } = tablet.services;
  const { fetchImages } = syncStore;
  syncStore.fetchImages = jest
    .fn()
    .mockImplementationOnce(fetchImages)
    .mockRejectedValue(new Error('Offline'));

  await sync(tablet);

  expect(await listVaults(tablet.db)).toContainEqual(locked);
});

test('no document is taken in while the locks are still on their way', async () => {
  const { tablet, holdLibraryBack } = await openBeforeLockArrives();
  holdLibraryBack();

  await sync(tablet);

  expect(await titlesOn(tablet)).toEqual([]);
});

test('no PDF is put on show while the locks are still on their way', async () => {
  const { remote, tablet, locked, holdLibraryBack } = await openBeforeLockArrives();
  await addDocument(tablet, { vaultId: locked.id });
  holdLibraryBack();

  await sync(tablet);

  expect(await remote.list('Flatleaf')).toEqual([]);
});

test.each([
  ['newer', -MINUTE],
  ['older', MINUTE],
])(
  'a move into a locked vault that is the %s side of a conflict locks both away',
  async (_side, tabletsLead) => {
    const { phone, tablet, id } = await openSyncedPair();
    const locked = await saveVault(phone, { locked: true });
    phone.services.clock.set(phone.services.clock.now() + 2 * MINUTE);
    tablet.services.clock.set(phone.services.clock.now() + tabletsLead);
    await edit(phone, id, { vaultId: locked.id });
    await edit(tablet, id, { title: 'Passport' });

    await sync(phone, tablet, phone);

    const { documents } = await libraryOf(phone);
    expect(documents.map(({ vaultId }) => vaultId)).toEqual([locked.id, locked.id]);
  },
);

test('a new lock is not removed by another device’s earlier lock and its removal', async () => {
  const { phone, tablet } = await openSyncedPair();
  for (const locked of [true, false]) {
    await saveVault(phone, { id: PRESET_VAULT_IDS.ids, locked });
    await sync(phone);
  }
  tablet.services.clock.set(tablet.services.clock.now() + MINUTE);
  const locked = await saveVault(tablet, { id: PRESET_VAULT_IDS.ids, locked: true });

  await sync(tablet);

  expect(await listVaults(tablet.db)).toContainEqual(locked);
});

test('a lock can be removed on a device whose clock is behind', async () => {
  const { phone, tablet } = await openSyncedPair();
  await saveVault(phone, { id: PRESET_VAULT_IDS.ids, locked: true });
  await sync(phone, tablet);
  tablet.services.clock.set(tablet.services.clock.now() - DAY);

  const open = await saveVault(tablet, { id: PRESET_VAULT_IDS.ids, locked: false });
  await sync(tablet, phone);

  expect(await listVaults(phone.db)).toContainEqual(open);
});
