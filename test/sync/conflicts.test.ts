import { getDocument } from '@/db/documents';

import { DAY, MINUTE } from '../fakes/clock';
import { edit, openDevice, openSyncedPair, purge, sync, titlesOn } from '../support/sync/devices';

test('of two edits from the same base the newer wins, and the older is kept as a copy', async () => {
  const { phone, tablet, id } = await openSyncedPair();
  await edit(phone, id, { title: 'Older' });
  tablet.services.clock.set(tablet.services.clock.now() + MINUTE);
  await edit(tablet, id, { title: 'Newer' });

  await sync(tablet, phone);

  expect(await titlesOn(phone)).toEqual(['Newer', 'Older (conflict copy)']);
});

test('a conflict that several devices meet is copied once', async () => {
  const { remote, phone, tablet } = await openSyncedPair();
  phone.services.clock.set(phone.services.clock.now() + MINUTE);
  await phone.services.syncStore.injectConflict();
  const laptop = await openDevice(remote);

  await sync(phone, tablet, laptop, phone);

  expect(await titlesOn(phone)).toEqual(['Letter (conflict copy)', 'Renamed elsewhere']);
});

test('the same edit on two devices makes no copy', async () => {
  const { phone, tablet, id } = await openSyncedPair();
  await edit(phone, id, { title: 'Lease' });
  await edit(tablet, id, { title: 'Lease' });

  await sync(phone, tablet);

  expect(await titlesOn(tablet)).toEqual(['Lease']);
});

test('the copy of a title at the length limit still syncs', async () => {
  const { phone, tablet, id } = await openSyncedPair();
  await edit(phone, id, { title: '📄'.repeat(60) });
  tablet.services.clock.set(tablet.services.clock.now() + MINUTE);
  await edit(tablet, id, { title: 'Newer' });

  await sync(phone, tablet, phone);

  expect(await titlesOn(phone)).toEqual(['Newer', `${'📄'.repeat(52)} (conflict copy)`]);
});

test('an edit made under a clock that is a month behind still replaces its base', async () => {
  const { phone, tablet, id } = await openSyncedPair();
  tablet.services.clock.set(tablet.services.clock.now() - 30 * DAY);

  await edit(tablet, id, { title: 'Lease' });
  await sync(tablet, phone);

  expect(await titlesOn(phone)).toEqual(['Lease']);
});

test('a purged document comes back if another device edited it meanwhile', async () => {
  const { phone, tablet, id } = await openSyncedPair();
  await edit(tablet, id, { title: 'Lease' });
  await purge(phone, id);

  await sync(phone, tablet, phone);

  expect(await titlesOn(phone)).toEqual(['Lease']);
});

test('a trashed document comes back if another device edited it meanwhile', async () => {
  const { phone, tablet, id } = await openSyncedPair();
  await edit(tablet, id, { title: 'Lease' });
  phone.services.clock.set(phone.services.clock.now() + MINUTE);
  await edit(phone, id, { deletedAt: phone.services.clock.now() });

  await sync(phone, tablet, phone);

  expect(await titlesOn(phone)).toEqual(['Lease']);
});

test('a purged document stays away although another device still held it', async () => {
  const { phone, tablet, id } = await openSyncedPair();
  await purge(phone, id);

  await sync(tablet, phone, tablet, phone);

  expect(await getDocument(phone.db, id)).toBeNull();
});

test('an edit made during a download is not overwritten by it', async () => {
  const { phone, tablet, id } = await openSyncedPair();
  await edit(phone, id, { title: 'From the phone' });
  tablet.services.clock.set(tablet.services.clock.now() + MINUTE);
  jest.spyOn(tablet.services.syncStore, 'fetchImages').mockImplementationOnce(async () => {
    await edit(tablet, id, { title: 'Meanwhile' });
    return null;
  });

  await sync(phone, tablet, tablet);

  expect(await titlesOn(tablet)).toEqual(['From the phone (conflict copy)', 'Meanwhile']);
});
