import { afterEach, expect, test, vi } from 'vitest';

import { readEnvironment } from './environment';

afterEach(() => void vi.unstubAllEnvs());

test('a variable left blank, as in .env.example, is reported by name', () => {
  vi.stubEnv('EXPO_PUBLIC_FIREBASE_API_KEY', '');
  vi.stubEnv('EXPO_PUBLIC_FIREBASE_PROJECT_ID', 'firm');

  expect(readEnvironment()).toEqual({ missingVariables: ['EXPO_PUBLIC_FIREBASE_API_KEY'] });
});
