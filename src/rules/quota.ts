import { intlFormat } from 'date-fns/intlFormat';
import { z } from 'zod';

import type { Plan } from './plans';

export const quotaSchema = z.object({
  date: z.string().catch(''),
  scansUsed: z.int().nonnegative().catch(0),
  /** Lets a Save that was interrupted charge again without counting twice. */
  lastScanId: z.string().nullable().catch(null),
});
export type DailyQuota = z.infer<typeof quotaSchema>;

/** YYYY-MM-DD. It goes through Intl, because Hermes's Date keeps the time zone it started in. */
export function localDateKey(time: number, timeZone: string): string {
  const fields = { year: 'numeric', month: '2-digit', day: '2-digit', timeZone } as const;
  const [month, day, year] = intlFormat(time, fields, { locale: 'en-US' }).split('/');
  return `${year}-${month}-${day}`;
}

function scansUsedOn(quota: DailyQuota, today: string): number {
  return quota.date === today ? quota.scansUsed : 0;
}

export function scansLeft(plan: Plan, quota: DailyQuota, today: string): number {
  return Math.max(0, plan.scansPerDay - scansUsedOn(quota, today));
}

export function withScanCharged(quota: DailyQuota, scanId: string, today: string): DailyQuota {
  if (quota.lastScanId === scanId) return quota;
  return { date: today, scansUsed: scansUsedOn(quota, today) + 1, lastScanId: scanId };
}
