import type { Biometrics } from '@sampan/mobile/src/services/device/biometrics';
import { Platform } from 'react-native';

const STORAGE_KEY = 'sampanBiometrics';

/**
 * A browser has no biometrics. After `localStorage.sampanBiometrics = 'on'` and a reload, a
 * confirmation box stands in for the prompt: OK succeeds and Cancel fails.
 */
export function findBiometricStub(): Biometrics | undefined {
  if (Platform.OS !== 'web' || localStorage.getItem(STORAGE_KEY) !== 'on') return undefined;
  return {
    isEnrolled: async () => true,
    authenticate: async ({ promptMessage }) =>
      window.confirm(promptMessage) ? 'success' : 'failed',
  };
}
