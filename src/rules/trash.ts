import { millisecondsInDay } from 'date-fns/constants';

import { clamp } from './numbers';

export const TRASH_DAYS = 30;

/** The app starts a document's countdown when it sees it this close to its end, or past it. */
const LAST_DAYS = 3;
/** So a clock that jumps ahead leaves the user this long to notice, and to put it right. */
const COUNTDOWN_DAYS = 2;

export interface TrashEntry {
  deletedAt: number;
  /** When this phone first had the document in view during its last days. */
  countdownFrom: number | null;
}

function daysAfter(time: number, days: number): number {
  return time + days * millisecondsInDay;
}

/** What `countdownFrom` should be now. One from another clock or an earlier deletion is void. */
export function countdownStart({ deletedAt, countdownFrom }: TrashEntry, now: number) {
  const earliest = daysAfter(deletedAt, TRASH_DAYS - LAST_DAYS);
  if (now < earliest) return null;
  const stands = countdownFrom !== null && earliest <= countdownFrom && countdownFrom <= now;
  return stands ? countdownFrom : now;
}

function purgeTime(entry: TrashEntry, now: number): number {
  const countdownEnd = daysAfter(countdownStart(entry, now) ?? now, COUNTDOWN_DAYS);
  return Math.max(daysAfter(entry.deletedAt, TRASH_DAYS), countdownEnd);
}

export function isDueForPurge(entry: TrashEntry, now: number): boolean {
  return now >= purgeTime(entry, now);
}

/** Past its days, and kept only by the countdown. The Library points these out. */
export function isOverdue({ deletedAt }: TrashEntry, now: number): boolean {
  return now >= daysAfter(deletedAt, TRASH_DAYS);
}

export function daysLeftInTrash(entry: TrashEntry, now: number): number {
  const days = Math.ceil((purgeTime(entry, now) - now) / millisecondsInDay);
  return clamp(days, 1, TRASH_DAYS);
}
