import { openAppOnce } from '@/store/openAppOnce';

import { settle } from '../support/testApp';
import { createTestServices } from '../support/testServices';

test('screens that are mounted anew get the app that is already running', async () => {
  const services = await createTestServices();
  const running = await openAppOnce(services);
  await settle(running);

  expect(await openAppOnce(services)).toBe(running);
});

test('a launch that failed can be tried again', async () => {
  const services = await createTestServices();
  jest.spyOn(services.sql, 'exec').mockRejectedValueOnce(new Error('database is locked'));
  await expect(openAppOnce(services)).rejects.toThrow('database is locked');

  const app = await openAppOnce(services);
  await settle(app);

  expect(app.lockStore.getState().vaults).not.toEqual([]);
});
