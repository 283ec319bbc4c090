import { PLANS, type Allowance, type Plan } from '@/rules/plans';
import { countOf } from '@/rules/plural';
import type { Product } from '@/services/Billing';

const { free, pro } = PLANS;

/** Each allowance's row in the comparison, and the headline for a user who just ran into it. */
export const ALLOWANCES: Record<Allowance, { row: string; headline: string }> = {
  scansPerDay: {
    row: 'Scans a day',
    headline: `The free plan has ${free.scansPerDay} scans a day. Pro has no limit.`,
  },
  pagesPerScan: {
    row: 'Pages in a scan',
    headline: `Scan up to ${pro.pagesPerScan} pages in one go: just turn them.`,
  },
  historyDays: {
    row: 'History',
    headline: `Scans older than ${free.historyDays} days are kept for you. Pro shows them again.`,
  },
  ownVaults: { row: 'Your own vaults', headline: 'Make as many vaults as you like.' },
  tags: { row: 'Tags', headline: 'Make as many tags as you like.' },
  noWatermark: { row: 'No watermark', headline: 'Share PDFs without the Flatleaf footer.' },
  enhancedFilter: { row: 'Enhanced filter', headline: 'White paper, crisp ink and vivid colour.' },
  autoMask: { row: 'Auto-mask', headline: 'Hide card, bank and ID numbers before you share.' },
  vaultLock: { row: 'Vault locks', headline: 'Lock a vault with your face or fingerprint.' },
  sync: { row: 'Cloud sync', headline: 'Keep your scans on all your devices, in your own cloud.' },
};

export function isAllowance(name: unknown): name is Allowance {
  return Object.keys(ALLOWANCES).some((allowance) => allowance === name);
}

export function describeAllowance(plan: Plan, allowance: Allowance): string {
  const value = plan[allowance];
  if (typeof value === 'boolean') return value ? 'Yes' : 'No';
  if (value === Infinity) return 'No limit';
  return allowance === 'historyDays' ? countOf(value, 'day') : String(value);
}

export function describeCost({ price, period, trialDays }: Product): string {
  const cost = `${price} a ${period}`;
  return trialDays ? `Free for ${countOf(trialDays, 'day')}, then ${cost}` : cost;
}

export const RENEWAL_TERMS =
  'Charged to your store account. Renews automatically unless you cancel at least 24 hours before the period ends.';
