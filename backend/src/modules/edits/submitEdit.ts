import {
  createReceiptWrite,
  editSchema,
  getReceiptPath,
  planEdit,
  type EditResult,
} from '@sampan/domain/edits/edit';
import { EditRejectedError } from '@sampan/domain/edits/rejection';
import { HttpsError } from 'firebase-functions/https';

import { findActor, type CallerToken } from '../../common/authorization';
import type { BackendContext, EditEffect } from '../../common/module';
import { applyEdit } from './applyEdit';

/** Checks the caller, the receipt and the policy, and writes the edit, in one transaction. */
export async function submitEdit(
  { database, getCurrentTime }: BackendContext,
  effects: readonly EditEffect[],
  token: CallerToken,
  requestData: unknown,
): Promise<EditResult> {
  const { data: edit } = editSchema.safeParse(requestData);
  if (edit && edit.actorId !== token.uid) {
    // An error, not a rejection: the edit must stay queued for the person who made it.
    throw new HttpsError('unauthenticated', 'edit.actorId does not match the ID token.');
  }

  try {
    return await database.runTransaction<EditResult>(async (transaction) => {
      const [actor, receipt] = await Promise.all([
        findActor(transaction, token),
        edit && transaction.getDocument(getReceiptPath(edit)),
      ]);
      if (!actor) return { status: 'disabled' };
      if (!edit) return { status: 'rejected', reason: 'malformed' };
      if (receipt) return { status: 'duplicate' };

      const scope = { transaction, actor, now: getCurrentTime() };
      await applyEdit(scope, (context) => planEdit(edit.payload, context), effects);
      transaction.writeDocument(createReceiptWrite(edit));
      return { status: 'applied' };
    });
  } catch (error) {
    if (error instanceof EditRejectedError) return { status: 'rejected', reason: error.reason };
    throw error;
  }
}
