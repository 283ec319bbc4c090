import { millisecondsInWeek } from 'date-fns/constants';
import { z } from 'zod';

import type { Subscription } from '@/services/Billing';

/** Google Play names no end date, so each answer from it is good for this long. */
const LEASE_MS = millisecondsInWeek;

export const entitlementSchema = z.object({
  isPro: z.boolean().catch(false),
  inTrial: z.boolean().catch(false),
  expiresAt: z.number().nullable().catch(null),
  lastCheckedAt: z.number().catch(0),
});
export type Entitlement = z.infer<typeof entitlementSchema>;

export function entitlementFrom(subscription: Subscription | null, now: number): Entitlement {
  if (!subscription) return { isPro: false, inTrial: false, expiresAt: null, lastCheckedAt: now };
  const expiresAt = subscription.expiresAt ?? now + LEASE_MS;
  return { isPro: true, inTrial: subscription.inTrial, expiresAt, lastCheckedAt: now };
}

/** The store's last answer is trusted until it expires, however long the store is out of reach. */
export function grantsPro({ isPro, expiresAt }: Entitlement, now: number): boolean {
  return isPro && expiresAt !== null && now < expiresAt;
}
