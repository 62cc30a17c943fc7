import {
  createReceiptWrite,
  editResultSchema,
  editSchema,
  getReceiptPath,
  planEdit,
  type Edit,
  type EditResult,
} from '@sampan/domain/edits/edit';
import { EditRejectedError, type RejectionReason } from '@sampan/domain/edits/rejection';
import type { DocumentData } from '@sampan/domain/records/documentCodec';
import { HttpsError } from 'firebase-functions/https';

import { findActor, type CallerToken } from '../../common/authorization';
import type { Database } from '../../common/database';
import type { BackendContext, EditEffect } from '../../common/module';
import { applyEdit } from './applyEdit';

function getReplayResult({ rejectionReason: reason }: DocumentData): EditResult {
  return editResultSchema.parse(reason ? { status: 'rejected', reason } : { status: 'duplicate' });
}

/** Makes the rejection final, or a delayed request could apply an edit that is listed as not saved. */
function recordRejection(database: Database, edit: Edit, reason: RejectionReason) {
  return database.runTransaction<EditResult>(async (transaction) => {
    const receipt = await transaction.getDocument(getReceiptPath(edit));
    if (receipt) return getReplayResult(receipt);

    const write = createReceiptWrite(edit);
    transaction.writeDocument({ ...write, data: { ...write.data, rejectionReason: reason } });
    return { status: 'rejected', reason };
  });
}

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
      if (receipt) return getReplayResult(receipt);

      const scope = { transaction, actor, now: getCurrentTime() };
      await applyEdit(scope, (context) => planEdit(edit.payload, context), effects);
      transaction.writeDocument(createReceiptWrite(edit));
      return { status: 'applied' };
    });
  } catch (error) {
    if (!edit || !(error instanceof EditRejectedError)) throw error;
    return recordRejection(database, edit, error.reason);
  }
}
