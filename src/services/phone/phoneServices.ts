import AsyncStorage from '@react-native-async-storage/async-storage';
import { Skia } from '@shopify/react-native-skia';
import { randomUUID } from 'expo-crypto';
import { Directory, Paths } from 'expo-file-system';
import * as SecureStore from 'expo-secure-store';

import { createEdgeDetector } from '@/imaging/EdgeDetector';

import { backupExclusion } from '../../../modules/backup-exclusion';
import { storeBilling } from '../../../modules/store-billing';
import { systemClock } from '../Clock';
import type { Services } from '../Services';
import { createPhoneBilling } from './billing';
import { phoneBiometrics } from './biometrics';
import { phoneCamera } from './camera';
import { phoneDisplay } from './display';
import { createPhoneEdgeModel } from './edgeModel';
import { createPhoneFiles } from './files';
import { phoneLifecycle } from './lifecycle';
import { phoneOcr } from './ocr';
import { phonePhotos } from './photos';
import { phoneSharing } from './sharing';
import { openPhoneSqlite } from './sqlite';
import { createPhoneSyncStore } from './syncStore';

export function createPhoneServices(): Services {
  const scansFolder = new Directory(Paths.document, 'scans');
  const databaseFolder = new Directory(Paths.document, 'SQLite');
  // Marked at every launch, because iOS can drop the mark during file operations.
  void backupExclusion?.excludeFolder(scansFolder.uri);
  void backupExclusion?.excludeFolder(databaseFolder.uri);

  const files = createPhoneFiles(scansFolder);
  const cache = createPhoneFiles(Paths.cache);

  return {
    camera: phoneCamera,
    photos: phonePhotos,
    skia: Skia,
    edgeDetector: createEdgeDetector(Skia, createPhoneEdgeModel()),
    ocr: phoneOcr,
    sql: openPhoneSqlite(),
    files,
    cache,
    preferences: AsyncStorage,
    secrets: { getItem: SecureStore.getItemAsync, setItem: SecureStore.setItemAsync },
    billing: createPhoneBilling(storeBilling),
    syncStore: createPhoneSyncStore({ files, cache }),
    sharing: phoneSharing,
    biometrics: phoneBiometrics,
    display: phoneDisplay,
    lifecycle: phoneLifecycle,
    clock: systemClock,
    locale: new Intl.DateTimeFormat().resolvedOptions().locale,
    newId: randomUUID,
  };
}
