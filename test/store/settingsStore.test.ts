import { createFakeKeyValueStore } from '../fakes/keyValueStore';
import { openTestApp, restart } from '../support/testApp';

async function openWithStoredSettings(json: string) {
  const preferences = createFakeKeyValueStore({ settings: json });
  const app = await openTestApp({ preferences });
  return app.settingsStore.getState();
}

test.each([
  ['de-CH', ['de', 'en']],
  ['zh-Hans-CN', ['zh', 'en']],
  ['en-US', ['en']],
  ['fi-FI', ['en']],
])('a phone set to %s reads %j', async (locale, languages) => {
  const app = await openTestApp({ locale });

  expect(app.settingsStore.getState().ocrLanguages).toEqual(languages);
});

test('a changed setting outlives a restart', async () => {
  const app = await openTestApp();
  await app.settingsStore.getState().update({ theme: 'dark' });

  const restarted = await restart(app);

  expect(restarted.settingsStore.getState().theme).toBe('dark');
});

test.each(['{"theme": "da', 'null', '[]', ''])(
  'settings stored as %j give the defaults',
  async (json) => {
    expect(await openWithStoredSettings(json)).toMatchObject({
      theme: 'system',
      syncEnabled: false,
    });
  },
);

test('one damaged setting leaves the others as they were', async () => {
  const settings = await openWithStoredSettings('{"theme": 7, "defaultFilter": "bw"}');

  expect(settings).toMatchObject({ theme: 'system', defaultFilter: 'bw' });
});
