import type { FirebaseSettings } from '../config/environment';
import { deviceBiometrics, type Biometrics } from './device/biometrics';
import { deviceNotifications } from './device/notifications';
import { createDeviceStorage } from './device/storage';
import { createFirebaseClient, type FirebaseClient } from './firebase/client';
import { createAuthPersistence } from './firebase/persistence';
import type { KeyValueStorage } from './sync/ports';

/** The external dependencies that an entry point passes to the app. */
export interface AppServices {
  firebase: FirebaseClient;
  storage: KeyValueStorage;
  biometrics: Biometrics;
  getPushToken: () => Promise<string | null>;
}

export function createAppServices(settings: FirebaseSettings): AppServices {
  return {
    firebase: createFirebaseClient(settings, createAuthPersistence()),
    storage: createDeviceStorage(),
    biometrics: deviceBiometrics,
    getPushToken: deviceNotifications.getPushToken,
  };
}
