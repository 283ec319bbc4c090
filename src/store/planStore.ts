import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand/vanilla';

import {
  entitlementFrom,
  entitlementSchema,
  grantsPro,
  type Entitlement,
} from '@/rules/entitlement';
import { PLANS, type Plan } from '@/rules/plans';
import { localDateKey, quotaSchema, scansLeft, withScanCharged } from '@/rules/quota';
import type { PurchaseOutcome, Subscription } from '@/services/Billing';
import { onReturnToApp } from '@/services/Lifecycle';
import type { Services } from '@/services/Services';

import { storedRecord } from './storedRecord';
import type { TimeState } from './timeStore';

interface Standing {
  entitlement: Entitlement;
  isPro: boolean;
  plan: Plan;
  /** Infinity with Pro. */
  scansLeft: number;
}

export interface PlanState extends Standing {
  /** Charging the latest scan again does nothing, so an interrupted Save can repeat the call. */
  chargeScan(scanId: string): Promise<void>;
  purchase(productId: string): Promise<PurchaseOutcome>;
  restore(): Promise<void>;
}

export async function createPlanStore(
  { billing, clock, lifecycle, preferences, secrets }: Services,
  time: StoreApi<TimeState>,
): Promise<StoreApi<PlanState>> {
  const storedEntitlement = storedRecord(secrets, 'entitlement', entitlementSchema);
  const storedQuota = storedRecord(preferences, 'quota', quotaSchema);
  let [entitlement, quota] = await Promise.all([storedEntitlement.read(), storedQuota.read()]);

  const today = () => localDateKey(clock.now(), clock.timeZone());

  function standing(): Standing {
    const isPro = grantsPro(entitlement, clock.now());
    const plan = isPro ? PLANS.pro : PLANS.free;
    return { entitlement, isPro, plan, scansLeft: scansLeft(plan, quota, today()) };
  }

  // One question at a time, so that a slow old answer cannot undo a purchase.
  const questions = new Mutex();
  function askStore(question: () => Promise<Subscription | null>): Promise<void> {
    return questions.runExclusive(async () => {
      entitlement = entitlementFrom(await question(), clock.now());
      store.setState(standing());
      await storedEntitlement.write(entitlement);
    });
  }

  /** While the store is out of reach, the cached entitlement stands. */
  const refresh = () => askStore(billing.entitlement).catch(() => {});

  const store = createStore<PlanState>((set) => ({
    ...standing(),
    async chargeScan(scanId) {
      quota = withScanCharged(quota, scanId, today());
      set(standing());
      await storedQuota.write(quota);
    },
    async purchase(productId) {
      const outcome = await billing.purchase(productId);
      if (outcome !== 'purchased') return outcome;
      await askStore(billing.entitlement);
      return entitlement.isPro ? 'purchased' : 'pending';
    },
    restore: () => askStore(billing.restore),
  }));

  time.subscribe(() => store.setState(standing()));
  billing.onChange(refresh);
  onReturnToApp(lifecycle, refresh);
  void refresh();
  return store;
}
