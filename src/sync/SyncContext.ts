import type { Database } from '@/db/Database';
import type { Services } from '@/services/Services';
import type { SyncProblem } from '@/services/SyncStore';

export interface SyncContext {
  db: Database;
  services: Pick<Services, 'syncStore' | 'files' | 'clock' | 'newId'>;
  /** Asked between files. A run that stops early leaves the rest for the next. */
  mayGoOn(): boolean;
  report(problem: SyncProblem): void;
}
