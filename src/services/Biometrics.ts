export interface Biometrics {
  availability(): Promise<'enrolled' | 'notEnrolled' | 'noHardware'>;
  /** Asks for a face or finger, with the device's passcode as the fallback. */
  authenticate(reason: string): Promise<boolean>;
}
