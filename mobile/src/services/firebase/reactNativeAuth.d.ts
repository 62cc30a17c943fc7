import type { Persistence, ReactNativeAsyncStorage } from 'firebase/auth';

// Exported by the SDK's React Native build, but absent from its published types.
declare module 'firebase/auth' {
  export function getReactNativePersistence(storage: ReactNativeAsyncStorage): Persistence;
}
