import { CloudStorage, CloudStorageScope } from 'react-native-cloud-storage';

import { createCloudStore } from '@/sync/cloud/cloudStore';

import { driveAccess } from '../../../modules/drive-access';
import type { Services } from '../Services';
import type { SyncStore } from '../SyncStore';
import { createGoogleDrive } from './cloud/googleDrive';
import { createICloud } from './cloud/iCloud';

const SCOPES = { hidden: CloudStorageScope.AppData, visible: CloudStorageScope.Documents };

export function createPhoneSyncStore(services: Pick<Services, 'files' | 'cache'>): SyncStore {
  // The library picks iCloud on iOS and Google Drive on Android by itself.
  const client = new CloudStorage();
  const drive = driveAccess
    ? createGoogleDrive(client, SCOPES, driveAccess)
    : createICloud(client, SCOPES);
  return createCloudStore(drive, services);
}
