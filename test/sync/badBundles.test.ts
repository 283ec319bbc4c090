import { listPages } from '@/db/pages';
import type { Files } from '@/services/Files';

import { addDocument } from '../support/addDocument';
import { libraryOf } from '../support/libraryOf';
import {
  edit,
  openDevice,
  openSyncedPair,
  replacePhoto,
  sync,
  titlesOn,
} from '../support/sync/devices';

type Spoil = (remote: Files, documentId: string) => Promise<void>;

function rewriteBundle(change: (json: string) => string): Spoil {
  return async (remote, documentId) => {
    const path = (await remote.list('hidden')).find((file) =>
      file.startsWith(`hidden/${documentId}`),
    )!;
    const json = Buffer.from(await remote.read(path)).toString();
    await remote.write(path, Buffer.from(change(json)));
  };
}

const emptyImages: Spoil = async (remote) => {
  for (const path of await remote.list('hidden/images')) await remote.write(path, new Uint8Array());
};

test.each<[string, Spoil, string]>([
  ['is cut off', rewriteBundle((json) => json.slice(0, 200)), 'damaged'],
  ['is empty', rewriteBundle(() => ''), 'damaged'],
  [
    'has a newer format',
    rewriteBundle((json) => json.replace('"format":1', '"format":2')),
    'tooNew',
  ],
  [
    'names a path outside its folder',
    rewriteBundle((json) => json.replace(/[\w-]+\.jpg/g, '../$&')),
    'damaged',
  ],
  ['has an emptied image', emptyImages, 'damaged'],
  ['lacks an image', (remote) => remote.remove('hidden/images'), 'waiting'],
])('a bundle that %s is reported and replaces nothing', async (_name, spoil, problem) => {
  const { remote, phone, tablet, id } = await openSyncedPair();
  const before = await libraryOf(tablet);
  await replacePhoto(phone, id);
  await sync(phone);
  await spoil(remote, id);

  await sync(tablet);

  expect(tablet.syncStatusStore.getState().problems).toEqual([problem]);
  expect(await libraryOf(tablet)).toEqual(before);
});

test('a bundle cannot take another document’s page', async () => {
  const { remote, phone, tablet, id } = await openSyncedPair();
  const [victim] = await listPages(tablet.db, id);
  const other = await addDocument(phone);
  await sync(phone);
  await rewriteBundle((json) => json.replace(other.pageIds[0], victim.id))(remote, other.id);

  await sync(tablet);

  expect(await listPages(tablet.db, id)).toEqual([victim]);
});

test('a damaged bundle does not hold up the others', async () => {
  const { remote, phone, tablet, id } = await openSyncedPair();
  await edit(phone, id, { title: 'Lease' });
  await addDocument(phone, { title: 'Receipt' });
  await sync(phone);
  await rewriteBundle(() => '')(remote, id);

  await sync(tablet);

  expect(await titlesOn(tablet)).toEqual(['Letter', 'Receipt']);
});

test('a document with a missing image does not hold up the others', async () => {
  const { phone, tablet } = await openSyncedPair();
  const broken = await addDocument(phone, { title: 'Broken' });
  await addDocument(phone, { title: 'Receipt' });
  const [page] = await listPages(phone.db, broken.id);
  await phone.services.files.remove(page.originalImagePath);

  await sync(phone, tablet);

  expect(await titlesOn(tablet)).toEqual(['Letter', 'Receipt']);
});

test('an empty cloud deletes nothing on the phone', async () => {
  const { remote, phone } = await openSyncedPair();
  await remote.remove('');

  await sync(phone);

  expect(await titlesOn(phone)).toEqual(['Letter']);
});

test('an emptied cloud is filled again', async () => {
  const { remote, tablet } = await openSyncedPair();
  await remote.remove('');

  await sync(tablet);

  expect(await titlesOn(await openDevice(remote))).toEqual(['Letter']);
});
