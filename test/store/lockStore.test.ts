import { PRESET_VAULT_IDS } from '@/model/vault';

import { MINUTE } from '../fakes/clock';
import { leaveAndReturn, setVaultLock } from '../support/library';
import { openTestApp, restart, setPro, type TestApp } from '../support/testApp';

const { contracts, ids, notes } = PRESET_VAULT_IDS;

let app: TestApp;
beforeEach(async () => {
  app = await openTestApp({ pro: true });
  await setVaultLock(app, ids);
  await setVaultLock(app, contracts);
});

const unlock = (vaultId: string) => app.lockStore.getState().unlock(vaultId);
const isReadable = (vaultId: string) => app.lockStore.getState().readableVaultIds.includes(vaultId);

/** As Android's passcode screen does, which reports its result before the app resumes. */
function pauseDuringNextPrompt(passed: boolean): void {
  app.services.biometrics.authenticate.mockImplementationOnce(async () => {
    app.services.lifecycle.enter('background');
    return passed;
  });
}

test('unlocking opens that vault and no other', async () => {
  await unlock(ids);

  expect([isReadable(ids), isReadable(contracts)]).toEqual([true, false]);
});

test('a vault is locked at launch', async () => {
  await unlock(ids);

  app = await restart(app);

  expect(isReadable(ids)).toBe(false);
});

test('a vault locks again when the app goes to the background', async () => {
  await unlock(ids);

  app.services.lifecycle.enter('background');

  expect(isReadable(ids)).toBe(false);
});

test('a vault stays open while iOS only makes the app inactive', async () => {
  await unlock(ids);

  app.services.lifecycle.enter('inactive');

  expect(isReadable(ids)).toBe(true);
});

test('Android’s pause for the prompt neither cancels the unlock nor locks other vaults', async () => {
  await unlock(contracts);
  pauseDuringNextPrompt(true);

  await unlock(ids);
  app.services.lifecycle.enter('active');

  expect([isReadable(ids), isReadable(contracts)]).toEqual([true, true]);
});

test('leaving the app from an unanswered prompt locks the other vaults', async () => {
  await unlock(contracts);
  pauseDuringNextPrompt(false);

  await unlock(ids);

  expect(isReadable(contracts)).toBe(false);
});

test('an unlock does not stand if the user only comes back later', async () => {
  pauseDuringNextPrompt(true);
  await unlock(ids);

  app.services.clock.advance(MINUTE);
  app.services.lifecycle.enter('active');

  expect(isReadable(ids)).toBe(false);
});

test('a double tap shows one prompt', async () => {
  await Promise.all([unlock(ids), unlock(ids)]);

  expect(app.services.biometrics.authenticate).toHaveBeenCalledTimes(1);
});

test('a lock that is removed and put back must be opened again', async () => {
  await unlock(ids);

  await setVaultLock(app, ids, false);
  await setVaultLock(app, ids);

  expect(isReadable(ids)).toBe(false);
});

test('a vault stays locked after Pro lapses', async () => {
  await setPro(app, false);

  expect(isReadable(ids)).toBe(false);
});

test('a vault can still be unlocked after Pro lapses', async () => {
  await setPro(app, false);

  expect(await unlock(ids)).toBe(true);
});

test('locking again takes down a message that may name a document', async () => {
  await unlock(ids);
  app.messageStore.getState().notify('Passport was saved.');

  leaveAndReturn(app);

  expect(app.messageStore.getState().notice).toBeNull();
});

test('a lock that arrives by sync takes down messages too', async () => {
  app.messageStore.getState().notify('Diary was saved.');

  await setVaultLock(app, notes);

  expect(app.messageStore.getState().notice).toBeNull();
});

test('leaving the app with no vault open leaves messages alone', () => {
  app.messageStore.getState().notify('Saved.');

  leaveAndReturn(app);

  expect(app.messageStore.getState().notice).toMatchObject({ text: 'Saved.' });
});

test('a scan whose save finishes in the background is not kept in view', () => {
  app.services.lifecycle.enter('background');

  app.lockStore.getState().keepInView(app.services.newId());

  expect(app.lockStore.getState().keptDocumentId).toBeNull();
});

describe('the app switcher', () => {
  test('is covered from the unlock on, and while the app is in the background', async () => {
    await unlock(ids);

    app.services.lifecycle.enter('background');

    expect(app.services.display.setPrivate.mock.calls).toEqual([[true]]);
  });

  test('is uncovered once the app is back with its vaults locked', async () => {
    await unlock(ids);

    leaveAndReturn(app);

    expect(app.services.display.setPrivate).toHaveBeenLastCalledWith(false);
  });

  test('is covered while a new scan may be showing from a locked vault', () => {
    app.lockStore.getState().keepInView(app.services.newId());

    expect(app.services.display.setPrivate).toHaveBeenLastCalledWith(true);
  });
});
