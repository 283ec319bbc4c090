import { getDocument } from '@/db/documents';
import { PRESET_VAULT_IDS } from '@/model/vault';

import { addDocument } from '../support/addDocument';
import {
  addNote,
  edit,
  openDevice,
  openSyncedPair,
  purge,
  saveVault,
  sync,
} from '../support/sync/devices';
import { settle } from '../support/testApp';

const pdfOf = (title: string, id: string) => `Flatleaf/${title} [${id.slice(0, 8)}].pdf`;
const isPdf = (path: string) => path.endsWith('.pdf');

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

test('an annotation whose first upload was refused still replaces the PDF', async () => {
  const { remote, phone, id } = await openSyncedPair();
  const before = await remote.checksum(pdfOf('Letter', id));
  await addNote(phone, id, 'Approved');
  jest.spyOn(phone.services.syncStore, 'push').mockRejectedValueOnce(new Error('Refused'));

  await sync(phone, phone);

  expect(await remote.checksum(pdfOf('Letter', id))).not.toBe(before);
});

test('the empty file that a failed upload leaves is replaced', async () => {
  const { remote, phone } = await openSyncedPair();
  const { id } = await addDocument(phone, { title: 'Receipt' });
  jest.spyOn(phone.services.syncStore, 'putPdf').mockImplementationOnce(async () => {
    await remote.write(pdfOf('Receipt', id), new Uint8Array());
    throw new Error('The connection was lost.');
  });

  await sync(phone, phone);

  expect(await remote.size(pdfOf('Receipt', id))).toBeGreaterThan(0);
});

test('a new device uploads no PDF that is there already', async () => {
  const { remote } = await openSyncedPair();
  const newPhone = await openDevice(remote);

  await sync(newPhone);

  expect(newPhone.services.syncStore.transfers.filter(isPdf)).toEqual([]);
});

test('only the device that renamed a document uploads its PDF again', async () => {
  const { phone, tablet, id } = await openSyncedPair();
  await edit(phone, id, { title: 'Lease' });

  await sync(tablet, phone, tablet);

  expect(tablet.services.syncStore.transfers.filter(isPdf)).toEqual([]);
});

test('a phone too full to download still takes a locked vault’s PDFs out', async () => {
  const { remote, phone, tablet, id } = await openSyncedPair();
  await addNote(tablet, id, 'Approved');
  await sync(tablet);
  jest.spyOn(phone.services.syncStore, 'fetchImages').mockRejectedValue(new Error('ENOSPC'));

  await saveVault(phone, { id: PRESET_VAULT_IDS.notes, locked: true });
  await sync(phone);

  expect(await remote.list('Flatleaf')).toEqual([]);
});

test('a twin that iCloud has numbered is taken out too', async () => {
  const { remote, phone, id } = await openSyncedPair();
  await remote.copy(pdfOf('Letter', id), pdfOf('Letter', id).replace('.pdf', ' 2.pdf'));

  await edit(phone, id, { deletedAt: 5 });
  await sync(phone);

  expect(await remote.list('Flatleaf')).toEqual([]);
});

test('of two annotations made in the same instant, the winner’s is in the PDF', async () => {
  const { remote, phone, tablet, id } = await openSyncedPair();
  await addNote(phone, id, 'Approved');
  await addNote(tablet, id, 'Declined');
  await settle(phone);
  await settle(tablet);
  // The tie goes to the higher version id. The tablet uploads its PDF before it has seen the rival.
  jest.spyOn(phone.services, 'newId').mockReturnValueOnce('ffffffff-ffff-4fff-8fff-ffffffffffff');
  jest.spyOn(tablet.services.syncStore, 'fetchImages').mockResolvedValueOnce('waiting');

  await sync(phone, tablet, tablet, tablet);

  const { pdfPath } = await getDocument(tablet.db, id);
  expect(await remote.checksum(pdfOf('Letter', id))).toBe(
    await tablet.services.files.checksum(pdfPath),
  );
});
