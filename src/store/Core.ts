import type { StoreApi } from 'zustand/vanilla';

import type { Database } from '@/db/Database';
import type { Services } from '@/services/Services';

import type { MessageState } from './messageStore';
import type { PlanState } from './planStore';
import type { SettingsState } from './settingsStore';
import type { TimeState } from './timeStore';

/** What every feature's store is built from. */
export interface Core {
  services: Services;
  db: Database;
  settingsStore: StoreApi<SettingsState>;
  timeStore: StoreApi<TimeState>;
  planStore: StoreApi<PlanState>;
  messageStore: StoreApi<MessageState>;
}
