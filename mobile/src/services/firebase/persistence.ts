import { getReactNativePersistence, type Persistence } from 'firebase/auth';

import { credentialStorage } from '../device/credentialStorage';

export function createAuthPersistence(): Persistence {
  return getReactNativePersistence(credentialStorage);
}
