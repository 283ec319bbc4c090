import { getDocument } from '@/db/documents';
import { putSignature } from '@/db/signatures';
import { deleteTag, listTags, putTag } from '@/db/tags';
import { deleteVault, listVaults } from '@/db/vaults';
import { PRESET_VAULT_IDS } from '@/model/vault';

import { addDocument } from '../support/addDocument';
import { libraryOf } from '../support/libraryOf';
import {
  addNote,
  edit,
  openDevice,
  openSyncedPair,
  purge,
  replacePhoto,
  saveVault,
  sync,
  titlesOn,
} from '../support/sync/devices';

const isImage = (path: string) => path.endsWith('.jpg');

test('a document travels with its images, text, annotations, tag and vault', async () => {
  const { phone, tablet } = await openSyncedPair();
  const vault = await saveVault(phone, { locked: true });
  const tag = { id: phone.services.newId(), name: 'Paid', color: 'green' };
  await phone.db.write((transaction) => putTag(transaction, tag));
  const { id } = await addDocument(phone, {
    vaultId: vault.id,
    tagIds: [tag.id],
    texts: ['One', 'Two'],
  });
  await addNote(phone, id, 'Approved');

  await sync(phone, tablet);

  expect(await libraryOf(tablet)).toEqual(await libraryOf(phone));
});

test('a saved signature travels', async () => {
  const { phone, tablet } = await openSyncedPair();
  const signature = { id: phone.services.newId(), strokes: [[0, 0, 1, 1]], createdAt: 1 };
  await phone.db.write((transaction) => putSignature(transaction, signature));

  await sync(phone, tablet);

  expect((await libraryOf(tablet)).signatures).toEqual([signature]);
});

test('a deleted tag goes from the other device too', async () => {
  const { phone, tablet } = await openSyncedPair();
  const tag = { id: phone.services.newId(), name: 'Paid', color: 'green' };
  await phone.db.write((transaction) => putTag(transaction, tag));
  await sync(phone, tablet);

  await phone.db.write((transaction) => deleteTag(transaction, tag.id));
  await sync(phone, tablet);

  expect(await listTags(tablet.db)).toEqual([]);
});

test('a new device takes on a locked preset instead of unlocking it', async () => {
  const { remote, phone } = await openSyncedPair();
  const locked = await saveVault(phone, { id: PRESET_VAULT_IDS.ids, locked: true });
  await sync(phone);

  const newPhone = await openDevice(remote);

  expect(await listVaults(newPhone.db)).toContainEqual(locked);
});

test('a vault renamed on one device and locked on another ends up as both', async () => {
  const { phone, tablet } = await openSyncedPair();
  const renamed = await saveVault(phone, { id: PRESET_VAULT_IDS.ids, name: 'Passports' });
  await saveVault(tablet, { id: PRESET_VAULT_IDS.ids, locked: true });

  await sync(phone, tablet, phone);

  expect(await listVaults(phone.db)).toContainEqual({ ...renamed, locked: true });
});

test('a document that arrives before the library brings its vault’s lock', async () => {
  const { remote, phone, tablet } = await openSyncedPair();
  const locked = await saveVault(phone, { id: PRESET_VAULT_IDS.ids, locked: true });
  await addDocument(phone, { vaultId: locked.id });
  await sync(phone);
  await remote.remove((await remote.list('hidden')).find((path) => path.includes('library'))!);

  await sync(tablet);

  expect(await listVaults(tablet.db)).toContainEqual(locked);
});

test('a deleted vault comes back, locked, if another device put a document in it', async () => {
  const { phone, tablet, id } = await openSyncedPair();
  const vault = await saveVault(phone, { locked: true });
  await sync(phone, tablet);
  await phone.db.write((transaction) => deleteVault(transaction, vault.id));
  await edit(tablet, id, { vaultId: vault.id });

  await sync(phone, tablet, phone);

  expect(await listVaults(phone.db)).toContainEqual(vault);
});

test('a trashed document is in the other device’s trash', async () => {
  const { phone, tablet, id } = await openSyncedPair();

  await edit(phone, id, { deletedAt: 5 });
  await sync(phone, tablet);

  expect(await getDocument(tablet.db, id)).toMatchObject({ deletedAt: 5 });
});

test('a purge leaves nothing of the document on the other device', async () => {
  const { phone, tablet, id } = await openSyncedPair();

  await purge(phone, id);
  await sync(phone, tablet);

  expect([await getDocument(tablet.db, id), await tablet.services.files.list('')]).toEqual([
    null,
    [],
  ]);
});

test('a purge leaves only an empty bundle in the cloud', async () => {
  const { remote, phone, id } = await openSyncedPair();

  await purge(phone, id);
  await sync(phone);

  const left = (await remote.list('')).filter((path) => path.includes(id.slice(0, 8)));
  const contents = await Promise.all(left.map(remote.read));
  expect(contents.map((bytes) => JSON.parse(Buffer.from(bytes).toString()).content)).toEqual([
    { kind: 'purged' },
  ]);
});

test('a rename transfers no image', async () => {
  const { phone, tablet, id } = await openSyncedPair();
  const transfers = [phone, tablet].map(({ services }) => services.syncStore.transfers);
  transfers.forEach((list) => list.splice(0));

  await edit(phone, id, { title: 'Lease' });
  await sync(phone, tablet);

  expect(await titlesOn(tablet)).toEqual(['Lease']);
  expect(transfers.flat().filter(isImage)).toEqual([]);
});

test('a replaced photo is removed from the cloud', async () => {
  const { remote, phone, id } = await openSyncedPair();

  await replacePhoto(phone, id);
  await sync(phone);

  expect((await remote.list('')).filter(isImage)).toHaveLength(3);
});

test('a sync without changes transfers nothing', async () => {
  const { phone, tablet } = await openSyncedPair();
  const transfers = [phone, tablet].map(({ services }) => services.syncStore.transfers);
  transfers.forEach((list) => list.splice(0));

  await sync(phone, tablet);

  expect(transfers.flat()).toEqual([]);
});
