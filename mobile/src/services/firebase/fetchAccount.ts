import { resolveActor } from '@sampan/domain/staff/policy';
import { staffSchema, type Staff } from '@sampan/domain/staff/schema';

import type { AccountStatus, SessionEndReason } from '../sync/ports';
import type { FirebaseClient } from './client';
import { getErrorCode, rethrowRequestError } from './errors';
import { readDocument } from './restRequests';

const SESSION_END_REASONS: Record<string, SessionEndReason> = {
  'auth/user-disabled': 'disabled',
  'auth/user-token-expired': 'credentialRevoked',
  'auth/invalid-user-token': 'credentialRevoked',
  'auth/invalid-refresh-token': 'credentialRevoked',
};

type AccountDetails =
  | (Extract<AccountStatus, { status: 'active' }> & { profile: Staff })
  | { status: SessionEndReason };

export async function fetchAccount(
  { auth, restFirestore }: FirebaseClient,
  userId: string,
  { refreshToken }: { refreshToken: boolean },
): Promise<AccountDetails> {
  await auth.authStateReady();
  const user = auth.currentUser;
  if (user?.uid !== userId) return { status: 'credentialRevoked' };

  try {
    const [firstToken, document] = await Promise.all([
      user.getIdTokenResult(refreshToken),
      // The rules never deny this read, so a denial is an outage and must not end the session.
      readDocument(restFirestore, `staff/${userId}`),
    ]);
    const profile = document && staffSchema.parse(document);
    if (!profile?.active) return { status: 'disabled' };

    const isClaimStale = firstToken.claims.role !== profile.role;
    const token = isClaimStale ? await user.getIdTokenResult(true) : firstToken;
    const actor = resolveActor(profile, token.claims.role);
    return { status: 'active', actor, profile, serverTime: Number(token.claims.iat) * 1000 };
  } catch (error) {
    const status = SESSION_END_REASONS[getErrorCode(error) ?? ''];
    if (status) return { status };
    // The SDK signs out by itself when a refresh is rejected, and the read is then denied.
    if (auth.currentUser?.uid !== userId) return { status: 'credentialRevoked' };
    return rethrowRequestError(error);
  }
}
