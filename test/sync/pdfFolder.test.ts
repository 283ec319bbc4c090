import { PRESET_VAULT_IDS } from '@/model/vault';

import { addNote, edit, openSyncedPair, purge, saveVault, sync } from './devices';

const pdfOf = (title: string, id: string) => `Flatleaf/${title} [${id.slice(0, 8)}].pdf`;

test('each document’s PDF lies in the visible folder under its title', async () => {
  const { remote, id } = await openSyncedPair();

  expect(await remote.list('Flatleaf')).toEqual([pdfOf('Letter', id)]);
});

test('a renamed document’s PDF has only its new name, made safe', async () => {
  const { remote, phone, id } = await openSyncedPair();

  await edit(phone, id, { title: '../Rent 1/2' });
  await sync(phone);

  expect(await remote.list('Flatleaf')).toEqual([pdfOf('Rent 1-2', id)]);
});

test('an annotation replaces the PDF', async () => {
  const { remote, phone, id } = await openSyncedPair();
  const before = await remote.checksum(pdfOf('Letter', id));

  await addNote(phone, id, 'Approved');
  await sync(phone);

  expect(await remote.checksum(pdfOf('Letter', id))).not.toBe(before);
});

test('locking a vault takes its PDFs out', async () => {
  const { remote, phone } = await openSyncedPair();

  await saveVault(phone, { id: PRESET_VAULT_IDS.notes, locked: true });
  await sync(phone);

  expect(await remote.list('Flatleaf')).toEqual([]);
});

test('removing the lock puts them back', async () => {
  const { remote, phone, id } = await openSyncedPair();
  await saveVault(phone, { id: PRESET_VAULT_IDS.notes, locked: true });
  await sync(phone);

  await saveVault(phone, { id: PRESET_VAULT_IDS.notes, locked: false });
  await sync(phone);

  expect(await remote.list('Flatleaf')).toEqual([pdfOf('Letter', id)]);
});

test('trashing a document takes its PDF out', async () => {
  const { remote, phone, id } = await openSyncedPair();

  await edit(phone, id, { deletedAt: 5 });
  await sync(phone);

  expect(await remote.list('Flatleaf')).toEqual([]);
});

test('the user’s own files in that folder are left alone', async () => {
  const { remote, phone, id } = await openSyncedPair();
  await remote.write('Flatleaf/Letter.pdf', new Uint8Array(1));

  await purge(phone, id);
  await sync(phone);

  expect(await remote.list('Flatleaf')).toEqual(['Flatleaf/Letter.pdf']);
});
