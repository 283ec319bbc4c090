import {
  authenticateAsync,
  getEnrolledLevelAsync,
  hasHardwareAsync,
  isEnrolledAsync,
  SecurityLevel,
} from 'expo-local-authentication';

import type { Biometrics } from '../Biometrics';

export const phoneBiometrics: Biometrics = {
  async availability() {
    if (!(await hasHardwareAsync())) return 'noHardware';
    return (await isEnrolledAsync()) ? 'enrolled' : 'notEnrolled';
  },

  async authenticate(reason) {
    // Only the owner can remove the passcode. Refusing then would shut them out for good.
    if ((await getEnrolledLevelAsync()) === SecurityLevel.NONE) return true;
    // The default security level stays: "strong" with the passcode fallback crashes Android 9 and 10.
    const result = await authenticateAsync({ promptMessage: reason, disableDeviceFallback: false });
    return result.success;
  },
};
