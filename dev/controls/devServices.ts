import { systemClock, type Clock } from '@/services/Clock';
import type { Files } from '@/services/Files';
import type { KeyValueStore } from '@/services/KeyValueStore';
import type { Services } from '@/services/Services';

import { createFakeBilling, type FakeBilling } from '../../test/fakes/billing';
import { createFakeCloud, type FakeCloud } from '../cloud/fakeCloud';

export interface MovableClock extends Clock {
  offsetMs: number;
}

interface Fakes {
  clock: MovableClock;
  billing: FakeBilling;
  syncStore: FakeCloud;
}

export type DevServices = Services & Fakes;

const PRO_KEY = 'dev.pro';

/** A real store remembers a purchase, so this one does too, across a reload. */
async function createDevBilling(clock: Clock, preferences: KeyValueStore): Promise<FakeBilling> {
  const billing = createFakeBilling(clock);
  if ((await preferences.getItem(PRO_KEY)) === 'true') billing.grantPro();
  billing.onChange(() => preferences.setItem(PRO_KEY, String(billing.subscription !== null)));
  return billing;
}

/** Adds the three services that the dev controls steer. */
export async function withFakes(
  services: Omit<Services, keyof Fakes>,
  cloudFolder: Files,
): Promise<DevServices> {
  const clock: MovableClock = {
    ...systemClock,
    offsetMs: 0,
    now: () => Date.now() + clock.offsetMs,
  };
  const billing = await createDevBilling(clock, services.preferences);
  const syncStore = createFakeCloud(cloudFolder, { ...services, clock });
  return { ...services, clock, billing, syncStore };
}
