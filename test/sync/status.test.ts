import { scanOf } from '../support/drafts';
import { edit, openSyncedPair, sync } from '../support/sync/devices';
import type { TestApp } from '../support/testApp';

const stateOf = (app: TestApp) => app.syncStatusStore.getState();

test('signed out of the cloud, the status is unavailable', async () => {
  const { phone } = await openSyncedPair();
  phone.services.syncStore.behaviour.signedIn = false;

  await sync(phone);

  expect(stateOf(phone).status).toBe('unavailable');
});

test('a change that waits to be sent counts as uploading', async () => {
  const { phone, id } = await openSyncedPair();

  await edit(phone, id, { title: 'Lease' });

  expect(stateOf(phone).status).toBe('uploading');
});

test('the status is uploading while the cloud has yet to give its first answer', async () => {
  const { phone } = await openSyncedPair();
  let meanwhile = '';
  phone.services.syncStore.status = async () => {
    meanwhile = stateOf(phone).status;
    return 'available';
  };

  await sync(phone);

  expect(meanwhile).toBe('uploading');
});

test('a change that Edit pages keeps from being sent is reported', async () => {
  const { phone, id } = await openSyncedPair();
  await edit(phone, id, { title: 'Lease' });
  await scanOf(phone).beginEdit(id);

  await sync(phone);

  expect(stateOf(phone).problems).toEqual(['busy']);
});

test('a change that Edit pages keeps from being taken in is reported', async () => {
  const { phone, tablet, id } = await openSyncedPair();
  await edit(phone, id, { title: 'Lease' });
  await scanOf(tablet).beginEdit(id);

  await sync(phone, tablet);

  expect(stateOf(tablet).problems).toEqual(['busy']);
});
