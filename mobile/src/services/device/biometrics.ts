import {
  authenticateAsync,
  isEnrolledAsync,
  type LocalAuthenticationError,
} from 'expo-local-authentication';

export type BiometricResult = 'success' | 'failed' | 'lockout' | 'cancelled' | 'unavailable';

export interface BiometricPrompt {
  promptMessage: string;
  cancelLabel: string;
}

export interface Biometrics {
  isEnrolled(): Promise<boolean>;
  /** One system prompt. The system allows several touches before it reports "failed". */
  authenticate(prompt: BiometricPrompt): Promise<BiometricResult>;
}

const RESULTS_BY_ERROR: Partial<Record<LocalAuthenticationError, BiometricResult>> = {
  lockout: 'lockout',
  user_cancel: 'cancelled',
  user_fallback: 'cancelled',
  app_cancel: 'cancelled',
  system_cancel: 'cancelled',
  timeout: 'cancelled',
  not_enrolled: 'unavailable',
  not_available: 'unavailable',
  passcode_not_set: 'unavailable',
};

export const deviceBiometrics: Biometrics = {
  isEnrolled: isEnrolledAsync,

  async authenticate(prompt) {
    // The fallback is Sampan's password, not the device's passcode. An empty label hides iOS's button.
    const result = await authenticateAsync({
      ...prompt,
      disableDeviceFallback: true,
      fallbackLabel: '',
    });
    return result.success ? 'success' : (RESULTS_BY_ERROR[result.error] ?? 'failed');
  },
};
