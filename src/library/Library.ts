import type { Database } from '@/db/Database';
import type { Plan } from '@/rules/plans';
import type { Services } from '@/services/Services';

/** What the changes to documents, vaults, tags and the trash work with. */
export interface Library {
  db: Database;
  services: Pick<Services, 'biometrics' | 'clock' | 'files' | 'newId'>;
  plan(): Plan;
  /** Shows the system's prompt, and rejects with a UserError unless the owner answers it. */
  requireOwner(reason: string): Promise<void>;
}
