import type { Filter } from '@/model/page';
import { UserError } from '@/model/UserError';

export interface Plan {
  scansPerDay: number;
  pagesPerScan: number;
  historyDays: number;
  ownVaults: number;
  tags: number;
  enhancedFilter: boolean;
  noWatermark: boolean;
  autoMask: boolean;
  vaultLock: boolean;
  sync: boolean;
}

export type Allowance = keyof Plan;

/** The one table of what each plan allows. The Paywall's comparison is drawn from it too. */
export const PLANS: Record<'free' | 'pro', Plan> = {
  free: {
    scansPerDay: 5,
    pagesPerScan: 1,
    historyDays: 7,
    ownVaults: 1,
    tags: 3,
    enhancedFilter: false,
    noWatermark: false,
    autoMask: false,
    vaultLock: false,
    sync: false,
  },
  pro: {
    scansPerDay: Infinity,
    pagesPerScan: 50,
    historyDays: Infinity,
    ownVaults: Infinity,
    tags: Infinity,
    enhancedFilter: true,
    noWatermark: true,
    autoMask: true,
    vaultLock: true,
    sync: true,
  },
};

export function allowsBatch(plan: Plan): boolean {
  return plan.pagesPerScan > 1;
}

export function allowsFilter(plan: Plan, filter: Filter): boolean {
  return filter !== 'enhanced' || plan.enhancedFilter;
}

/** The chosen default is kept through a lapse, and applies again with Pro. */
export function usableFilter(plan: Plan, chosen: Filter): Filter {
  return allowsFilter(plan, chosen) ? chosen : 'original';
}

/** Thrown beneath the screens, so no link gets round a limit. Screens answer it with the Paywall. */
export class ProRequiredError extends UserError {
  readonly allowance: Allowance;

  constructor(allowance: Allowance) {
    super('This needs Flatleaf Pro.');
    this.allowance = allowance;
  }
}
