import type { Services } from '@/services/Services';
import { openApp, type OpenApp } from '@/store/openApp';

import { afterThisTest } from './cleanUp';
import { createTestServices, type TestServices } from './testServices';
import { createFakeClock } from '../fakes/clock';
import { createFakeLifecycle } from '../fakes/lifecycle';

export type TestApp = OpenApp & { services: TestServices };

function nextTurn(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve));
}

/** Waits for the page queue and sync to finish what they have. */
export async function settle(app: OpenApp): Promise<void> {
  await nextTurn();
  await app.scanStore.getState().whenIdle();
  await app.processingStore.getState().whenIdle();
  await app.syncStatusStore.getState().whenIdle();
}

async function quit(app: TestApp): Promise<void> {
  app.services.lifecycle.enter('background');
  await settle(app);
}

export async function launch(services: TestServices): Promise<TestApp> {
  const app = { ...(await openApp(services)), services };
  afterThisTest(() => quit(app));
  // Launch does not wait for the app store's answer, but tests want it in.
  await nextTurn();
  return app;
}

/** A fresh install, without its screens. Any service can be replaced. */
export async function openTestApp({
  pro = false,
  ...replaced
}: { pro?: boolean } & Partial<Services> = {}): Promise<TestApp> {
  const services = Object.assign(await createTestServices(), replaced);
  if (pro) services.billing.grantPro();
  return launch(services);
}

/** Quits, and launches again on the same storage. The old app hears no more timers or events. */
export async function restart(app: TestApp): Promise<TestApp> {
  await quit(app);
  const clock = createFakeClock(app.services.clock.now());
  return launch({ ...app.services, clock, lifecycle: createFakeLifecycle() });
}

export async function setPro(app: TestApp, isPro: boolean): Promise<void> {
  if (isPro) app.services.billing.grantPro();
  else app.services.billing.endPro();
  await settle(app);
}

export const scansLeft = (app: OpenApp) => app.planStore.getState().scansLeft;
export const noticeText = (app: OpenApp) => app.messageStore.getState().notice?.text;
