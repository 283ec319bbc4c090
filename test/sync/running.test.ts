import { getDocument } from '@/db/documents';
import { ProRequiredError } from '@/rules/plans';
import { deleteAllData } from '@/store/deleteAllData';

import { addDocument } from '../support/addDocument';
import { scanOf } from '../support/drafts';
import { edit, openSyncedPair, sync, titlesOn } from '../support/sync/devices';
import { openTestApp, restart, settle, type TestApp } from '../support/testApp';

async function wait(app: TestApp, seconds: number): Promise<void> {
  for (let second = 0; second < seconds; second++) {
    app.services.clock.advance(1000);
    await settle(app);
  }
}

async function openAfterRefusal() {
  const pair = await openSyncedPair();
  await edit(pair.phone, pair.id, { title: 'Lease' });
  pair.phone.services.syncStore.behaviour.callsUntilOutage = 3;
  await sync(pair.phone);
  return pair;
}

test('nothing is uploaded until the user turns sync on', async () => {
  const app = await openTestApp({ pro: true });
  await addDocument(app);

  await sync(app);

  expect(app.services.syncStore.transfers).toEqual([]);
});

test('a free user cannot turn sync on', async () => {
  const app = await openTestApp();

  await expect(app.syncStatusStore.getState().setEnabled(true)).rejects.toThrow(ProRequiredError);
});

test('a lapse pauses sync', async () => {
  const { phone, tablet, id } = await openSyncedPair();
  phone.services.billing.endPro();

  await edit(phone, id, { title: 'Lease' });
  await sync(phone, tablet);

  expect(await titlesOn(tablet)).toEqual(['Letter']);
});

test('a change is sent a moment later', async () => {
  const { phone, tablet, id } = await openSyncedPair();
  await edit(phone, id, { title: 'Lease' });

  await wait(phone, 2);

  await sync(tablet);
  expect(await titlesOn(tablet)).toEqual(['Lease']);
});

test('returning to the app fetches what is new', async () => {
  const { phone, tablet, id } = await openSyncedPair();
  await edit(phone, id, { title: 'Lease' });
  await sync(phone);

  tablet.services.lifecycle.enter('active');
  await settle(tablet);

  expect(await titlesOn(tablet)).toEqual(['Lease']);
});

test('nothing changes under an editor that holds the page queue', async () => {
  const { phone, tablet, id } = await openSyncedPair();
  tablet.processingStore.getState().hold();

  await edit(phone, id, { title: 'Lease' });
  await sync(phone, tablet);

  expect(await titlesOn(tablet)).toEqual(['Letter']);
});

test('a download that ends after an editor has opened changes nothing under it', async () => {
  const { phone, tablet, id } = await openSyncedPair();
  await edit(phone, id, { title: 'Lease' });
  jest.spyOn(tablet.services.syncStore, 'fetchImages').mockImplementationOnce(async () => {
    tablet.processingStore.getState().hold();
    return null;
  });

  await sync(phone, tablet);

  expect(await titlesOn(tablet)).toEqual(['Letter']);
});

test('a change that waited for Edit pages comes in once the draft is discarded', async () => {
  const { phone, tablet, id } = await openSyncedPair();
  await scanOf(tablet).beginEdit(id);
  await edit(phone, id, { title: 'Lease' });
  await sync(phone, tablet);

  await scanOf(tablet).discard();
  await wait(tablet, 2);

  expect(await titlesOn(tablet)).toEqual(['Lease']);
});

test('turning sync off stops an upload in the middle of a document', async () => {
  const { remote, phone } = await openSyncedPair();
  await addDocument(phone);
  const { write } = remote;
  remote.write = jest.fn(async (path, bytes) => {
    await phone.syncStatusStore.getState().setEnabled(false);
    await write(path, bytes);
  });

  await sync(phone);

  expect(remote.write).toHaveBeenCalledTimes(1);
});

test('an uploaded document is marked as synced', async () => {
  const { phone, id } = await openSyncedPair();

  expect(await getDocument(phone.db, id)).toMatchObject({ syncState: 'synced' });
});

test('a refused document is marked as local', async () => {
  const { phone, id } = await openAfterRefusal();

  expect(await getDocument(phone.db, id)).toMatchObject({ syncState: 'local' });
});

test('retries come after 5, 10 and 20 seconds', async () => {
  const { phone } = await openAfterRefusal();
  const { clock, syncStore } = phone.services;
  const start = clock.now();
  const seconds: number[] = [];
  syncStore.status = async () => {
    seconds.push((clock.now() - start) / 1000);
    return 'unavailable';
  };

  await wait(phone, 40);

  expect(seconds).toEqual([5, 15, 35]);
});

test('a refused change is sent after a restart', async () => {
  const { phone, tablet } = await openAfterRefusal();
  phone.services.syncStore.behaviour.callsUntilOutage = Infinity;

  await settle(await restart(phone));

  await sync(tablet);
  expect(await titlesOn(tablet)).toEqual(['Lease']);
});

describe('Delete all data', () => {
  test('deletes nothing on the user’s other devices', async () => {
    const { phone, tablet } = await openSyncedPair();

    await deleteAllData(phone, { cloudToo: false });
    await phone.syncStatusStore.getState().setEnabled(true);
    await sync(phone, tablet);

    expect(await titlesOn(tablet)).toEqual(['Letter']);
  });

  test('empties the cloud if asked to', async () => {
    const { remote, phone } = await openSyncedPair();

    await deleteAllData(phone, { cloudToo: true });

    expect(await remote.list('')).toEqual([]);
  });

  test('empties the cloud of the twins that iCloud has numbered too', async () => {
    const { remote, phone } = await openSyncedPair();
    const bundle = (await remote.list('hidden')).find((path) => path.endsWith('.json'))!;
    await remote.copy(bundle, bundle.replace('.json', ' 2.json'));

    await deleteAllData(phone, { cloudToo: true });

    expect(await remote.list('')).toEqual([]);
  });

  test('that fails costs the visible folder no PDF once sync is on again', async () => {
    const { remote, phone } = await openSyncedPair();
    jest.spyOn(phone.services.syncStore, 'eraseBundles').mockRejectedValue(new Error('Offline'));
    await deleteAllData(phone, { cloudToo: true }).catch(() => {});

    await phone.syncStatusStore.getState().setEnabled(true);
    await settle(phone);

    expect(await remote.list('Flatleaf')).toHaveLength(1);
  });

  test('keeps the phone’s copy if the cloud’s could not be deleted', async () => {
    const { phone } = await openSyncedPair();
    phone.services.syncStore.behaviour.signedIn = false;

    await expect(deleteAllData(phone, { cloudToo: true })).rejects.toThrow('cannot be reached');

    expect(await titlesOn(phone)).toEqual(['Letter']);
  });
});
