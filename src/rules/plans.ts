import type { Filter } from '@/model/page';
import type { Tag } from '@/model/tag';
import { UserError } from '@/model/UserError';
import type { Vault } from '@/model/vault';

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

/** Vaults and tags from before a lapse stay. Only new ones are refused. */
export function allowsAnotherVault(plan: Plan, vaults: Vault[]): boolean {
  return vaults.filter((vault) => !vault.preset).length < plan.ownVaults;
}

export function allowsAnotherTag(plan: Plan, tags: Tag[]): boolean {
  return tags.length < plan.tags;
}

/** Thrown beneath the screens, so no link gets round a limit. Screens answer it with the Paywall. */
export class ProRequiredError extends UserError {
  readonly allowance: Allowance;

  constructor(allowance: Allowance) {
    super('This needs Flatleaf Pro.');
    this.allowance = allowance;
  }
}
