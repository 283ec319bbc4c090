import { UserError } from '@/model/UserError';

/** How Android, iOS and SQLite each say it. None of them gives a code of its own. */
const DISK_FULL = /ENOSPC|no space left|out of space|enough space|disk is full|Code=640/i;

export function isDiskFull(error: unknown): boolean {
  return DISK_FULL.test(String(error));
}

/** What to tell the user. Other errors' own messages are for developers, and may hold paths. */
export function errorMessage(error: unknown): string {
  if (error instanceof UserError) return error.message;
  if (isDiskFull(error)) return 'This device is out of space. Free some up and try again.';
  return 'That did not work. Please try again.';
}
