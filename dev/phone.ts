import { createPhoneFiles } from '@/services/phone/files';
import { createPhoneServices } from '@/services/phone/phoneServices';
import { Directory, Paths } from 'expo-file-system';

import { withFakes, type DevServices } from './controls/devServices';

/** The phone's own services, but for the store, the cloud and the clock. */
export function createDevPhoneServices(): Promise<DevServices> {
  const cloudFolder = createPhoneFiles(new Directory(Paths.document, 'fake-cloud'));
  return withFakes(createPhoneServices(), cloudFolder);
}
