import type { Biometrics } from '@/services/Biometrics';
import type { Display } from '@/services/Display';
import type { Sharing } from '@/services/Sharing';

export function createFakeBiometrics(): jest.Mocked<Biometrics> {
  return {
    availability: jest.fn().mockResolvedValue('enrolled'),
    authenticate: jest.fn().mockResolvedValue(true),
  };
}

export function createFakeSharing(): jest.Mocked<Sharing> {
  return { sharePdf: jest.fn(async (_uri) => {}), printPdf: jest.fn(async (_uri) => {}) };
}

export function createFakeDisplay(): jest.Mocked<Display> {
  return { setTheme: jest.fn(), setPrivate: jest.fn(async (_isPrivate) => {}) };
}
