import { authenticateAsync, hasHardwareAsync, isEnrolledAsync } from 'expo-local-authentication';

import type { Biometrics } from '../Biometrics';

export const phoneBiometrics: Biometrics = {
  async availability() {
    if (!(await hasHardwareAsync())) return 'noHardware';
    return (await isEnrolledAsync()) ? 'enrolled' : 'notEnrolled';
  },

  async authenticate(reason) {
    // The default security level stays: "strong" with the passcode fallback crashes Android 9 and 10.
    const result = await authenticateAsync({ promptMessage: reason, disableDeviceFallback: false });
    return result.success;
  },
};
