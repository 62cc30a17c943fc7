import { ACCOUNT_DISABLED } from '@sampan/domain/api/callable';
import { hasRole, isActiveStaff, resolveActor, type Actor } from '@sampan/domain/staff/policy';
import type { Role } from '@sampan/domain/staff/schema';
import { HttpsError } from 'firebase-functions/https';

import type { DocumentReader } from './database';
import { getRecord } from './records';

/** The claims of a verified ID token. */
export interface CallerToken {
  uid: string;
  role?: unknown;
}

export function requireToken(token: CallerToken | undefined): CallerToken {
  if (!token) throw new HttpsError('unauthenticated', 'The request has no valid ID token.');
  return token;
}

/** A token outlives a disabling, and any Auth account has one, so the staff document decides. */
export async function findActor(
  reader: DocumentReader,
  token: CallerToken,
): Promise<Actor | undefined> {
  const staff = await getRecord(reader, 'staff', token.uid);
  return isActiveStaff(staff) ? resolveActor(staff, token.role) : undefined;
}

export async function requireActor(
  reader: DocumentReader,
  token: CallerToken | undefined,
  minimumRole: Role,
): Promise<Actor> {
  const actor = await findActor(reader, requireToken(token));
  if (!actor) {
    throw new HttpsError('permission-denied', 'The caller has no active staff document.', {
      reason: ACCOUNT_DISABLED,
    });
  }
  if (!hasRole(actor, minimumRole)) {
    throw new HttpsError('permission-denied', `The role "${minimumRole}" is required.`, {
      reason: 'notAllowed',
    });
  }
  return actor;
}
