import type { Tag } from '@/model/tag';
import type { Vault } from '@/model/vault';

import type { Plan } from './plans';

/** Vaults and tags from before a lapse stay. Only new ones are refused. */
export function allowsAnotherVault(plan: Plan, vaults: Vault[]): boolean {
  return vaults.filter((vault) => !vault.preset).length < plan.ownVaults;
}

export function allowsAnotherTag(plan: Plan, tags: Tag[]): boolean {
  return tags.length < plan.tags;
}
