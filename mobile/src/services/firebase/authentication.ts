import { SECOND_MS } from '@sampan/domain/time/durations';
import { signInWithEmailAndPassword, signOut } from 'firebase/auth';

import { RemoteUnavailableError } from '../sync/errors';
import { withTimeout } from '../sync/timing';
import type { FirebaseClient } from './client';
import { getErrorCode } from './errorCode';
import { fetchAccount, type AccountDetails } from './remoteStore';

const SIGN_IN_TIMEOUT_MS = 15 * SECOND_MS;

export type AuthFailure = 'wrongCredentials' | 'unavailable' | 'tooManyAttempts' | 'disabled';

const AUTH_FAILURES: Record<string, AuthFailure> = {
  'auth/invalid-credential': 'wrongCredentials',
  'auth/wrong-password': 'wrongCredentials',
  'auth/user-not-found': 'wrongCredentials',
  'auth/invalid-email': 'wrongCredentials',
  'auth/too-many-requests': 'tooManyAttempts',
  'auth/user-disabled': 'disabled',
  'auth/network-request-failed': 'unavailable',
};

export function clearCredential({ auth }: FirebaseClient): Promise<void> {
  return signOut(auth);
}

export async function signInWithPassword(
  client: FirebaseClient,
  email: string,
  password: string,
): Promise<AccountDetails | { status: AuthFailure }> {
  const requestAccount = async () => {
    const { user } = await signInWithEmailAndPassword(client.auth, email, password);
    const account = await fetchAccount(client, user.uid, { refreshToken: false });
    if (account.status !== 'active') await clearCredential(client);
    return account;
  };

  try {
    return await withTimeout(requestAccount(), SIGN_IN_TIMEOUT_MS);
  } catch (error) {
    if (error instanceof RemoteUnavailableError) return { status: 'unavailable' };
    const status = AUTH_FAILURES[getErrorCode(error) ?? ''];
    if (!status) throw error;
    return { status };
  }
}
