import { requireOptionalNativeModule } from 'expo';

interface BackupExclusion {
  /** Makes the folder if it is missing. */
  excludeFolder(uri: string): Promise<void>;
}

/** Null on Android, where `allowBackup: false` in app.json does this for the whole app. */
export const backupExclusion = requireOptionalNativeModule<BackupExclusion>('BackupExclusion');
