import type { Services } from '@/services/Services';

import { openApp, type OpenApp } from './openApp';

const openings = new WeakMap<Services, Promise<OpenApp>>();

/**
 * A phone may mount the screens anew while JavaScript runs on, as Android does when the text size
 * or the language changes. A second app would run its own queue and sync on the same database.
 */
export function openAppOnce(services: Services): Promise<OpenApp> {
  const opening = openings.get(services) ?? openApp(services);
  openings.set(services, opening);
  opening.catch(() => openings.delete(services));
  return opening;
}
