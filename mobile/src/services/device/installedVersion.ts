import Constants from 'expo-constants';

/** A build whose app config lacks a version counts as older than every release. */
export function getInstalledVersion(): string {
  return Constants.expoConfig?.version ?? '0.0.0';
}
