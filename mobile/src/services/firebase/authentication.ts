import { RequestRejectedError } from '@sampan/domain/api/callable';
import type { Locale } from '@sampan/domain/staff/schema';
import { SECOND_MS } from '@sampan/domain/time/durations';
import {
  confirmPasswordReset,
  EmailAuthProvider,
  inMemoryPersistence,
  reauthenticateWithCredential,
  sendPasswordResetEmail,
  setPersistence,
  signInWithEmailAndPassword,
  signOut,
  updatePassword,
  verifyPasswordResetCode,
  type User,
} from 'firebase/auth';

import { withTimeout } from '../sync/timing';
import type { FirebaseClient } from './client';
import { getErrorCode, rethrowRequestError } from './errors';
import { fetchAccount } from './fetchAccount';

const AUTH_TIMEOUT_MS = 15 * SECOND_MS;

type AuthFailure =
  | 'wrongCredentials'
  | 'tooManyAttempts'
  | 'disabled'
  | 'credentialRevoked'
  | 'passwordRefused'
  | 'linkExpired';

const AUTH_FAILURES: Record<string, AuthFailure> = {
  'auth/invalid-credential': 'wrongCredentials',
  'auth/wrong-password': 'wrongCredentials',
  'auth/user-not-found': 'wrongCredentials',
  'auth/invalid-email': 'wrongCredentials',
  'auth/too-many-requests': 'tooManyAttempts',
  'auth/user-disabled': 'disabled',
  'auth/user-token-expired': 'credentialRevoked',
  'auth/weak-password': 'passwordRefused',
  'auth/password-does-not-meet-requirements': 'passwordRefused',
  'auth/expired-action-code': 'linkExpired',
  'auth/invalid-action-code': 'linkExpired',
};

const UNUSABLE_ACCOUNT_CODES = ['auth/user-not-found', 'auth/user-disabled'];

/** Firebase's only Traditional Chinese mail template is zh-TW. */
const MAIL_LANGUAGES: Record<Locale, string> = { 'zh-Hant': 'zh-TW', en: 'en' };

/** Rejects with `RemoteUnavailableError`, or a `RequestRejectedError` for an `AuthFailure`. */
async function awaitAuthRequest<Result>(request: Promise<Result>): Promise<Result> {
  try {
    return await withTimeout(request, AUTH_TIMEOUT_MS);
  } catch (error) {
    const failure = AUTH_FAILURES[getErrorCode(error) ?? ''];
    if (failure) throw new RequestRejectedError(failure);
    return rethrowRequestError(error);
  }
}

async function requireCurrentUser({ auth }: FirebaseClient): Promise<User> {
  await awaitAuthRequest(auth.authStateReady());
  if (!auth.currentUser) throw new RequestRejectedError('credentialRevoked');
  return auth.currentUser;
}

export function clearCredential({ auth }: FirebaseClient): Promise<void> {
  return signOut(auth);
}

/** Removes the stored credential. No token refresh writes it back before the next sign-in. */
export function keepCredentialInMemory({ auth }: FirebaseClient): Promise<void> {
  return setPersistence(auth, inMemoryPersistence);
}

export function storeCredential({ auth, persistence }: FirebaseClient): Promise<void> {
  return setPersistence(auth, persistence);
}

export function signInWithPassword(client: FirebaseClient, email: string, password: string) {
  const requestAccount = async () => {
    const { user } = await signInWithEmailAndPassword(client.auth, email, password);
    const account = await fetchAccount(client, user.uid, { refreshToken: false });
    if (account.status !== 'active') {
      await clearCredential(client);
      throw new RequestRejectedError(account.status);
    }
    await storeCredential(client);
    return account;
  };
  return awaitAuthRequest(requestAccount());
}

export async function confirmPassword(client: FirebaseClient, password: string): Promise<void> {
  const user = await requireCurrentUser(client);
  const credential = EmailAuthProvider.credential(user.email ?? '', password);
  await awaitAuthRequest(reauthenticateWithCredential(user, credential));
}

/** Firebase accepts this only shortly after `confirmPassword`. */
export async function replacePassword(client: FirebaseClient, password: string): Promise<void> {
  await awaitAuthRequest(updatePassword(await requireCurrentUser(client), password));
}

/** Resolves alike whether or not `email` has a usable account. */
export function sendPasswordLink(
  { auth }: FirebaseClient,
  { email, locale }: { email: string; locale: Locale },
): Promise<void> {
  auth.languageCode = MAIL_LANGUAGES[locale];
  return awaitAuthRequest(
    sendPasswordResetEmail(auth, email).catch((error: unknown) => {
      if (!UNUSABLE_ACCOUNT_CODES.includes(getErrorCode(error) ?? '')) throw error;
    }),
  );
}

/** Resolves to the e-mail address that `code` was sent to. It does not use the code up. */
export function verifyPasswordLink({ auth }: FirebaseClient, code: string): Promise<string> {
  return awaitAuthRequest(verifyPasswordResetCode(auth, code));
}

export function setPasswordFromLink(
  { auth }: FirebaseClient,
  code: string,
  password: string,
): Promise<void> {
  return awaitAuthRequest(confirmPasswordReset(auth, code, password));
}
