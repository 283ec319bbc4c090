import type { Database } from '@/db/Database';
import type { Language } from '@/model/language';
import type { Vault } from '@/model/vault';
import type { Services } from '@/services/Services';

/** What the page queue's steps work with. */
export interface QueueContext {
  db: Database;
  services: Pick<
    Services,
    | 'skia'
    | 'skiaFonts'
    | 'edgeDetector'
    | 'ocr'
    | 'files'
    | 'cache'
    | 'clock'
    | 'lifecycle'
    | 'newId'
  >;
  /** The languages chosen in Settings right now. */
  languages(): Language[];
  /** The words on a new scan's first page sent it to this vault. */
  onFiled(vault: Vault): void;
}
